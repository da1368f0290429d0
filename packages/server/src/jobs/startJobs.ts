// Runs timed work. graphile-worker gives each run to exactly one instance.

import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { accountJobs } from './accountJobs';
import { mediaJobs } from './mediaJobs';
import { notificationJobs } from './notificationJobs';
import { rideJobs } from './rideJobs';

export interface Job {
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  run(context: Context): Promise<void>;
}

const JOBS = [...accountJobs, ...mediaJobs, ...notificationJobs, ...rideJobs];

export async function startJobs(
  context: Context,
  pool: pg.Pool
): Promise<Runner> {
  const runner = await run({
    pgPool: pool,
    noHandleSignals: true,
    // Its own messages quote errors in full, which our log must not.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      JOBS.map(job => [job.name, () => job.run(context)])
    ),
    parsedCronItems: parseCronItems(
      JOBS.map(job => ({
        task: job.name,
        match: job.schedule,
        options: { maxAttempts: 1, backfillPeriod: 0 },
      }))
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    context.log.error({ err: error, job: job.task_identifier }, 'A job failed');
  });
  return runner;
}
