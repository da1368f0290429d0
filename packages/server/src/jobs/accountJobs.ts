// Renews or lapses subscriptions, and clears away expired sign-in state.

import { removeExpired } from '../services/accounts/expiry';
import { renewDueSubscriptions } from '../services/plans/subscriptions';
import type { Job } from './startJobs';

export const accountJobs: Job[] = [
  { name: 'removeExpired', schedule: '41 * * * *', run: removeExpired },
  {
    name: 'renewDueSubscriptions',
    schedule: '7 * * * *',
    run: renewDueSubscriptions,
  },
];
