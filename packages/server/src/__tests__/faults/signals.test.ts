// The release server is ended for real, beside an instance that lives on.

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { messagesIn, openRideChat, say } from '../../../dev/testing/chat';
import { beginUpload, newPhoto, storedFiles } from '../../../dev/testing/media';
import { startRelease } from '../../../dev/testing/release';
import { newRider, through } from '../../../dev/testing/riders';
import {
  lineSamples,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../dev/testing/rides';
import { raiseSos } from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/testServer';

const survivor = await startTestServer();
const { DATABASE_URL, DATA_DIR, SMTP_URL, TOKEN_SECRET } =
  survivor.context.settings;
const SETTINGS = { DATABASE_URL, DATA_DIR, SMTP_URL, TOKEN_SECRET };
const PATIENCE_MS = 30_000;

async function uploadInFlight(server, rider, id) {
  const countFiles = async () => (await storedFiles(survivor)).length;
  const before = await countFiles();
  const sending = beginUpload(server, rider, id);
  await vi.waitUntil(async () => (await countFiles()) > before, PATIENCE_MS);
  return sending;
}

describe('after SIGKILL in mid-ride and mid-upload, and a restart', () => {
  const line = lineSamples();
  const cutUploadId = randomUUID();
  let server, rider, viewer, ride, photo, channel, message;

  beforeAll(async () => {
    server = await startRelease(SETTINGS);
    rider = through(server, await newRider(survivor));
    viewer = await newRider(survivor);
    ride = await rideUnderway(rider, viewer);
    channel = await openRideChat(rider, ride);
    photo = await newPhoto(rider);
    await uploadInFlight(server, rider, cutUploadId);
    message = await say(rider, channel);
    await raiseSos(rider, ride.id);
    await uploadSamples(rider, ride, line.slice(0, 6));

    await server.stop('SIGKILL');
    server = await startRelease(SETTINGS);
    rider = through(server, rider);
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
