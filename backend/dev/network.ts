import { networkInterfaces } from 'node:os';
import cors from 'cors';
import type { RequestHandler } from 'express';
import { ApiError } from '../src/http/ApiError.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const LOCAL_HOSTNAME_PATTERN = /^(127\.0\.0\.1|\[::1\]|([\w-]+\.)*localhost)$/;
const PREFLIGHT_CACHE_SECONDS = 7200;

export function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function isOwnUrl(url: string): boolean {
  const hostname = URL.canParse(url) ? new URL(url).hostname : '';
  return LOCAL_HOSTNAME_PATTERN.test(hostname) || listLanAddresses().includes(hostname);
}

/** A website open in the developer's browser can reach loopback, directly or by DNS rebinding. */
const refuseOtherWebsites: RequestHandler = (request, _response, next) => {
  const serverUrl = `http://${request.host}`;
  const isDevRoute = request.path.toLowerCase().startsWith('/dev/');
  if (isDevRoute && ![serverUrl, request.get('Origin') ?? serverUrl].every(isOwnUrl)) {
    throw new ApiError(403, 'forbidden_origin', 'Host and Origin must name this computer');
  }
  next();
};

export const devMiddleware: RequestHandler[] = [
  refuseOtherWebsites,
  cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS }),
];
