import { randomUUID } from 'node:crypto';
import { LIMITS } from '@softpedal/shared';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { beginUpload } from '../../../dev/testing/media';
import { newRider } from '../../../dev/testing/riders';
import { press, rideUnderway } from '../../../dev/testing/rides';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { createLog } from '../../helpers/log';
import { openWorkers } from '../workers';
import { startWorkerProcess } from '../workerProcess';

const server = await startTestServer({ startWorker: startWorkerProcess });
const ANA = randomUUID();

/** Workers that list each process they start. */
function watchedWorkers() {
  const pids = [];
  const log = createLog('info', {
    write: line => pids.push(...[JSON.parse(line).childPid].filter(Boolean)),
  });
  const workers = openWorkers({ ...server.context, log }, server.context.maps);
  onTestFinished(workers.close);
  const runFor = riderId => workers.run('findExposedTracks', riderId, riderId);
  return { workers, pids, runFor };
}

test('no worker starts before it is needed', () => {
  expect(watchedWorkers().pids).toEqual([]);
});

test('one rider has one worker, however much they ask for', async () => {
  const { pids, runFor } = watchedWorkers();
  await Promise.all([ANA, ANA, ANA].map(runFor));
  expect(pids).toHaveLength(1);
});

test("a worker that is stuck holds up nobody else's task", async () => {
  const { pids, runFor } = watchedWorkers();
  await runFor(ANA);
  process.kill(pids[0], 'SIGSTOP');
  const stuck = runFor(ANA);
  expect(await runFor(randomUUID())).toEqual([]);
  process.kill(pids[0], 'SIGCONT');
  await stuck;
});

test('a crash refuses the task in progress, and the next one is done', async () => {
  const { pids, runFor } = watchedWorkers();
  const crashing = runFor(ANA);
  await expect.poll(() => pids).toHaveLength(1);
  process.kill(pids[0], 'SIGKILL');
  await expect(crashing).rejects.toMatchObject({ code: 'unavailable' });
  expect(await runFor(ANA)).toEqual([]);
});

test('a fault in a task keeps its code', async () => {
  await expect(
    server.context.workers.run('readRouteFile', { file: '/no/such/file' }, ANA)
  ).rejects.toMatchObject({ code: 'ENOENT' });
});

/** Begins more uploads than one rider may have waiting, and ends none. */
async function floodWithUploads(rider) {
  const uploads = Array.from({ length: 33 }, () =>
    beginUpload(server, rider, randomUUID())
  );
  onTestFinished(() => uploads.forEach(upload => upload.cut()));
  return Promise.race(uploads.map(upload => upload.status));
}

test('a flood is refused before its bodies have been sent', async () => {
  expect(await floodWithUploads(await newRider(server))).toBe(429);
});

test('a large body is not parsed out of turn, on any route', async () => {
  const rider = await newRider(server);
  await floodWithUploads(rider);
  const broken = '{'.repeat(LIMITS.jsonBytes);
  await rider.api.patch('/me').type('json').send(broken).expect(429);
});

test('an idle connection is kept for longer than a proxy keeps it', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(headers.get('Keep-Alive')).toBe('timeout=130');
});

test("an SOS does not wait behind its own rider's heavy work", async () => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  await floodWithUploads(rider);
  await rider.api.post(`/rides/${ride.id}/sos`).send({}).expect(200);
});

/** Holds these many of the requests' connections, until the test ends. */
async function holdConnections(count, statement = sql`select`) {
  for (let held = 0; held < count; held++) {
    const transaction = await server.context.db.startTransaction().execute();
    onTestFinished(() => transaction.rollback().execute());
    await statement.execute(transaction);
  }
}

test('an SOS gets through while every connection for requests is taken', async () => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  await holdConnections(10);
  await rider.api.post(`/rides/${ride.id}/sos`).send({}).expect(200);
});

test("one rider's burst of slow requests leaves connections for others", async () => {
  const [ana, ben] = [await newRider(server), await newRider(server)];
  await holdConnections(1, sql`lock table sensors`);
  for (let count = 0; count < 20; count++)
    ana.api.get('/sensors').end(() => null);
  const blocked = sql`select from pg_locks where relation = 'sensors'::regclass and not granted`;
  await expect
    .poll(async () => (await blocked.execute(server.context.urgentDb)).rows, {
      timeout: 15_000,
    })
    .not.toEqual([]);
  await ben.api.get('/zones').expect(200);
});

test("a Finish does not wait behind another rider's flood", async () => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  await floodWithUploads(await newRider(server));
  expect((await press(rider, ride, 'finish')).state).toBe('finished');
});
