/** How a purchase or restore ended without a new subscription. */
export type PurchaseOutcome =
  /** The payment awaits approval. */
  | 'pending'
  /** The store has not answered in time. Its answer is still handled if it comes. */
  | 'timedOut'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  /** The server could not be reached, so the store was not asked to charge. */
  | 'serverUnreachable'
  /** The store has charged, and the server has yet to record the purchase. */
  | 'unrecorded'
  | 'verificationFailed'
  | 'ownedByAnotherAccount';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  /** The partner's subscription covers the user, who has to confirm before paying. */
  | 'confirmationRequired'
  | PurchaseOutcome;
