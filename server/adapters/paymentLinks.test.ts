import { randomUUID } from 'node:crypto';
import { buildRazorpayWebhook, RAZORPAY_KEYS, startFakeRazorpay } from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { testPaymentLinks } from '../../dev/standIns/testPaymentLinks';
import { upiPaymentLinks } from './upiPaymentLinks';

const razorpay = await startFakeRazorpay();
afterAll(() => razorpay.stop());

const PAYEE = { name: 'Sunrise & Co', upiId: 'asha@okbank', gatewayKeys: RAZORPAY_KEYS };
const GATEWAYS = [
  {
    adapter: razorpay.adapter,
    method: 'razorpay',
    payOrder: (orderId) => razorpay.payOrder(orderId).returnFields,
  },
  { adapter: testPaymentLinks, method: 'none', payOrder: (orderId) => ({ orderId }) },
];

function createCheckout(adapter, fields = {}) {
  return adapter.createCheckout(PAYEE, {
    checkoutId: randomUUID(),
    amountInr: 1500,
    purpose: 'Fees',
    studentName: 'Aarav',
    ...fields,
  });
}

describe.each([...GATEWAYS, { adapter: upiPaymentLinks, method: 'upi' }])(
  'PaymentLinks contract: $adapter.name',
  ({ adapter, method }) => {
    test('collects only for its own method', () => {
      expect(
        ['upi', 'razorpay', 'none'].filter((candidate) =>
          adapter.canCollect({ ...PAYEE, method: candidate }),
        ),
      ).toEqual([method]);
    });

    test('verifies no payment from fields that it did not issue', async () => {
      expect(
        await adapter.verifyReturn(PAYEE, { orderId: 'order_1', paymentId: 'pay_1', signature: 'ab' }),
      ).toBeNull();
    });

    test('refuses an unsigned webhook', () => {
      expect(adapter.verifyWebhook(PAYEE, Buffer.from('{}'), () => undefined)).toBe('invalidSignature');
    });
  },
);

test.each(GATEWAYS)(
  '$adapter.name gives a paid order the same payment id each time',
  async ({ adapter, payOrder }) => {
    const { orderId } = await createCheckout(adapter);
    const fields = payOrder(orderId);
    const payment = await adapter.verifyReturn(PAYEE, fields);
    expect(payment).toEqual({ orderId, paymentId: expect.any(String) });
    expect(await adapter.verifyReturn(PAYEE, fields)).toEqual(payment);
  },
);

describe('UPI', () => {
  test('the pay link carries the id, name, amount and note', async () => {
    expect((await createCheckout(upiPaymentLinks)).payUrl).toBe(
      'upi://pay?pa=asha@okbank&pn=Sunrise%20%26%20Co&am=1500.00&cu=INR&tn=Aarav%20Fees',
    );
  });

  test('the note stays under 50 characters', async () => {
    const { payUrl } = await createCheckout(upiPaymentLinks, { studentName: 'अ'.repeat(80) });
    expect(new URL(payUrl).searchParams.get('tn')).toHaveLength(49);
  });
});

describe('Razorpay', () => {
  test('an order is created in paise', async () => {
    await createCheckout(razorpay.adapter);
    expect(razorpay.orders.at(-1)).toMatchObject({ amount: 150_000, currency: 'INR' });
  });

  test('a signed return of a payment that is not captured verifies nothing', async () => {
    expect(
      await razorpay.adapter.verifyReturn(PAYEE, razorpay.payOrder('order_1', 'authorized').returnFields),
    ).toBeNull();
  });

  test.each(['authorized', 'failed'])('a payment.%s webhook verifies nothing', (status) => {
    const { body, headers } = buildRazorpayWebhook(
      `payment.${status}`,
      razorpay.payOrder('order_1', status).payment,
    );
    expect(razorpay.adapter.verifyWebhook(PAYEE, Buffer.from(body), (name) => headers[name])).toBeNull();
  });
});
