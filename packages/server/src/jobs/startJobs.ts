// Runs timed work. A job that is due goes to the instance that claims it first.
// Jobs run side by side, and one that fails or is cut off runs again soon.

import { SECOND_MS } from '@softpedal/shared';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { backoffMs } from '../helpers/backoff';
import { fromNow } from '../helpers/clock';
import type { Job } from './schedule';

export const JOB_CHECK_MS = 30 * SECOND_MS;
/** Renewed at each check, so it runs out only when its instance has died. */
const CLAIM_MS = 3 * JOB_CHECK_MS;

export interface Jobs {
  /** Starts what is due, and resolves when that has ended. */
  check(): Promise<void>;
  stop(): Promise<void>;
}

async function updateJob(
  { db }: Context,
  { name }: Job,
  changes: Updateable<Tables['jobs']>
): Promise<void> {
  await db.updateTable('jobs').set(changes).where('name', '=', name).execute();
}

/** A date further off than any that we set comes from a clock that was wrong. */
async function claim(
  { db, clock }: Context,
  job: Job
): Promise<{ failures: number } | undefined> {
  const { rows } = await sql<{ failures: number }>`
    insert into jobs (name, due_at)
    values (${job.name}, ${fromNow(clock, CLAIM_MS)})
    on conflict (name) do update set due_at = excluded.due_at
    where jobs.due_at <= ${clock.now()}
      or jobs.due_at > ${fromNow(clock, job.everyMs + CLAIM_MS)}
    returning failures
  `.execute(db);
  return rows[0];
}

/** On the full minute or hour, so that a late run does not shift the next. */
function nextTurn({ clock }: Context, { everyMs }: Job): Date {
  return new Date((Math.floor(clock.now().getTime() / everyMs) + 1) * everyMs);
}

async function runIfDue(context: Context, job: Job): Promise<void> {
  const { clock, log } = context;
  const claimed = await claim(context, job);
  if (!claimed) return;
  try {
    await job.run(context);
    await updateJob(context, job, {
      dueAt: nextTurn(context, job),
      failures: 0,
      succeededAt: clock.now(),
    });
  } catch (err) {
    const failures = claimed.failures + 1;
    log.error({ err, job: job.name, failures }, 'A job failed');
    const dueAt = fromNow(clock, backoffMs(failures, job.everyMs));
    await updateJob(context, job, { dueAt, failures });
  }
}

export function startJobs(context: Context, jobs: Job[]): Jobs {
  const running = new Map<Job, Promise<void>>();

  function startOrRenew(job: Job): Promise<void> {
    if (running.has(job)) {
      const dueAt = fromNow(context.clock, CLAIM_MS);
      return updateJob(context, job, { dueAt });
    }
    const run = runIfDue(context, job).finally(() => running.delete(job));
    running.set(job, run);
    return run;
  }

  async function check(): Promise<void> {
    await Promise.all(
      jobs.map(job =>
        startOrRenew(job).catch((err: unknown) =>
          context.log.warn({ err, job: job.name }, 'A job could not be claimed')
        )
      )
    );
  }

  const timer = setInterval(check, JOB_CHECK_MS);
  return {
    check,
    async stop() {
      clearInterval(timer);
      await Promise.allSettled(running.values());
    },
  };
}
