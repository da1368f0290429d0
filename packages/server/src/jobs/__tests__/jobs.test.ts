import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@softpedal/shared';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../dev/testing/testServer';
import { JOBS } from '../schedule';
import { runDueJobs } from '../startJobs';

const { context } = await startTestServer();

const CENTURY_MS = 36_500 * DAY_MS;
const newJob = (everyMs = CENTURY_MS) => ({
  name: randomUUID(),
  everyMs,
  run: vi.fn(),
});

test('instances that look at once run a job once', async () => {
  const job = newJob();
  await Promise.all([1, 2, 3].map(() => runDueJobs(context, [job])));
  expect(job.run).toHaveBeenCalledOnce();
});

test('a job runs again at its next turn', async () => {
  const job = newJob(1);
  await runDueJobs(context, [job]);
  await vi.waitFor(async () => {
    await runDueJobs(context, [job]);
    expect(job.run).toHaveBeenCalledTimes(2);
  }, 30_000);
});

test('a job that fails is logged, and the next one runs', async () => {
  const log = { error: vi.fn() };
  const [failing, next] = [newJob(), newJob()];
  failing.run.mockRejectedValue(new Error('Connection terminated'));
  await runDueJobs({ ...context, log }, [failing, next]);
  expect(log.error).toHaveBeenCalledOnce();
  expect(next.run).toHaveBeenCalledOnce();
});

test('every scheduled job runs on a new database', async () => {
  const log = { error: vi.fn() };
  await runDueJobs({ ...context, log }, JOBS);
  expect(log.error).not.toHaveBeenCalled();
});
