import type { Job } from './startJobs';

export const mediaJobs: Job[] = [];
