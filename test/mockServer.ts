import { AxiosError, type AxiosAdapter } from 'axios';

export interface RecordedRequest {
  /** The method and the path, such as `PUT /steps/2027-01-14`. */
  route: string;
  query: Record<string, unknown> | undefined;
  body: Record<string, unknown> | undefined;
  authorization: unknown;
}

type MockResponse =
  { status?: number; body?: unknown; headers?: object } | 'networkError' | 'timeout';
type Handler = (request: RecordedRequest) => MockResponse | Promise<MockResponse>;

/** An axios adapter with scripted responses. A route without a handler gives a network error. */
export function createMockServer() {
  const requests: RecordedRequest[] = [];
  const handlers: { pattern: RegExp; handler: Handler }[] = [];
  const compilePattern = (route: string) => new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);

  const adapter: AxiosAdapter = async (config) => {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.get('Authorization'),
    };
    requests.push(request);
    const match = handlers.find(({ pattern }) => pattern.test(request.route));
    const result = match ? await match.handler(request) : 'networkError';
    if (result === 'networkError') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (result === 'timeout') throw new AxiosError('timeout exceeded', 'ECONNABORTED', config);

    const { status = 200, body, headers = {} } = result;
    const response = { status, statusText: '', data: body, headers, config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`status code ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  };

  return {
    adapter,
    requests,
    /** Sets the response of `route`, such as `PUT /steps/:date`. The latest call wins. */
    setResponse(route: string, response: MockResponse | Handler) {
      const handler = typeof response === 'function' ? response : () => response;
      handlers.unshift({ pattern: compilePattern(route), handler });
    },
    listRequests: (route: string) =>
      requests.filter((request) => compilePattern(route).test(request.route)),
  };
}

export type MockServer = ReturnType<typeof createMockServer>;
