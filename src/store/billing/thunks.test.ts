import { advanceTime, createTestStore } from '../../../test/createTestStore';
import {
  mockEntitlements,
  OWN_SUBSCRIPTION,
  PARTNER_SUBSCRIPTION,
} from '../../../test/mockEntitlements';
import { signIn } from '../../../test/sessions';
import { selectEntitlement, selectHasPlus } from '../entitlement/selectors';
import { socketConnected } from '../events';
import { selectAccountId } from '../session/selectors';
import { selectOffers, selectPurchaseStatus } from './selectors';
import { loadOffers, purchasePlan, restorePurchase } from './thunks';

const OWNED_BY_ANOTHER_ACCOUNT = {
  status: 409,
  body: { code: 'purchase_owned_by_another_account' },
};
const STORE_UNAVAILABLE = { status: 503, body: { code: 'store_unavailable' } };
const FINISHED_PURCHASE = { transactionId: '1', receipt: 'receipt', isFinished: true };

let store;

function acceptPurchases() {
  store.server.setResponse('POST /purchases', () =>
    mockEntitlements(store.server, { own: OWN_SUBSCRIPTION }),
  );
}

function mockActivePurchase(purchase) {
  jest.spyOn(store.services.billing, 'currentEntitlement').mockResolvedValue(purchase);
  jest.spyOn(store.services.billing, 'restore').mockResolvedValue(purchase);
}

function getPurchaseState() {
  return {
    status: selectPurchaseStatus(store.getState()),
    hasPlus: selectHasPlus(store.getState()),
  };
}

beforeEach(async () => {
  store = await createTestStore();
  mockEntitlements(store.server);
  acceptPurchases();
  await signIn(store);
  jest.spyOn(store.services.billing, 'purchase');
});

describe('loadOffers', () => {
  it.each(['unavailable', 'stall'])('gives no offers when the behavior is %s', async (behavior) => {
    store.services.billing.setOffersBehavior(behavior);

    void store.dispatch(loadOffers());
    await advanceTime(10_000);

    expect(selectOffers(store.getState())).toEqual([]);
  });
});

describe('purchasePlan', () => {
  it('passes the account id to the store', async () => {
    await store.dispatch(purchasePlan('annual'));

    expect(store.services.billing.purchase).toHaveBeenCalledWith(
      'annual',
      selectAccountId(store.getState()),
    );
  });

  it('grants Plus and finishes the purchase once the server has recorded it', async () => {
    await store.dispatch(purchasePlan('monthly'));

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
    expect(await store.services.billing.currentEntitlement()).toMatchObject({ isFinished: true });
  });

  it.each([
    ['unrecorded', 'timeout'],
    ['unrecorded', STORE_UNAVAILABLE],
    ['verificationFailed', { status: 400, body: { code: 'verification_failed' } }],
    ['ownedByAnotherAccount', OWNED_BY_ANOTHER_ACCOUNT],
  ])(
    'reports %s and leaves the purchase unfinished after the response %j',
    async (status, response) => {
      store.server.setResponse('POST /purchases', response);

      await store.dispatch(purchasePlan('monthly'));

      expect(getPurchaseState()).toEqual({ status, hasPlus: false });
      expect(await store.services.billing.currentEntitlement()).toMatchObject({
        isFinished: false,
      });
    },
  );

  it.each([
    ['purchaseFailed', 'refuse'],
    ['idle', 'cancel'],
    ['pending', 'pend'],
    ['timedOut', 'stall'],
  ])('reports %s and grants nothing when the behavior is %s', async (status, behavior) => {
    store.services.billing.setPurchaseBehavior(behavior);

    void store.dispatch(purchasePlan('monthly'));
    await advanceTime(20_000);

    expect(getPurchaseState()).toEqual({ status, hasPlus: false });
  });

  it('grants Plus when the store answers after the timeout', async () => {
    const purchase = { transactionId: '1', receipt: 'receipt', isFinished: false };
    store.services.billing.purchase.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 90_000, { status: 'purchased', purchase })),
    );

    void store.dispatch(purchasePlan('monthly'));
    await advanceTime(90_000);

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
  });

  it('restores a subscription that the store reports as already owned', async () => {
    jest.spyOn(store.services.billing, 'restore').mockResolvedValue(FINISHED_PURCHASE);
    store.services.billing.purchase.mockResolvedValue({ status: 'alreadyOwned' });

    await store.dispatch(purchasePlan('monthly'));

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
  });

  it("records the store account's active subscription instead of charging for a second one", async () => {
    mockActivePurchase(FINISHED_PURCHASE);

    await store.dispatch(purchasePlan('annual'));

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
    expect(store.services.billing.purchase).not.toHaveBeenCalled();
  });

  it("does not charge while the store account pays for another account's subscription", async () => {
    mockActivePurchase(FINISHED_PURCHASE);
    store.server.setResponse('POST /purchases', OWNED_BY_ANOTHER_ACCOUNT);

    await store.dispatch(purchasePlan('annual'));

    expect(getPurchaseState().status).toBe('ownedByAnotherAccount');
    expect(store.services.billing.purchase).not.toHaveBeenCalled();
  });

  it('charges when the subscription that the store cached has ended', async () => {
    mockActivePurchase(FINISHED_PURCHASE);
    store.server.setResponse('POST /purchases', mockEntitlements(store.server));

    await store.dispatch(purchasePlan('annual'));

    expect(store.services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('charges once for a double tap', async () => {
    await Promise.all([
      store.dispatch(purchasePlan('monthly')),
      store.dispatch(purchasePlan('monthly')),
    ]);

    expect(store.services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('does not charge while the server is unreachable', async () => {
    store.server.setResponse('GET /entitlement', 'networkError');

    await store.dispatch(purchasePlan('monthly'));

    expect(getPurchaseState().status).toBe('serverUnreachable');
    expect(store.services.billing.purchase).not.toHaveBeenCalled();
  });

  it('does not charge an account that is already subscribed', async () => {
    mockEntitlements(store.server, { own: OWN_SUBSCRIPTION });

    await store.dispatch(purchasePlan('annual'));

    expect(store.services.billing.purchase).not.toHaveBeenCalled();
  });

  it('requires a confirmation from a user whom the partner covers', async () => {
    mockEntitlements(store.server, { partner: PARTNER_SUBSCRIPTION });

    await store.dispatch(purchasePlan('monthly'));

    expect(getPurchaseState().status).toBe('confirmationRequired');
    expect(store.services.billing.purchase).not.toHaveBeenCalled();
  });

  it('charges a user whom the partner covers after the confirmation', async () => {
    mockEntitlements(store.server, { partner: PARTNER_SUBSCRIPTION });

    await store.dispatch(purchasePlan('monthly', { isConfirmed: true }));

    expect(selectEntitlement(store.getState())?.source).toBe('own');
  });
});

describe('restorePurchase', () => {
  it("grants Plus for the store account's subscription", async () => {
    await store.services.billing.purchase('monthly', 'account-id');

    await store.dispatch(restorePurchase());

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
  });

  it('reports that a store account without a subscription has nothing to restore', async () => {
    await store.dispatch(restorePurchase());

    expect(getPurchaseState()).toEqual({ status: 'nothingToRestore', hasPlus: false });
  });

  it('reports a failed store request', async () => {
    jest.spyOn(store.services.billing, 'restore').mockRejectedValue(new Error('Network error'));

    await store.dispatch(restorePurchase());

    expect(getPurchaseState()).toEqual({ status: 'restoreFailed', hasPlus: false });
  });
});

describe('purchase updates', () => {
  it('grants Plus when a pending purchase is approved', async () => {
    store.services.billing.setPurchaseBehavior('pend');
    await store.dispatch(purchasePlan('monthly'));

    store.services.billing.approvePendingPurchase();
    await advanceTime();

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
  });

  it('records an unfinished purchase after a restart', async () => {
    store.server.setResponse('POST /purchases', 'networkError');
    await store.dispatch(purchasePlan('monthly'));
    acceptPurchases();
    store = await store.restartApp();

    store.dispatch(socketConnected());
    await advanceTime();

    expect(selectHasPlus(store.getState())).toBe(true);
  });

  it('retries an unrecorded purchase while the app stays open', async () => {
    store.server.setResponse('POST /purchases', STORE_UNAVAILABLE);
    await store.dispatch(purchasePlan('monthly'));
    acceptPurchases();

    await advanceTime(60_000);

    expect(getPurchaseState()).toEqual({ status: 'idle', hasPlus: true });
  });

  it('reports the refusal that the retry of an unrecorded restore receives', async () => {
    mockActivePurchase(FINISHED_PURCHASE);
    store.server.setResponse('POST /purchases', STORE_UNAVAILABLE);
    await store.dispatch(restorePurchase());
    store.server.setResponse('POST /purchases', OWNED_BY_ANOTHER_ACCOUNT);

    await advanceTime(60_000);

    expect(getPurchaseState().status).toBe('ownedByAnotherAccount');
  });

  it('does not send a finished purchase again', async () => {
    await store.dispatch(purchasePlan('monthly'));

    store.dispatch(socketConnected());
    await advanceTime();

    expect(store.server.listRequests('POST /purchases')).toHaveLength(1);
  });
});
