// Notifies riders of something that happened, as far as their settings allow.

import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import {
  DEFAULT_ALERTS,
  type Alerts,
  type Language,
  type Notice,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { translator } from '../../i18n';
import { wordNotice } from './wording';

/** A gateway that takes longer finishes after the request has been answered. */
const PATIENCE_MS = 50;

/** Null where there is no switch. */
const SWITCHES: Record<Notice['kind'], keyof Alerts | null> = {
  rideReminder: 'rideReminders',
  rideChanged: 'rideChanges',
  rideCancelled: 'rideChanges',
  rideInvitation: 'invitations',
  crewStarting: 'crewStarting',
  followRequest: 'followRequests',
  message: 'messages',
  sos: null,
  sosCleared: null,
};

interface Recipient {
  id: string;
  language: Language;
}

async function willingRecipients(
  { db }: Context,
  userIds: string[],
  notice: Notice
): Promise<Recipient[]> {
  let riders = db
    .selectFrom('users')
    .innerJoin('settings', 'settings.userId', 'users.id')
    .select(['users.id', 'users.language', 'settings.alerts'])
    .where(eb => eb('users.id', '=', eb.fn.any(eb.val(userIds))));

  if (notice.kind === 'message') {
    const muting = db
      .selectFrom('channelMarks')
      .select('userId')
      .where('channelId', '=', notice.message.channelId)
      .where('muted', '=', true);
    riders = riders.where('users.id', 'not in', muting);
  }

  const alert = SWITCHES[notice.kind];
  return (await riders.execute()).filter(
    ({ alerts }) => !alert || (alerts[alert] ?? DEFAULT_ALERTS[alert])
  );
}

function sendToEach(
  { push }: Context,
  recipients: Recipient[],
  notice: Notice
): Promise<void>[] {
  const languages = new Set(recipients.map(({ language }) => language));
  const riderId = 'riderId' in notice ? notice.riderId : undefined;
  return [...languages].flatMap(language => {
    const wording = wordNotice(notice, translator(language));
    const payload = {
      id: randomUUID(),
      kind: notice.kind,
      riderId,
      ...wording,
    };
    return recipients
      .filter(recipient => recipient.language === language)
      .map(recipient => push.send(recipient.id, payload));
  });
}

/** Never throws: what it tells of has already happened. */
export async function notify(
  context: Context,
  userIds: string[],
  notice: Notice
): Promise<void> {
  const logFailure = (err: unknown): void =>
    context.log.error({ err, kind: notice.kind }, 'A notification failed');
  try {
    const recipients = await willingRecipients(context, userIds, notice);
    const sent = Promise.all(sendToEach(context, recipients, notice));
    await Promise.race([sent.catch(logFailure), delay(PATIENCE_MS)]);
  } catch (error) {
    logFailure(error);
  }
}
