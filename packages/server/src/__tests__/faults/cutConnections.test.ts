import pg from 'pg';
import { beforeAll, expect, test, vi } from 'vitest';
import { newRider } from '../../../dev/testing/riders';
import {
  lineSamples,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../dev/testing/rides';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const server = await startTestServer();
const { bus, settings } = server.context;
const PATIENCE_MS = 30_000;
const line = lineSamples();
let rider, viewer, ride, cutPause;

const SERVER_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and usename = current_user
    and pid <> pg_backend_pid()`;

/** Holds the call up inside its transaction, then cuts every connection. */
async function cutDuring(call) {
  const busLost = new Promise(resolve =>
    bus.subscribe(event => event.kind === 'busLost' && resolve())
  );
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query('begin; select from attendees for update');
  const answer = call().then(response => response);
  await vi.waitUntil(async () => {
    await client.query('select pg_stat_clear_snapshot()');
    const heldUp = await client.query(
      `select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`
    );
    return heldUp.rowCount;
  }, PATIENCE_MS);
  await client.query(
    `select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`
  );
  await Promise.all([answer, busLost]);
  await client.end();
  return answer;
}

beforeAll(async () => {
  rider = await newRider(server);
  viewer = await newRider(server);
  ride = await rideUnderway(rider, viewer);
  await uploadSamples(rider, ride, line);
  cutPause = await cutDuring(() => rider.api.post(`/rides/${ride.id}/pause`));
  await vi.waitUntil(bus.isListening, PATIENCE_MS);
});

test('a call whose connection is cut is told to try again', () => {
  expect(cutPause.status).toBe(503);
  expect(cutPause.body.error.code).toBe('unavailable');
});

test('the call works when it is repeated', async () => {
  const { attendees } = await press(rider, ride, 'pause');
  expect(attendees.find(({ userId }) => userId === rider.id).phase).toBe(
    'paused'
  );
});

test('what was acknowledged before the cut is there', async () => {
  const { body } = await rider.api.get(`/rides/${ride.id}/tracks/${rider.id}`);
  expect(body.samples).toEqual(line);
});

test('live positions flow again unaided', async () => {
  const watching = await connect(server, rider);
  const sending = await connect(server, viewer);
  sending.send({ type: 'location', rideId: ride.id, sample: line[0] });
  const view = await watching.waitForRider(viewer, ({ lat }) => lat);
  expect(view.lat).toBe(line[0].lat);
});
