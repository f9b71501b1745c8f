import type { PaymentLinks } from '../../server/src/ports/PaymentLinks';

const ORDER_ID_PREFIX = 'test_order_';

/** Serves a workspace that has chosen no method. Pressing Pay marks the link as paid, and no money moves. */
export const testPaymentLinks: PaymentLinks = {
  name: 'test',
  canCollect: ({ method }) => method === 'none',
  createCheckout: async (_payee, { checkoutId }) => ({
    kind: 'gateway',
    orderId: ORDER_ID_PREFIX + checkoutId,
    options: {},
  }),
  verifyReturn: async (_payee, { orderId }) =>
    orderId?.startsWith(ORDER_ID_PREFIX) ? { orderId, paymentId: orderId.replace('order', 'pay') } : null,
  verifyWebhook: () => 'invalidSignature',
};
