// Inputs that could stall the server or fill its memory are refused or thinned.

import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { LIMITS, SAMPLE_INTERVAL_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  alternatingLine,
  interlacedPng,
  longestTrack,
  nestedGpx,
  samplesEvery,
  SPOT,
  wavOfEmptyChunks,
  zigzagSamples,
} from '../../../dev/testing/inputs/heavyInputs';
import { picture, upload } from '../../../dev/testing/media';
import { aacBytes } from '../../../dev/testing/inputs/mpeg4';
import { newRider } from '../../../dev/testing/riders';
import { inBatches, press, rideUnderway } from '../../../dev/testing/rides';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { loadSamples } from '../../services/tracks/samples';
import { startWorkerProcess } from '../../workers/workerProcess';

const server = await startTestServer({ startWorker: startWorkerProcess });

let rider;
beforeEach(async () => {
  rider = await newRider(server);
});

async function rideWith(track) {
  const ride = await rideUnderway(rider);
  for (const samples of inBatches(track)) {
    await rider.api
      .post(`/rides/${ride.id}/samples`)
      .set('Prefer', 'return=minimal')
      .send({ samples })
      .expect(204);
  }
  return ride;
}

const storedSamples = ride =>
  loadSamples(server.context, { rideId: ride.id, userId: rider.id });
const importFile = file =>
  rider.api.post('/routes/import').type('application/gpx+xml').send(file);

test.each([
  [LIMITS.linePoints, 200],
  [LIMITS.linePoints + 1, 400],
  [490_000, 400],
])('the stops along %i points get %i', async (count, status) => {
  const polyline = alternatingLine(count);
  await rider.api.post('/pois/along').send({ polyline }).expect(status);
});

test.each([
  ['WAV', wavOfEmptyChunks()],
  ['MPEG-4', Buffer.concat([aacBytes(1), Buffer.alloc(1e6, '\0\0\0\bwide')])],
])('a voice note in %s of endless empty parts is refused', async (_, bytes) => {
  const { body } = await upload(rider, bytes, { kind: 'voice' });
  expect(body.error.code).toBe('unsupported_media');
});

test('a small interlaced photo is taken', async () => {
  await upload(rider, interlacedPng(64)).expect(201);
});

test('an interlaced photo that would fill the memory is refused', async () => {
  const { body } = await upload(rider, interlacedPng(5008));
  expect(body.error.message).toContain('interlaced');
});

test('a photo whose rows would fill the memory is refused', async () => {
  const { body } = await upload(
    rider,
    await picture(40_000, 2).png().toBuffer()
  );
  expect(body.error.message).toContain('32768 pixels wide');
});

test('a file of 8 million nested tags is refused', async () => {
  const { body } = await importFile(nestedGpx(8_000_000));
  expect(body.error.message).toContain('more than 64 deep');
});

test('a gzipped file is measured unpacked', async () => {
  const packed = gzipSync(Buffer.alloc(LIMITS.fileBytes + 1));
  await importFile(packed).set('Content-Encoding', 'gzip').expect(413);
});

test('20,000 samples 1 ms apart are stored as 20', async () => {
  const ride = await rideWith(samplesEvery(1, 20_000));
  expect(await storedSamples(ride)).toHaveLength(20);
});

test('twelve hours of zigzag can be finished', async () => {
  const ride = await rideWith(zigzagSamples());
  expect((await press(rider, ride, 'finish')).state).toBe('finished');
});

test('a zone sent ten times at once hides 34,000 fresh samples', async () => {
  const ride = await rideWith(samplesEvery(SAMPLE_INTERVAL_MS, 34_000));
  const zone = { id: randomUUID(), name: 'Home', radiusM: 200, ...SPOT };
  await Promise.all(
    Array.from({ length: 10 }, () =>
      rider.api.post('/zones').send(zone).expect(201)
    )
  );
  const hidden = (await storedSamples(ride)).filter(sample => sample.hidden);
  expect(hidden).toHaveLength(34_000);
});

test("the longest track is read whole within a worker's memory", async () => {
  const track = longestTrack();
  const ride = await rideWith(track);
  const { body } = await rider.api.get(`/rides/${ride.id}/tracks/${rider.id}`);
  expect(body.samples).toHaveLength(track.length);
}, 180_000);
