import { once } from 'node:events';
import { createServer } from 'node:net';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtpMailer';

test('mails that wait for a silent server fail without each opening a connection', async () => {
  const sockets = [];
  const silentServer = createServer((socket) => sockets.push(socket));
  await once(silentServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    silentServer.close();
    for (const socket of sockets) socket.destroy();
  });
  const mailer = createSmtpMailer({
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(silentServer.address().port),
    MAIL_FROM: 'no-reply@tuition.example',
  });

  const mail = { to: 'asha@example.com', subject: 'Code', text: '123456' };
  await Promise.all(
    range(45).map(() => expect(mailer.sendMail(mail)).rejects.toThrow('SMTP delivery failed')),
  );
  expect(sockets.length).toBeLessThanOrEqual(30);
});
