import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startStandInServer } from '../../../dev/standInServer';
import { newRider } from '../../../dev/testing/riders';
import { lineSamples, rideUnderway } from '../../../dev/testing/rides';
import { addZone, shareWith } from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { sendFrame } from '../../services/announce';

const first = await startTestServer();
const { DATABASE_URL, DATA_DIR } = first.context.settings;
const startAnother = () =>
  startStandInServer({ DATABASE_URL, DATA_DIR, PORT: '0' });
const second = await startAnother();
afterAll(() => second.stop());

let viewer, rider, ride, line;
beforeEach(async () => {
  await bothListening();
  viewer = await newRider(first);
  rider = await newRider(first);
  ride = await rideUnderway(viewer, rider);
  line = lineSamples();
});

function bothListening() {
  return vi.waitUntil(
    () => [first, second].every(({ context }) => context.bus.isListening()),
    { timeout: 30_000 }
  );
}

async function reportOn(server, sample) {
  const socket = await connect(server, rider);
  socket.send({ type: 'location', rideId: ride.id, sample });
  await socket.roundTrip();
}

async function watchFromSecond() {
  const watching = await connect(second, viewer);
  await reportOn(first, line[0]);
  await watching.waitForRider(rider, view => view.lat === line[0].lat);
  return watching;
}

test('a viewer on another instance sees a position sent just before they came', async () => {
  await reportOn(first, line[1]);
  const watching = await connect(second, viewer);
  const view = await watching.waitForRider(
    rider,
    ({ status }) => status === 'riding'
  );
  expect(view.lat).toBe(line[1].lat);
});

test('a privacy change on one instance takes the marker away on another', async () => {
  const watching = await watchFromSecond();
  await shareWith(rider, 'none');
  const view = await watching.waitForRider(rider, ({ lat }) => !lat);
  expect(view.status).toBe('notSharing');
});

test('large frames cross instances whole and in order', async () => {
  const watching = await connect(second, viewer);
  const bodies = Array.from(
    { length: 16 },
    (_, index) => `${index}${'🚲'.repeat(index * 300)}`
  );
  await Promise.all(
    bodies.map(body =>
      sendFrame(first.context, [viewer.id], {
        type: 'message',
        message: { body },
      })
    )
  );
  await watching.waitFor(
    'message',
    ({ message }) => message.body === bodies.at(-1)
  );
  expect(watching.frames.flatMap(frame => frame.message?.body ?? [])).toEqual(
    bodies
  );
});

test('a privacy change whose publishing failed is reported, and still arrives', async () => {
  const watching = await watchFromSecond();
  const { query } = pg.Pool.prototype;
  const cut = vi.spyOn(pg.Pool.prototype, 'query').mockImplementation(function (
    text,
    ...rest
  ) {
    return String(text).includes('pg_notify')
      ? Promise.reject(new Error('Connection terminated'))
      : query.call(this, text, ...rest);
  });
  onTestFinished(() => cut.mockRestore());
  await rider.api
    .patch('/me/settings')
    .send({ shareDefault: 'none' })
    .expect(503);
  cut.mockRestore();
  await watching.waitForRider(rider, view => view.status === 'notSharing');
});

test('an instance that is not listening refuses sockets', async () => {
  const deaf = vi
    .spyOn(second.context.bus, 'isListening')
    .mockReturnValue(false);
  onTestFinished(() => deaf.mockRestore());
  await expect(connect(second, viewer)).rejects.toThrow('503');
});

test('a zone added while an instance was not listening still holds there', async () => {
  const before = await watchFromSecond();
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'softpedal-bus'
  `.execute(first.context.db);
  await before.closed;
  await addZone(rider, line[0], 100);

  await bothListening();
  const after = await connect(second, viewer);
  await reportOn(first, line[1]);
  await after.waitForRider(rider);
  await reportOn(first, line[12]);
  await after.waitForRider(rider, view => view.t === line[12].t);
  expect(after.viewsOf(rider).flatMap(view => view.lat ?? [])).toEqual([
    line[12].lat,
  ]);
});

test('an instance that is stopped first stores the samples that it holds', async () => {
  const leaving = await startAnother();
  await reportOn(leaving, line[0]);
  await leaving.stop();
  const { body } = await rider.api.get(`/rides/${ride.id}/tracks/${rider.id}`);
  expect(body.samples).toEqual([line[0]]);
});
