import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createRazorpayClient, createRazorpayPaymentLinks } from '../../server/adapters/razorpayPaymentLinks';
import type { GatewayKeys } from '../../server/src/ports/PaymentLinks';

export const RAZORPAY_KEYS: GatewayKeys = {
  keyId: 'rzp_test_sunrise',
  keySecret: 'key-secret-of-sunrise',
  webhookSecret: 'webhook-secret-of-sunrise',
};

interface Order {
  id: string;
  amount: number;
  receipt: string;
}

interface Payment {
  id: string;
  order_id: string;
  status: 'authorized' | 'captured' | 'failed';
}

function signText(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

function buildErrorBody(description: string) {
  return { error: { code: 'BAD_REQUEST_ERROR', description } };
}

export function buildRazorpayWebhook(event: string, payment: Payment, secret = RAZORPAY_KEYS.webhookSecret) {
  const body = JSON.stringify({ entity: 'event', event, payload: { payment: { entity: payment } } });
  return {
    body,
    headers: { 'content-type': 'application/json', 'x-razorpay-signature': signText(secret, body) },
  };
}

/** Starts a fake of Razorpay's orders and payments API on loopback, and points the real adapter at it. */
export async function startFakeRazorpay() {
  const orders: Order[] = [];
  const payments: Payment[] = [];
  const expectedAuthorization = `Basic ${btoa(`${RAZORPAY_KEYS.keyId}:${RAZORPAY_KEYS.keySecret}`)}`;

  const app = express().use(express.json(), (request, response, next) => {
    if (request.get('authorization') === expectedAuthorization) next();
    else response.status(401).json(buildErrorBody('Authentication failed'));
  });
  app.post('/v1/orders', (request, response) => {
    const order: Order = { ...request.body, id: `order_${randomUUID()}` };
    const isReceiptValid =
      order.receipt.length <= 40 && orders.every(({ receipt }) => receipt !== order.receipt);
    if (!Number.isInteger(order.amount) || order.amount < 100 || !isReceiptValid) {
      response.status(400).json(buildErrorBody('The amount or the receipt is invalid'));
      return;
    }
    orders.push(order);
    response.json(order);
  });
  app.get('/v1/payments/:paymentId', (request, response) => {
    const payment = payments.find(({ id }) => id === request.params.paymentId);
    response.status(payment ? 200 : 400).json(payment ?? buildErrorBody('The id provided does not exist'));
  });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const baseURL = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  return {
    orders,
    adapter: createRazorpayPaymentLinks((keys) => {
      const client = createRazorpayClient(keys);
      // The SDK has no option for its address, and its types omit the axios instance.
      Object.assign((client.api as unknown as { rq: { defaults: object } }).rq.defaults, {
        baseURL,
        proxy: false,
      });
      return client;
    }),
    /** Returns the payment, and the fields that Razorpay's checkout hands to the payment page. */
    payOrder(orderId: string, status: Payment['status'] = 'captured') {
      const payment = { id: `pay_${randomUUID()}`, order_id: orderId, status };
      payments.push(payment);
      const signature = signText(RAZORPAY_KEYS.keySecret, `${orderId}|${payment.id}`);
      return { payment, returnFields: { orderId, paymentId: payment.id, signature } };
    },
    stop(): void {
      listener.close();
      listener.closeAllConnections();
    },
  };
}
