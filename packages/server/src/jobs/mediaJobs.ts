// Clears away the files of uploads and deletions that were cut short.

import { sweepIncomingFiles, sweepLooseFiles } from '../services/media/removal';
import type { Job } from './startJobs';

export const mediaJobs: Job[] = [
  { name: 'sweepLooseFiles', schedule: '23 * * * *', run: sweepLooseFiles },
  {
    name: 'sweepIncomingFiles',
    schedule: '24 * * * *',
    run: sweepIncomingFiles,
  },
];
