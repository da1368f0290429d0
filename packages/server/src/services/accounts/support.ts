// Passes a rider's message to the operator, who answers by replying to it.

import type { SupportRequest } from '@softpedal/shared';
import type { Settings } from '../../config/settings';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { sendMail } from '../mail/mailer';
import { getUser } from './users';

const MESSAGES: RateLimit = { name: 'support', tries: 10, perSeconds: 3600 };

/** Without the display name that MAIL_FROM may have. */
export function supportAddress({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  return SUPPORT_EMAIL ?? MAIL_FROM.match(/<(.+)>/)?.[1] ?? MAIL_FROM;
}

export async function sendToSupport(
  context: Context,
  userId: string,
  { subject, message, log }: SupportRequest
): Promise<void> {
  await context.rateLimiter.spend(MESSAGES, userId);
  const { email, tier, language } = await getUser(context, userId);
  const isPriority = tier === 'plus';

  // What we know comes first, so that nothing typed can pass for it.
  await sendMail(context, {
    to: supportAddress(context.settings),
    replyTo: email,
    priority: isPriority ? 'high' : 'normal',
    subject: `${isPriority ? '[Priority]' : '[Support]'} ${subject || email}`,
    text: `Account: ${email} (${userId})\nPlan: ${tier}\nLanguage: ${language}\n\n${message}`,
    attachments: log ? [{ filename: 'log.txt', content: log }] : [],
  });
}
