import { useTestServer } from '../../support/useTestServer.js';
import { useMockAppStore } from './useMockAppStore.js';
import { useMockPlayStore } from './useMockPlayStore.js';

const MOCK_STORE_HOOKS = { appStore: useMockAppStore, playStore: useMockPlayStore };

export const STORES = Object.keys(MOCK_STORE_HOOKS);

/** Starts a test server whose production verifier for `store` calls a mock on loopback. */
export function useServerWithStore(store) {
  const mockStore = MOCK_STORE_HOOKS[store]();
  const server = useTestServer({ purchaseVerifiers: { [store]: mockStore.verifier } });
  return { server, mockStore };
}
