import type { PaymentLinks } from '../src/ports/PaymentLinks';

const MAX_TEXT_LENGTH = 49;

/** Truncates by code point, because encodeURIComponent throws on half of a surrogate pair. */
function encodeText(text: string): string {
  return encodeURIComponent(Array.from(text).slice(0, MAX_TEXT_LENGTH).join(''));
}

/** Collects at the workspace's own UPI id. UPI has no callback, so this adapter never verifies a payment. */
export const upiPaymentLinks: PaymentLinks = {
  name: 'upi',
  canCollect: ({ method, upiId }) => method === 'upi' && upiId !== null,
  async createCheckout({ name, upiId }, { amountInr, studentName, purpose }) {
    if (upiId === null) throw new Error('payee.upiId is null');
    const note = encodeText(`${studentName} ${purpose}`);
    const payUrl = `upi://pay?pa=${upiId}&pn=${encodeText(name)}&am=${amountInr}.00&cu=INR&tn=${note}`;
    return { kind: 'upi', upiId, payUrl };
  },
  verifyReturn: async () => null,
  verifyWebhook: () => 'invalidSignature',
};
