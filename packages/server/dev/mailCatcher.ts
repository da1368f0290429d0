// A real SMTP server on loopback that keeps what it is sent.

import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Attachment } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  headers: Record<string, string>;
  attachments: Attachment[];
}

export interface MailCatcher {
  url: string;
  inbox: CaughtMail[];
  /** The code in the newest mail to this address. */
  codeFor(email: string): string | undefined;
  onMail(listener: (mail: CaughtMail) => void): void;
  stop(): Promise<void>;
}

export async function startMailCatcher(port = 0): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream), {
        attachmentEncoding: 'utf8',
      });
      inbox.push({
        to: envelope.rcptTo[0]?.address ?? '',
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        attachments: mail.attachments,
        headers: Object.fromEntries(
          mail.headers.map(({ key, value }) => [key, value])
        ),
      });
      arrivals.emit('mail', inbox.at(-1));
      done();
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    codeFor: email =>
      inbox.findLast(mail => mail.to === email)?.text.match(/\d{6}/)?.[0],
    onMail: listener => arrivals.on('mail', listener),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
