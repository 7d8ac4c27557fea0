import { StoreBilling } from '../../../modules/store-billing';
import { storeBilling } from './storeBilling';

jest.mock('../../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getActiveTransactions: jest.fn(),
    restoreTransactions: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  },
}));

const ACCOUNT_ID = '7b0f5c1e-2f6a-4d53-9a57-3d1c8e0b6a42';
const monthlyPrice = { displayPrice: '3,99 €', price: 3.99, currencyCode: 'EUR' };
const annualPrice = { displayPrice: '29,99 €', price: 29.99, currencyCode: 'EUR' };
const transaction = { transactionId: '2001', receipt: 'receipt-2001', isFinished: false };
const finishedTransaction = { transactionId: '2000', receipt: 'receipt-2000', isFinished: true };

beforeEach(() => jest.resetAllMocks());

it('lists the annual offer first, whatever order the store uses', async () => {
  StoreBilling.getProducts.mockResolvedValue([
    { productId: 'alongside_plus_monthly', ...monthlyPrice },
    { productId: 'alongside_plus_annual', ...annualPrice },
  ]);

  expect(await storeBilling.getOffers()).toEqual([
    { plan: 'annual', ...annualPrice },
    { plan: 'monthly', ...monthlyPrice },
  ]);
});

it('omits a plan that the store does not sell', async () => {
  StoreBilling.getProducts.mockResolvedValue([
    { productId: 'alongside_plus_monthly', ...monthlyPrice },
  ]);

  expect(await storeBilling.getOffers()).toEqual([{ plan: 'monthly', ...monthlyPrice }]);
});

it("buys the plan's product with the account id as the account token", async () => {
  StoreBilling.purchaseProduct.mockResolvedValue({ status: 'cancelled' });

  await storeBilling.purchase('annual', ACCOUNT_ID);

  expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('alongside_plus_annual', ACCOUNT_ID);
});

it('returns a completed purchase without finishing it', async () => {
  StoreBilling.purchaseProduct.mockResolvedValue({ status: 'purchased', transaction });

  const result = await storeBilling.purchase('monthly', ACCOUNT_ID);

  expect(result).toEqual({ status: 'purchased', purchase: transaction });
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();
});

it.each(['pending', 'cancelled', 'alreadyOwned'])('passes on the status %s', async (status) => {
  StoreBilling.purchaseProduct.mockResolvedValue({ status });

  expect(await storeBilling.purchase('monthly', ACCOUNT_ID)).toEqual({ status });
});

it('rejects when the store refuses a purchase', async () => {
  const error = new Error('Play Billing returned responseCode 3: Play Store is blocked');
  StoreBilling.purchaseProduct.mockRejectedValue(error);

  await expect(storeBilling.purchase('monthly', ACCOUNT_ID)).rejects.toBe(error);
});

it('prefers an unfinished transaction as the current entitlement', async () => {
  StoreBilling.getActiveTransactions.mockResolvedValue([finishedTransaction, transaction]);

  expect(await storeBilling.currentEntitlement()).toEqual(transaction);
});

it('has no current entitlement without an active transaction', async () => {
  StoreBilling.getActiveTransactions.mockResolvedValue([]);

  expect(await storeBilling.currentEntitlement()).toBeNull();
});

it('restores a finished transaction', async () => {
  StoreBilling.restoreTransactions.mockResolvedValue([finishedTransaction]);

  expect(await storeBilling.restore()).toEqual(finishedTransaction);
});

it('finishes only an unfinished purchase', async () => {
  await storeBilling.finishPurchase(finishedTransaction);
  await storeBilling.finishPurchase(transaction);

  expect(StoreBilling.finishTransaction.mock.calls).toEqual([[transaction.transactionId]]);
});

it('listens to transaction updates until unsubscribed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  StoreBilling.addListener.mockReturnValue({ remove });

  storeBilling.addPurchaseListener(listener)();

  expect(StoreBilling.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
  expect(remove).toHaveBeenCalled();
});
