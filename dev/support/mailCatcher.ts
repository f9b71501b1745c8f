import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/ports/Mailer';

export interface MailCatcher {
  /** The settings that point the real SMTP adapter at this catcher. */
  environment: Record<string, string>;
  /** Oldest first. */
  mails: Mail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Stopping would otherwise wait for the mailer's idle connections.
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(port),
      MAIL_FROM: 'Tuition <no-reply@tuition.example>',
    },
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

export function findSignInCode(catcher: MailCatcher, email: string): string {
  const code = catcher.mails.findLast((mail) => mail.to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The latest mail to ${email} contains no sign-in code`);
  return code;
}
