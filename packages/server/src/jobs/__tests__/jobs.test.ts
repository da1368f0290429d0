import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@softpedal/shared';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { sendRideReminders } from '../../services/notifications/reminders';
import { JOBS } from '../schedule';
import { JOB_CHECK_MS, startJobs } from '../startJobs';

const { context } = await startTestServer();

let nowMs, log;
beforeEach(() => {
  nowMs = Date.parse('2027-01-09T08:00:05Z');
  log = { error: vi.fn(), warn: vi.fn() };
});

const newJob = (everyMs = DAY_MS) => ({
  name: randomUUID(),
  everyMs,
  run: vi.fn(),
});

function newInstance(...jobs) {
  const clock = { now: () => new Date(nowMs) };
  const instance = startJobs({ ...context, clock, log }, jobs);
  onTestFinished(instance.stop);
  return instance;
}

async function checkFor(ms, ...instances) {
  for (let passedMs = 0; passedMs < ms; passedMs += JOB_CHECK_MS) {
    for (const instance of instances) await instance.check();
    nowMs += JOB_CHECK_MS;
  }
}

/** The instance's first run of the job goes on until the test ends. */
async function hangIn(instance, job) {
  let end;
  job.run.mockReturnValueOnce(new Promise(resolve => (end = resolve)));
  const checking = instance.check();
  onTestFinished(() => Promise.all([end(), checking]));
  await vi.waitUntil(() => job.run.mock.calls.length, 30_000);
}

test('instances that look at once run a job once', async () => {
  const job = newJob();
  await Promise.all([1, 2, 3].map(() => newInstance(job).check()));
  expect(job.run).toHaveBeenCalledOnce();
});

test('an hourly job runs three times in three hours', async () => {
  const job = newJob(HOUR_MS);
  await checkFor(3 * HOUR_MS, newInstance(job));
  expect(job.run).toHaveBeenCalledTimes(3);
});

test('reminders are looked for every minute', async () => {
  const job = newJob(JOBS.find(({ run }) => run === sendRideReminders).everyMs);
  await checkFor(10 * MINUTE_MS, newInstance(job));
  expect(job.run).toHaveBeenCalledTimes(10);
});

test('a job that fails is logged by its name', async () => {
  const job = newJob();
  job.run.mockRejectedValue(new Error('Connection terminated'));
  await newInstance(job).check();
  expect(log.error.mock.calls).toMatchObject([
    [{ job: job.name }, 'A job failed'],
  ]);
});

test('a daily job that fails runs again within minutes, until it works', async () => {
  const job = newJob();
  job.run
    .mockRejectedValueOnce(new Error('Down'))
    .mockRejectedValueOnce(new Error('Still down'));
  await checkFor(5 * MINUTE_MS, newInstance(job));
  expect(job.run).toHaveBeenCalledTimes(3);
});

test('a slow job delays no other', async () => {
  const [slow, quick] = [newJob(), newJob()];
  await hangIn(newInstance(slow, quick), slow);
  await vi.waitFor(() => expect(quick.run).toHaveBeenCalledOnce(), 30_000);
});

test('a slow job is not started again while it runs', async () => {
  const job = newJob(MINUTE_MS);
  const [first, second] = [newInstance(job), newInstance(job)];
  await hangIn(first, job);
  await checkFor(10 * MINUTE_MS, first, second);
  expect(job.run).toHaveBeenCalledOnce();
});

test('a job whose instance died in it is run by another', async () => {
  const job = newJob();
  await hangIn(newInstance(job), job);
  await checkFor(2 * MINUTE_MS, newInstance(job));
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a job runs on after the clock is put back a year', async () => {
  const job = newJob();
  const instance = newInstance(job);
  await instance.check();
  nowMs -= 365 * DAY_MS;
  await instance.check();
  expect(job.run).toHaveBeenCalledTimes(2);
});

test.each(JOBS)('$name runs on a new database', async job => {
  await expect(job.run(context)).resolves.toBeUndefined();
});
