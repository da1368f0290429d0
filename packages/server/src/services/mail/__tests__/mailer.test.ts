import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../mailer';

test('a mail server that offers no TLS is not given the password', async () => {
  const onAuth = vi.fn((_login, _session, done) => done(null, { user: 1 }));
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth,
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtp.close());

  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://club:hunter2@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'hello@example.org',
  });
  await expect(
    mailer.send({ to: 'maya@example.org', subject: 'Hello', text: 'Hello' })
  ).rejects.toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});
