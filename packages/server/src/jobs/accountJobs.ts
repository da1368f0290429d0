// Renews or lapses subscriptions, and clears away what nobody needs any more.

import { removeExpired } from '../services/accounts/expiry';
import { purgeOwnerlessRoutes } from '../services/accounts/leaveRides';
import { renewDueSubscriptions } from '../services/plans/subscriptions';
import type { Job } from './startJobs';

export const accountJobs: Job[] = [
  { name: 'removeExpired', schedule: '41 * * * *', run: removeExpired },
  {
    name: 'renewDueSubscriptions',
    schedule: '7 * * * *',
    run: renewDueSubscriptions,
  },
  {
    name: 'purgeOwnerlessRoutes',
    schedule: '43 4 * * *',
    run: purgeOwnerlessRoutes,
  },
];
