import { afterEach, expect, it, vi } from 'vitest';
import { callStore } from '../../src/entitlements/callStore.js';
import { createLogger } from '../../src/logger.js';

afterEach(() => vi.useRealTimers());

it('rejects with 503 when the store never responds', async () => {
  vi.useFakeTimers();
  const context = { purchaseVerifiers: { appStore: {} }, logger: createLogger('silent') };

  const result = callStore(context, 'appStore', () => new Promise(() => {}));
  vi.runAllTimers();

  await expect(result).rejects.toMatchObject({ status: 503, code: 'store_unavailable' });
});
