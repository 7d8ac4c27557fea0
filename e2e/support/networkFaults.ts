import type { Request, Route, WebSocketRoute } from '@playwright/test';
import type { Phone } from './phone';

/**
 * Passes the next request that matches `endpoint`, such as `PUT /consent`, to `handler`, and then
 * adds it to the returned array.
 */
async function interceptNextRequest(
  { page }: Phone,
  endpoint: string,
  handler: (route: Route) => unknown,
) {
  const [method, path] = endpoint.split(' ');
  const requests: Request[] = [];
  await page.route(
    (url) => url.pathname.startsWith(path),
    (route) => {
      if (route.request().method() !== method || requests.length > 0) return route.fallback();
      requests.push(route.request());
      return handler(route);
    },
  );
  return requests;
}

/** The server commits the next request, and its response never arrives. */
export function dropNextResponse(phone: Phone, endpoint: string) {
  return interceptNextRequest(phone, endpoint, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** The server commits the next request, and its response exceeds the app's request timeout. */
export function stallNextResponse(phone: Phone, endpoint: string) {
  return interceptNextRequest(phone, endpoint, (route) => route.fetch());
}

/** The next request fails on the phone. The returned function delivers it to the server later. */
export async function delayNextRequest(phone: Phone, endpoint: string) {
  const requests = await interceptNextRequest(phone, endpoint, (route) => route.abort('timedout'));
  return {
    requests,
    deliverRequest: async () => (await phone.page.request.fetch(requests[0])).status(),
  };
}

export function refuseNextRequest(phone: Phone, endpoint: string, status: number, code: string) {
  return interceptNextRequest(phone, endpoint, (route) =>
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
