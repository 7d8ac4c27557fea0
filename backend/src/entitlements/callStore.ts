import type { AppContext } from '../AppContext.js';
import { ApiError } from '../http/ApiError.js';
import { VerificationError, type PurchaseVerifier } from './PurchaseVerifier.js';
import type { Store } from './schemas.js';

/** Below the app's 10-second timeout. Apple's API client has no timeout option. */
const STORE_TIMEOUT_MS = 8_000;

/** Runs `operation` on the store's verifier, and converts every failure to an `ApiError`. */
export async function callStore<Result>(
  { purchaseVerifiers, logger }: Pick<AppContext, 'purchaseVerifiers' | 'logger'>,
  store: Store,
  operation: (verifier: PurchaseVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = purchaseVerifiers[store];
  if (!verifier) {
    throw new ApiError(400, 'store_not_configured', `store ${store} is not configured`, {
      field: 'store',
    });
  }
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      reject,
      STORE_TIMEOUT_MS,
      new Error(`No response in ${STORE_TIMEOUT_MS} ms`),
    );
  });
  try {
    return await Promise.race([operation(verifier), timeout]);
  } catch (error) {
    if (error instanceof VerificationError) {
      throw new ApiError(400, 'verification_failed', error.message);
    }
    logger.error({ err: error, store }, 'Store request failed');
    throw new ApiError(503, 'store_unavailable', `The request to ${store} failed`);
  } finally {
    clearTimeout(timer);
  }
}
