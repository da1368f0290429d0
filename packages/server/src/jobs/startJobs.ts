// Runs timed work. Each turn of a job goes to the instance that claims it first.

import { MINUTE_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../context';
import { JOBS, type Job } from './schedule';

/** Turns are numbered by the database's clock, which all instances share. */
async function claimTurn({ db }: Context, job: Job): Promise<boolean> {
  const { rows } = await sql`
    insert into job_turns (name, turn)
    values (${job.name}, floor(extract(epoch from now()) * 1000 / ${job.everyMs}))
    on conflict (name) do update set turn = excluded.turn
    where job_turns.turn <> excluded.turn
    returning turn
  `.execute(db);
  return rows.length > 0;
}

export async function runDueJobs(context: Context, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    try {
      if (await claimTurn(context, job)) await job.run(context);
    } catch (err) {
      context.log.error({ err, job: job.name }, 'A job failed');
    }
  }
}

export function startJobs(context: Context): { stop(): Promise<void> } {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(() => runDueJobs(context, JOBS));
  }, MINUTE_MS);

  return {
    stop() {
      clearInterval(timer);
      return running;
    },
  };
}
