import type { Job } from './startJobs';

export const notificationJobs: Job[] = [];
