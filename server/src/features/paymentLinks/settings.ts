import type { PaymentSettingsFields } from '@tuition/core/paymentLinks';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import { getCollection } from '../../access';
import { createFieldError } from '../../errors';
import type { GatewayKeys, Payee, PaymentLinks } from '../../ports/PaymentLinks';
import { publishChange } from '../../realtime';
import type { Scope, WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { paymentSettingsCollection } from './store';

/** Derived from the server's secret key. It differs by workspace, so a copied ciphertext is useless. */
function deriveEncryptionKey({ runtime, workspace }: WorkspaceScope): Buffer {
  return Buffer.from(runtime.tokens.hashSecret('gateway-keys', workspace._id), 'base64url');
}

function encryptKeys(scope: WorkspaceScope, keys: GatewayKeys): Promise<string> {
  return new EncryptJWT({ ...keys })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(scope));
}

/** Returns null when the server's secret key has changed. The owner must then enter the keys again. */
async function decryptKeys(scope: WorkspaceScope, encryptedKeys: string): Promise<GatewayKeys | null> {
  try {
    return (await jwtDecrypt<GatewayKeys>(encryptedKeys, deriveEncryptionKey(scope))).payload;
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}

export async function getPayee(scope: WorkspaceScope): Promise<Payee> {
  const settings = await getCollection(scope, paymentSettingsCollection).findOne({});
  return {
    name: scope.workspace.name,
    method: settings?.method ?? 'none',
    upiId: settings?.upiId ?? null,
    gatewayKeys: settings?.encryptedKeys ? await decryptKeys(scope, settings.encryptedKeys) : null,
  };
}

export function findCollectingAdapter({ runtime }: Scope, payee: Payee): PaymentLinks | undefined {
  return runtime.services.paymentLinks.find((adapter) => adapter.canCollect(payee));
}

export async function canCollectOnline(scope: WorkspaceScope): Promise<boolean> {
  return findCollectingAdapter(scope, await getPayee(scope)) !== undefined;
}

function requireField(name: keyof PaymentSettingsFields, value: string | null | undefined): string {
  if (!value) throw createFieldError(name, 'validation.required');
  return value;
}

async function mergeGatewayKeys(scope: WorkspaceScope, fields: PaymentSettingsFields): Promise<GatewayKeys> {
  const { gatewayKeys: stored } = await getPayee(scope);
  const keyId = requireField('keyId', fields.keyId);
  return {
    keyId,
    keySecret: requireField(
      'keySecret',
      fields.keySecret ?? (stored?.keyId === keyId ? stored.keySecret : null),
    ),
    webhookSecret: requireField('webhookSecret', fields.webhookSecret ?? stored?.webhookSecret),
  };
}

export async function saveSettings(scope: WorkspaceScope, fields: PaymentSettingsFields): Promise<void> {
  const { method } = fields;
  const changes = {
    method,
    ...(method === 'upi' && { upiId: requireField('upiId', fields.upiId) }),
    ...(method === 'razorpay' && {
      encryptedKeys: await encryptKeys(scope, await mergeGatewayKeys(scope, fields)),
    }),
  };
  await getCollection(scope, paymentSettingsCollection).updateOne(
    { _id: scope.workspace._id },
    { $set: changes },
    { upsert: true },
  );
  const params = { account: (method === 'upi' ? fields.upiId : fields.keyId) ?? '' };
  await recordActivity(scope, [
    { category: 'money', studentId: null, message: { key: `paymentLinks.activity.${method}`, params } },
  ]);
  publishChange(scope, [`staff:${scope.workspace._id}`], ['paymentLinks']);
}
