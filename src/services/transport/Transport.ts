import { create, type AxiosInstance } from 'axios';

/** The raw connections to the backend. `src/api` adds types, authentication and timeouts. */
export interface Transport {
  http: AxiosInstance;
  openSocket(): WebSocket;
}

export function createTransport(apiUrl: string): Transport {
  return {
    http: create({ baseURL: apiUrl }),
    openSocket: () => new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`),
  };
}
