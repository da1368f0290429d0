import type { Job } from './startJobs';

export const rideJobs: Job[] = [];
