import { createTransport } from 'nodemailer';
import PQueue from 'p-queue';
import * as z from 'zod';
import type { Mailer } from '../src/ports/Mailer';
import { parseEnvironment, type Environment } from '../src/settings';

const SMTP_TIMEOUT_MS = 7_000;
const MAX_CONNECTION_COUNT = 15;
const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = new Set(['127.0.0.1', '::1', 'localhost']);

export const smtpSettingsSchema = z.object({
  SMTP_HOST: z.string(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.string(),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const settings = parseEnvironment(smtpSettingsSchema, environment);
  const transport = createTransport({
    // A classroom signs in together. An idle connection closes after `socketTimeout`.
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    maxRequeues: 1,
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    // Without this, nodemailer sends the password and the mail in clear when STARTTLS is not offered.
    requireTLS: settings.SMTP_USER !== undefined || !LOOPBACK_HOSTS.has(settings.SMTP_HOST),
    auth: settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  // The pool's own queue has no timeout, and would send a sign-in code minutes after its request had failed.
  const queue = new PQueue({ concurrency: MAX_CONNECTION_COUNT });
  return {
    async sendMail(mail) {
      const waitSignal = AbortSignal.timeout(SMTP_TIMEOUT_MS);
      await queue
        .add(() => {
          waitSignal.throwIfAborted();
          return transport.sendMail({ ...mail, from: settings.MAIL_FROM });
        })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original error quotes the recipient, which must stay out of the logs.
          throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`);
        });
    },
  };
}
