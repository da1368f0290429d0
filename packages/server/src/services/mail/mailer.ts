// Sends plain-text mail through the operator's SMTP server.

import { SECOND_MS } from '@softpedal/shared';
import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../../config/settings';
import type { BaseContext } from '../../context';
import { ApiError } from '../../helpers/errors';

const recipientRefusal = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  priority?: 'high' | 'normal';
  attachments?: { filename: string; content: string }[];
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpTransport(url: string): Transporter {
  return createTransport({
    url,
    // Else a server that offers no STARTTLS would get the password in the clear.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: 8 * SECOND_MS,
    greetingTimeout: 8 * SECOND_MS,
    socketTimeout: 12 * SECOND_MS,
  });
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = smtpTransport(SMTP_URL);
  return {
    async send(mail) {
      await transport.sendMail({ from: MAIL_FROM, ...mail });
    },
  };
}

/** The mail server will never take mail for this address. */
export function isRecipientRefusal(error: unknown): boolean {
  return recipientRefusal.safeParse(error).success;
}

export async function sendMail(
  { mailer, log }: BaseContext,
  mail: Mail
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (err) {
    log.error({ err }, 'Mail could not be sent');
    throw new ApiError(
      'mail_unavailable',
      'The e-mail could not be sent. Try again shortly.'
    );
  }
}
