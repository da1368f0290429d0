// The release server is ended for real, beside an instance that lives on.

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { messagesIn, openRideChat, say } from '../../../dev/testing/chat';
import { beginUpload, newPhoto, storedFiles } from '../../../dev/testing/media';
import { untilQueueIsEmpty, waitingFor } from '../../../dev/testing/notices';
import { startRelease } from '../../../dev/testing/servers/release';
import { newRider, through } from '../../../dev/testing/riders';
import {
  joinRide,
  lineSamples,
  newRide,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../dev/testing/rides';
import { raiseSos } from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const survivor = await startTestServer();
const { DATABASE_URL, DATA_DIR, SMTP_URL, TOKEN_SECRET } =
  survivor.context.settings;
const SETTINGS = { DATABASE_URL, DATA_DIR, SMTP_URL, TOKEN_SECRET };
const PATIENCE_MS = 30_000;
// So that it is the release server that holds each notice when it is killed.
await survivor.context.noticeQueue.close();

async function uploadInFlight(server, rider, id) {
  const countFiles = async () => (await storedFiles(survivor)).length;
  const before = await countFiles();
  const sending = beginUpload(server, rider, id);
  await vi.waitUntil(async () => (await countFiles()) > before, PATIENCE_MS);
  return sending;
}

/** Until the returned function is called, no delivery of a notice can finish. */
async function holdUpNotices() {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query('begin; lock waiting_notifications in share mode');
  return async () => {
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where pg_backend_pid() = any(pg_blocking_pids(pid))`
    );
    await client.end();
  };
}

describe('after SIGKILL in mid-ride and mid-upload, and a restart', () => {
  const line = lineSamples();
  const [cutUploadId, messageId] = [randomUUID(), randomUUID()];
  let server, rider, viewer, ride, photo, channel, message, moved, cancelled;

  async function causeNotices() {
    message = await say(rider, channel, { id: messageId, body: 'Hi' });
    await raiseSos(rider, ride.id);
    await rider.api
      .patch(`/rides/${moved.id}`)
      .send({ meetLat: 51, meetLng: 8 })
      .expect(200);
    await press(rider, cancelled, 'cancel');
  }

  beforeAll(async () => {
    server = await startRelease(SETTINGS);
    rider = through(server, await newRider(survivor));
    viewer = await newRider(survivor);
    ride = await rideUnderway(rider, viewer);
    channel = await openRideChat(rider, ride);
    photo = await newPhoto(rider);
    await uploadInFlight(server, rider, cutUploadId);
    await uploadSamples(rider, ride, line.slice(0, 6));
    [moved, cancelled] = [await newRide(rider), await newRide(rider)];
    for (const planned of [moved, cancelled]) await joinRide(viewer, planned);
    const letNoticesGo = await holdUpNotices();
    await causeNotices();

    await server.stop('SIGKILL');
    await letNoticesGo();
    server = await startRelease(SETTINGS);
    rider = through(server, rider);
    await causeNotices();
  });
  afterAll(() => server.stop('SIGTERM'));

  test('the acknowledged message is there', async () => {
    expect(await messagesIn(rider, channel)).toEqual([message]);
  });

  test('the acknowledged photo is there', async () => {
    const { body } = await rider.api.get(`/media/${photo.id}`).expect(200);
    expect(body).toHaveLength(photo.sizeBytes);
  });

  test('the SOS still stands', async () => {
    const { body } = await rider.api.get(`/rides/${ride.id}/sos`);
    expect(body.active).toBe(true);
  });

  test('the upload that was cut counts only once it is repeated', async () => {
    await rider.api.get(`/media/${cutUploadId}`).expect(404);
    expect(await beginUpload(server, rider, cutUploadId).finish()).toBe(201);
  });

  test('the rider sees the group again', async () => {
    const watching = await connect(server, rider);
    const sending = await connect(survivor, viewer);
    sending.send({ type: 'location', rideId: ride.id, sample: line[6] });
    const view = await watching.waitForRider(viewer, ({ lat }) => lat);
    expect(view.lat).toBe(line[6].lat);
  });

  test('the track carries on from the acknowledged samples', async () => {
    await uploadSamples(rider, ride, line.slice(6));
    await press(rider, ride, 'finish');
    const track = await rider.api.get(`/rides/${ride.id}/tracks/${rider.id}`);
    expect(track.body).toMatchObject({ samples: line, distanceM: 400 });
  });

  test.each(['message', 'sos', 'rideChanged', 'rideCancelled'])(
    'the %s that was committed but not delivered is told once',
    async kind => {
      await untilQueueIsEmpty(survivor);
      const waiting = await waitingFor(survivor, viewer);
      expect(waiting.filter(notice => notice.kind === kind)).toHaveLength(1);
    }
  );
});

describe('on SIGTERM', () => {
  let server;
  beforeAll(async () => {
    server = await startRelease(SETTINGS);
  });
  afterAll(() => server.stop('SIGKILL'));

  test('a request in flight is answered before a clean exit', async () => {
    const rider = await newRider(survivor);
    const sending = await uploadInFlight(server, rider, randomUUID());
    const phone = await connect(server, rider);
    const exitCode = server.stop('SIGTERM');
    await phone.closed;

    expect(await sending.finish()).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
