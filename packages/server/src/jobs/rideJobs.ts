// Timed work for rides.

import { purgeDeletedRides } from '../services/rides/ending';
import { closeSilentRecordings } from '../services/rides/silence';
import type { Job } from './startJobs';

export const rideJobs: Job[] = [
  {
    name: 'closeSilentRecordings',
    schedule: '*/10 * * * *',
    run: closeSilentRecordings,
  },
  { name: 'purgeDeletedRides', schedule: '20 3 * * *', run: purgeDeletedRides },
];
