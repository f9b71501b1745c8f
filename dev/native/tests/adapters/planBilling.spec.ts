import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type PurchaseAndroid,
  type PurchaseIOS,
  type SubscriptionOffer,
} from 'react-native-iap';
import { planBilling } from '../../../../app/native/adapters/planBilling';
import { fromPartial } from '../support/fromPartial';

type StoreError = Parameters<Parameters<typeof purchaseErrorListener>[0]>[0];

const REQUEST = { productId: 'growth', accountToken: 'account' };
const PURCHASE_FIELDS = { id: '1', productId: 'growth', purchaseToken: 'receipt' };
const IOS_PURCHASE = fromPartial<PurchaseIOS>({ ...PURCHASE_FIELDS, appAccountToken: 'account' });
const ANDROID_PURCHASE = fromPartial<PurchaseAndroid>({
  ...PURCHASE_FIELDS,
  obfuscatedAccountIdAndroid: 'account',
  isAcknowledgedAndroid: false,
});
const PURCHASE = Platform.OS === 'ios' ? IOS_PURCHASE : ANDROID_PURCHASE;

function buildOffer(displayPrice: string, phaseCount: number) {
  const pricingPhaseList = Array.from({ length: phaseCount }, () => fromPartial<PricingPhaseAndroid>({}));
  return fromPartial<SubscriptionOffer>({ displayPrice, pricingPhasesAndroid: { pricingPhaseList } });
}

/** The library reports the outcome of `requestPurchase` to a listener, not through its promise. */
function mockPurchaseOutcome(errorCode?: ErrorCode): void {
  jest.mocked(requestPurchase).mockImplementationOnce(async () => {
    if (errorCode)
      jest.mocked(purchaseErrorListener).mock.lastCall?.[0](fromPartial<StoreError>({ code: errorCode }));
    else jest.mocked(purchaseUpdatedListener).mock.lastCall?.[0](PURCHASE);
    return null;
  });
}

test("the price is the base plan's, not a trial's", async () => {
  const fields = { id: 'growth', type: 'subs' } as const;
  const subscriptionOffers = [buildOffer('Free', 2), buildOffer('₹499', 1)];
  jest.mocked(fetchProducts).mockResolvedValueOnce([
    Platform.OS === 'ios'
      ? fromPartial<ProductSubscriptionIOS>({ ...fields, platform: 'ios', displayPrice: '₹499' })
      : fromPartial<ProductSubscriptionAndroid>({
          ...fields,
          platform: 'android',
          displayPrice: 'Free',
          subscriptionOffers,
        }),
  ]);
  expect(await planBilling.getPrices(['growth'])).toEqual({ growth: '₹499' });
});

test('a purchase is left unfinished for the server to verify', async () => {
  mockPurchaseOutcome();
  expect(await planBilling.buySubscription(REQUEST)).toMatchObject({
    ...REQUEST,
    receipt: 'receipt',
    isFinished: false,
  });
  expect(finishTransaction).not.toHaveBeenCalled();
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'deferred'],
  [ErrorCode.Pending, 'deferred'],
])('error code %s resolves to %s', async (errorCode, expected) => {
  mockPurchaseOutcome(errorCode);
  expect(await planBilling.buySubscription(REQUEST)).toBe(expected);
});

test('any other store error rejects', async () => {
  mockPurchaseOutcome(ErrorCode.NetworkError);
  await expect(planBilling.buySubscription(REQUEST)).rejects.toMatchObject({ code: ErrorCode.NetworkError });
});

test('a refused connection rejects', async () => {
  jest.mocked(initConnection).mockResolvedValueOnce(false);
  await expect(planBilling.listPurchases()).rejects.toThrow('refused');
});

test('an interrupted purchase is listed once, as unfinished', async () => {
  jest.mocked(getAvailablePurchases).mockResolvedValueOnce([{ ...PURCHASE }]);
  jest.mocked(getPendingTransactionsIOS).mockResolvedValueOnce([IOS_PURCHASE]);
  expect(await planBilling.listPurchases()).toMatchObject([{ receipt: 'receipt', isFinished: false }]);
});

test('finishing a restored purchase does not consume it', async () => {
  jest.mocked(getAvailablePurchases).mockResolvedValueOnce([PURCHASE]);
  const [purchase] = await planBilling.restorePurchases();
  await purchase?.finishPurchase();
  expect(finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});
