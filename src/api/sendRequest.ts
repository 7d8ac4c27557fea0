import { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import { ApiError, NO_RESPONSE, UNEXPECTED_RESPONSE } from './ApiError';
import type { ApiRequest } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

interface ErrorBody {
  code?: string;
  message?: string;
  field?: string;
}

function convertToApiError(
  { response, message }: AxiosError<ErrorBody | null>,
  route: string,
): ApiError {
  if (!response) {
    return new ApiError({ code: NO_RESPONSE, message: `${route} failed: ${message}` });
  }
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new ApiError({
    code: response.data?.code ?? UNEXPECTED_RESPONSE,
    message: `${route} failed: ${response.data?.message ?? message}`,
    status: response.status,
    field: response.data?.field,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest(
  http: AxiosInstance,
  request: ApiRequest,
  token: string | null,
): Promise<unknown> {
  const [method, pathTemplate = ''] = request.route.split(' ');
  const params: Record<string, string> = request.params ?? {};
  try {
    const response = await http.request<unknown>({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: request.query,
      data: request.body,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      timeout: REQUEST_TIMEOUT_MS,
    });
    return response.data;
  } catch (error) {
    throw isAxiosError<ErrorBody | null>(error) ? convertToApiError(error, request.route) : error;
  }
}
