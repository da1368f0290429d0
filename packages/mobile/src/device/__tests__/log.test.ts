import { HOUR_MS } from '@softpedal/shared';
import { createMemoryFiles } from '../../../dev/testing/memoryFiles';
import { createLog } from '../log';
import { logUncaughtErrors } from '../phone/uncaught';

const REFUSAL = { code: 'server_error', status: 500 };

function startLog(files = createMemoryFiles(new Map())) {
  const time = { now: Date.parse('2027-01-07T09:00:00Z') };
  return { files, time, log: createLog(files, { now: () => time.now }) };
}

test('a failure is noted with its time, task and code', async () => {
  const { log } = startLog();
  log.error('send photo', REFUSAL);
  expect(await log.read()).toBe(
    '2027-01-07T09:00:00.000Z send photo: server_error (500)\n'
  );
});

test('an error is noted with the place where it was thrown', async () => {
  const { log } = startLog();
  await Promise.reject(new TypeError('Oops')).catch(log.errorIn('draw'));
  expect(await log.read()).toMatch(/draw: TypeError at .*log\.test\.ts/);
});

test("an error's message stays out, since it can quote a place or a text", async () => {
  const { log } = startLog();
  log.error('open link', new Error('Cannot open sms:?body=Help\nat 50.71234'));
  expect(await log.read()).not.toMatch(/Help|50\.71234/);
});

test('a failure that repeats is noted again only much later', async () => {
  const { log, time } = startLog();
  for (let tries = 0; tries < 5; tries++) log.error('send', REFUSAL);
  time.now += HOUR_MS;
  log.error('send', REFUSAL);
  expect((await log.read()).match(/send/g)).toHaveLength(2);
});

test('the oldest lines make way for the newest', async () => {
  const { log } = startLog();
  for (let task = 0; task < 1000; task++) log.error(`task ${task}`, REFUSAL);
  const text = await log.read();
  expect(text.length).toBeLessThanOrEqual(16_000);
  expect(text).toMatch(/^2027.*task 999: server_error \(500\)\n$/s);
});

test('the log outlives the app', async () => {
  const { files, log } = startLog();
  log.error('send', REFUSAL);
  await log.read();
  expect(await startLog(files).log.read()).toContain('send');
});

test('a full disk does not lose the failure that it caused', async () => {
  const { files, log } = startLog();
  files.write = () => Promise.reject(new Error('No space left'));
  log.error('write samples', REFUSAL);
  expect(await log.read()).toContain('write samples');
});

test('an uncaught error is on the disk before it ends the app', async () => {
  const { files, log } = startLog();
  const onDiskAtCrash = new Promise(resolve =>
    ErrorUtils.setGlobalHandler(() => resolve(files.read('log.txt')))
  );
  logUncaughtErrors(log);
  ErrorUtils.reportFatalError(new TypeError('Oops'));
  expect(await onDiskAtCrash).toContain('uncaught error: TypeError');
});
