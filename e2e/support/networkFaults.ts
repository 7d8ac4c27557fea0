import type { Request, Route, WebSocketRoute } from '@playwright/test';
import type { Phone } from './phone';

/** Passes the first `count` requests that match `endpoint`, such as `PUT /consent`, to `handler`. */
async function interceptRequests(
  { page }: Phone,
  endpoint: string,
  count: number,
  handler: (route: Route) => unknown,
) {
  const [method, path] = endpoint.split(' ');
  const requests: Request[] = [];
  await page.route(
    (url) => url.pathname.startsWith(path),
    (route) => {
      if (route.request().method() !== method || requests.length >= count) return route.fallback();
      requests.push(route.request());
      return handler(route);
    },
  );
  return requests;
}

/** The server commits the next request, and its response never arrives. */
export function dropNextResponse(phone: Phone, endpoint: string) {
  return interceptRequests(phone, endpoint, 1, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** The server commits the next request, and its response takes longer than the app waits. */
export function stallNextResponse(phone: Phone, endpoint: string) {
  return interceptRequests(phone, endpoint, 1, (route) => route.fetch());
}

/** The next request fails on the phone. The returned function delivers it to the server later. */
export async function delayNextRequest(phone: Phone, endpoint: string) {
  const requests = await interceptRequests(phone, endpoint, 1, (route) => route.abort('timedout'));
  return {
    requests,
    deliverRequest: async () => (await phone.page.request.fetch(requests[0])).status(),
  };
}

export function refuseNextRequest(phone: Phone, endpoint: string, status: number, code: string) {
  return interceptRequests(phone, endpoint, 1, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

/** Restarts the apps behind a switch that cuts them off from `backendUrl` while they stay online. */
export async function createOutageSwitch(phones: Phone[], backendUrl: string) {
  const sockets: WebSocketRoute[] = [];
  let isDown = false;
  for (const phone of phones) {
    await phone.page.route(`${backendUrl}/**`, (route) =>
      isDown ? route.abort('connectionrefused') : route.fallback(),
    );
    await phone.page.routeWebSocket(/\/realtime$/, (socket) =>
      isDown ? socket.close() : sockets.push(socket, socket.connectToServer()),
    );
    await phone.restartApp();
  }
  return async function setServerDown(value: boolean) {
    isDown = value;
    if (isDown) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}
