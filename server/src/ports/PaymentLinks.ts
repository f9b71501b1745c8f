import type { PaymentMethod } from '@tuition/core/paymentLinks';

export interface GatewayKeys {
  keyId: string;
  keySecret: string;
  webhookSecret: string;
}

/** A workspace's own accounts. Money never passes through the server. */
export interface Payee {
  name: string;
  method: PaymentMethod;
  upiId: string | null;
  gatewayKeys: GatewayKeys | null;
}

interface CheckoutRequest {
  /** Unique for each request, and at most 40 characters. */
  checkoutId: string;
  amountInr: number;
  purpose: string;
  studentName: string;
}

/** The payer pays the payee directly, and nothing tells the server. */
export interface UpiCheckout {
  kind: 'upi';
  upiId: string;
  payUrl: string;
}

/** The payment page posts a form with `orderId`, which `verifyReturn` checks. */
export interface GatewayCheckout {
  kind: 'gateway';
  orderId: string;
  /** Public values for `widget.script`, which finds them as JSON in the form's `data-options`. */
  options: Record<string, unknown>;
}

export type Checkout = UpiCheckout | GatewayCheckout;

/** Money that the gateway has captured. */
export interface VerifiedPayment {
  orderId: string;
  paymentId: string;
}

/** One way for the payment page to collect a fee. */
export interface PaymentLinks {
  /** Names the adapter in the addresses of its webhook and its return form. */
  name: string;
  /** Runs on the payment page, and completes `form#checkout` before it is posted. */
  widget?: { script: string; trustedOrigins: string[] };
  canCollect(payee: Payee): boolean;
  /** Rejects when the service refuses or does not answer. */
  createCheckout(payee: Payee, request: CheckoutRequest): Promise<Checkout>;
  /** `fields` come from the payer's browser. Returns null unless they prove a captured payment. */
  verifyReturn(payee: Payee, fields: Record<string, string>): Promise<VerifiedPayment | null>;
  /** Returns null for an authentic event that reports no captured payment. */
  verifyWebhook(
    payee: Payee,
    body: Buffer,
    getHeader: (name: string) => string | undefined,
  ): VerifiedPayment | 'invalidSignature' | null;
}
