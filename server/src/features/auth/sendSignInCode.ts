import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { createError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import type { Scope } from '../../scope';
import { hashSignInCode } from './codeHashes';
import { signInCodeCollection } from './store';

const CODE_LIFETIME_MINUTES = 10;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'codes-per-email', maxAttempts: 5, windowSeconds: 3_600 };
// A classroom of 200 shares one address, and each student may need a second or third code.
const ADDRESS_RATE_LIMIT: RateLimit = { name: 'codes-per-address', maxAttempts: 600, windowSeconds: 3_600 };

async function storeCode(scope: Scope, email: string, code: string): Promise<void> {
  const { emailHash, codeHash } = hashSignInCode(scope, email, code);
  await getUnscopedCollection(scope, signInCodeCollection).updateOne(
    { _id: emailHash },
    {
      $set: {
        codeHash,
        attemptCount: 0,
        expiresAt: addMinutes(scope.now, CODE_LIFETIME_MINUTES),
        redemption: null,
      },
    },
    { upsert: true },
  );
}

/** Returns false when the mail server did not accept the mail. */
async function mailCode(scope: Scope, email: string, code: string): Promise<boolean> {
  try {
    await scope.runtime.services.mailer.sendMail({
      to: email,
      subject: scope.translate('auth.mailSubject', { code }),
      text: scope.translate('auth.mailBody', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
    return true;
  } catch (error) {
    scope.runtime.logger.warn({ err: error }, 'Sign-in mail was not accepted');
    return false;
  }
}

export async function sendSignInCode(scope: Scope, email: string, ipAddress: string): Promise<void> {
  await getRateCounter(scope, ADDRESS_RATE_LIMIT, ipAddress).consumeAttempt();
  const emailCounter = getRateCounter(scope, EMAIL_RATE_LIMIT, email);
  await emailCounter.consumeAttempt();

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [isMailAccepted] = await Promise.all([mailCode(scope, email, code), storeCode(scope, email, code)]);
  if (isMailAccepted) return;
  await emailCounter.refundAttempt();
  throw createError('BAD_GATEWAY', 'auth.unavailable');
}
