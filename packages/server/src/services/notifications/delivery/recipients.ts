// Who of a notice's riders wants to hear it.

import {
  DEFAULT_ALERTS,
  type Alerts,
  type Language,
  type Notice,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { BaseContext } from '../../../context';
import { blockedEitherWay } from '../../safety/blocks';

/** Null where there is no switch. */
const SWITCHES: Record<Notice['kind'], keyof Alerts | null> = {
  rideReminder: 'rideReminders',
  rideChanged: 'rideChanges',
  rideCancelled: 'rideChanges',
  rideInvitation: 'invitations',
  crewStarting: 'crewStarting',
  newGroupRide: 'invitations',
  placeGiven: null,
  placeRequested: null,
  removedFromRide: null,
  runningLate: null,
  rideHandedOver: null,
  leaderLeft: null,
  roleGiven: null,
  seriesWaiting: null,
  strangerJoined: null,
  groupHandedOver: null,
  followRequest: 'followRequests',
  message: 'messages',
  sos: null,
  sosCleared: null,
  sosOffRide: null,
};

interface Readers {
  language: Language;
  /** They are blocked either way with whoever gave the ride its title. */
  hidesTitle: boolean;
  userIds: string[];
}

function rideIdOf(notice: Notice): RawBuilder<string | null> {
  return notice.kind === 'message'
    ? sql`(select ride_id from channels where id = ${notice.message.channelId})`
    : sql.val('rideId' in notice ? notice.rideId : null);
}

/** Leaves out those who switched it off, muted its channel or block its rider. */
export function recipientsByLanguage(
  { db }: BaseContext,
  userIds: string[],
  notice: Notice
): Promise<Readers[]> {
  const titledBy = sql`(select titled_by from rides where id = ${rideIdOf(notice)})`;
  let riders = db
    .selectFrom('users')
    .innerJoin('settings', 'settings.userId', 'users.id')
    .select(['language', sql<string[]>`array_agg(users.id)`.as('userIds')])
    .select(blockedEitherWay(titledBy, sql.ref('users.id')).as('hidesTitle'))
    .where(eb => eb('users.id', '=', eb.fn.any(eb.val(userIds))))
    .groupBy(['language', 'hidesTitle']);

  const alert = SWITCHES[notice.kind];
  if (alert) {
    riders = riders.where(
      sql<boolean>`coalesce((alerts ->> ${alert}::text)::boolean, ${DEFAULT_ALERTS[alert]})`
    );
  }
  if (notice.riderId) {
    const isBlocked = blockedEitherWay(notice.riderId, sql.ref('users.id'));
    riders = riders.where(isBlocked, '=', false);
  }
  if (notice.kind === 'message') {
    const muting = db
      .selectFrom('channelMarks')
      .select('userId')
      .where('channelId', '=', notice.message.channelId)
      .where('muted', '=', true);
    riders = riders.where('users.id', 'not in', muting);
  }
  return riders.execute();
}
