// The timed work. Each job finds what is due, so running it again is harmless.

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import type { Context } from '../context';
import { removeExpired } from '../services/signIn/expiry';
import { sweepIncomingFiles, sweepLooseFiles } from '../services/media/removal';
import { mailOverdueReports } from '../services/moderation/reportMail';
import { mailUntakenNotices } from '../services/notifications/noticeMail';
import {
  forgetPastReminders,
  sendRideReminders,
} from '../services/notifications/reminders';
import { dropExpiredNotifications } from '../services/notifications/waiting';
import { renewDueSubscriptions } from '../services/plans/subscriptions';
import { purgeDeletedRides } from '../services/rides/planning/deleteRide';
import { closeSilentRecordings } from '../services/rides/riding/silence';
import { extendAllSeries } from '../services/rides/series/dates';
import { finishOverdueRides } from '../services/rides/state';
import { purgeDeletedRoutes } from '../services/routes/purgeRoutes';

export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

export const JOBS: Job[] = [
  { name: 'noticeMail', everyMs: 30 * SECOND_MS, run: mailUntakenNotices },
  { name: 'reminders', everyMs: MINUTE_MS, run: sendRideReminders },
  { name: 'silence', everyMs: 10 * MINUTE_MS, run: closeSilentRecordings },
  { name: 'reportMail', everyMs: 10 * MINUTE_MS, run: mailOverdueReports },
  { name: 'overdueRides', everyMs: 10 * MINUTE_MS, run: finishOverdueRides },
  { name: 'series', everyMs: 10 * MINUTE_MS, run: extendAllSeries },
  { name: 'subscriptions', everyMs: HOUR_MS, run: renewDueSubscriptions },
  { name: 'signIns', everyMs: HOUR_MS, run: removeExpired },
  { name: 'pastReminders', everyMs: HOUR_MS, run: forgetPastReminders },
  { name: 'notifications', everyMs: HOUR_MS, run: dropExpiredNotifications },
  { name: 'looseFiles', everyMs: HOUR_MS, run: sweepLooseFiles },
  { name: 'incomingFiles', everyMs: HOUR_MS, run: sweepIncomingFiles },
  { name: 'deletedRides', everyMs: DAY_MS, run: purgeDeletedRides },
  { name: 'deletedRoutes', everyMs: DAY_MS, run: purgeDeletedRoutes },
];
