// Sends ride reminders, and clears away what has gone stale.

import {
  forgetPastReminders,
  sendRideReminders,
} from '../services/notifications/reminders';
import { dropExpiredNotifications } from '../services/notifications/waiting';
import type { Job } from './startJobs';

export const notificationJobs: Job[] = [
  { name: 'sendRideReminders', schedule: '* * * * *', run: sendRideReminders },
  {
    name: 'forgetPastReminders',
    schedule: '17 * * * *',
    run: forgetPastReminders,
  },
  {
    name: 'dropExpiredNotifications',
    schedule: '17 * * * *',
    run: dropExpiredNotifications,
  },
];
