import { createHmac, timingSafeEqual } from 'node:crypto';
import { withTimeout } from 'es-toolkit';
import Razorpay from 'razorpay';
import * as z from 'zod';
import type { GatewayKeys, PaymentLinks, VerifiedPayment } from '../src/ports/PaymentLinks';

/** The SDK has no timeout option. */
const REQUEST_TIMEOUT_MS = 5_000;
const PAISE_PER_RUPEE = 100;

/** Loads Razorpay's script only when the payer presses Pay, which keeps the page itself small. */
const WIDGET_SCRIPT = `
const form = document.getElementById('checkout');
form.addEventListener('submit', (event) => {
  event.preventDefault();
  const button = form.querySelector('button');
  const script = document.createElement('script');
  button.disabled = true;
  script.src = 'https://checkout.razorpay.com/v1/checkout.js';
  script.onerror = () => {
    button.disabled = false;
    form.querySelector('[role=alert]').hidden = false;
  };
  script.onload = () => {
    button.disabled = false;
    const handler = (result) => {
      form.elements.paymentId.value = result.razorpay_payment_id;
      form.elements.signature.value = result.razorpay_signature;
      form.submit();
    };
    new Razorpay({ ...JSON.parse(form.dataset.options), handler }).open();
  };
  document.head.append(script);
});`;

const capturedPaymentSchema = z
  .object({ id: z.string(), order_id: z.string(), status: z.literal('captured') })
  .transform((payment): VerifiedPayment => ({ orderId: payment.order_id, paymentId: payment.id }));
const captureEventSchema = z.object({
  payload: z.object({ payment: z.object({ entity: capturedPaymentSchema }) }),
});

/** The SDK's own check does not compare in constant time. */
function isSignedWith(secret: string, content: string | Buffer, signature = ''): boolean {
  const expected = createHmac('sha256', secret).update(content).digest();
  const actual = Buffer.from(signature, 'hex');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export function createRazorpayClient({ keyId, keySecret }: GatewayKeys): Razorpay {
  return new Razorpay({ key_id: keyId, key_secret: keySecret });
}

/** Collects through the workspace's own Razorpay account. An order can only be paid in full. */
export function createRazorpayPaymentLinks(createClient = createRazorpayClient): PaymentLinks {
  return {
    name: 'razorpay',
    widget: { script: WIDGET_SCRIPT, trustedOrigins: ['https://*.razorpay.com'] },
    canCollect: ({ method, gatewayKeys }) => method === 'razorpay' && gatewayKeys !== null,

    async createCheckout({ name, gatewayKeys }, { checkoutId, amountInr, purpose, studentName }) {
      if (!gatewayKeys) throw new Error('payee.gatewayKeys is null');
      const price = { amount: amountInr * PAISE_PER_RUPEE, currency: 'INR' };
      const order = await withTimeout(
        () =>
          createClient(gatewayKeys).orders.create({
            ...price,
            receipt: checkoutId,
            notes: { student: studentName },
          }),
        REQUEST_TIMEOUT_MS,
      );
      const options = { ...price, key: gatewayKeys.keyId, order_id: order.id, name, description: purpose };
      return { kind: 'gateway', orderId: order.id, options };
    },

    async verifyReturn({ gatewayKeys }, { orderId = '', paymentId = '', signature }) {
      if (!gatewayKeys || !isSignedWith(gatewayKeys.keySecret, `${orderId}|${paymentId}`, signature))
        return null;
      // The signature proves only that the payment was authorised.
      const payment = await withTimeout(
        () => createClient(gatewayKeys).payments.fetch(paymentId),
        REQUEST_TIMEOUT_MS,
      );
      return capturedPaymentSchema.safeParse(payment).data ?? null;
    },

    verifyWebhook({ gatewayKeys }, body, getHeader) {
      if (!gatewayKeys || !isSignedWith(gatewayKeys.webhookSecret, body, getHeader('x-razorpay-signature'))) {
        return 'invalidSignature';
      }
      return captureEventSchema.safeParse(JSON.parse(body.toString())).data?.payload.payment.entity ?? null;
    },
  };
}
