import type { PaymentMethod } from '@tuition/core/paymentLinks';
import { defineTenantCollection, type TenantDocument } from '../../db';
import type { GatewayCheckout } from '../../ports/PaymentLinks';

/** One per workspace, with the workspace's `_id`. */
interface PaymentSettingsDocument extends TenantDocument {
  method: PaymentMethod;
  upiId?: string;
  /** `GatewayKeys` as a JWE. They stay when the method changes, so that a late webhook still verifies. */
  encryptedKeys?: string;
}

export const paymentSettingsCollection = defineTenantCollection<PaymentSettingsDocument>('paymentSettings', {
  indexes: [{ key: {} }],
});

/** One per Student, with the Student's `_id`. It holds no amount: the page asks for the current balance. */
interface PaymentLinkDocument extends TenantDocument {
  token: string;
  expiresAt: Date;
}

export const paymentLinkCollection = defineTenantCollection<PaymentLinkDocument>('paymentLinks', {
  indexes: [{ key: {} }],
  crossWorkspaceIndexes: [{ key: { token: 1 }, unique: true }],
});

interface GatewayOrderDocument extends TenantDocument {
  studentId: string;
  amountInr: number;
  adapterName: string;
  keyId: string | null;
  checkout: GatewayCheckout;
  isPaid: boolean;
}

export const gatewayOrderCollection = defineTenantCollection<GatewayOrderDocument>('gatewayOrders', {
  indexes: [{ key: { 'checkout.orderId': 1 }, unique: true }, { key: { studentId: 1, amountInr: 1 } }],
});

/** A payer's word that they paid by UPI. Rejecting it deletes it, so that the reference can be sent again. */
export interface PaymentReportDocument extends TenantDocument {
  studentId: string;
  amountInr: number;
  reference: string;
  status: 'pending' | 'confirmed';
  reportedAt: Date;
}

export const paymentReportCollection = defineTenantCollection<PaymentReportDocument>('paymentReports', {
  indexes: [
    { key: { reference: 1 }, unique: true },
    { key: { status: 1, _id: 1 } },
    { key: { studentId: 1, status: 1 } },
  ],
});
