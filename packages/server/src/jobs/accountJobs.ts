import type { Job } from './startJobs';

export const accountJobs: Job[] = [];
