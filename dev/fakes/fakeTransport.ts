import { AxiosError } from 'axios';
import type { Network } from '../../src/services/network/Network';
import { createTransport, type Transport } from '../../src/services/transport/Transport';

/** The real transport, which fails as in airplane mode while `network` is disconnected. */
export function createFakeTransport(apiUrl: string, network: Network): Transport {
  const { http, openSocket } = createTransport(apiUrl);
  http.interceptors.request.use(async (config) => {
    if (await network.isConnected()) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  return {
    http,
    openSocket() {
      const socket = openSocket();
      const closeIfDisconnected = (isConnected: boolean): void => {
        if (!isConnected) socket.close();
      };
      void network.isConnected().then(closeIfDisconnected);
      socket.addEventListener('close', network.onChange(closeIfDisconnected));
      return socket;
    },
  };
}
