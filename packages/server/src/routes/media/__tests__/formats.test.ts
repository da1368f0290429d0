import { LIMITS } from '@softpedal/shared';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture, upload, wavBytes } from '../../../../dev/testing/media';
import { aacBytes } from '../../../../dev/testing/mpeg4';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
const rider = await newRider(server);
const jpeg = await picture().jpeg().toBuffer();

async function roundTrip(image, query = '') {
  const { body } = await upload(rider, await image.toBuffer()).expect(201);
  const download = await rider.api.get(`/media/${body.id}${query}`).expect(200);
  return sharp(download.body).metadata();
}

const refusalOf = async (bytes, kind = 'photo') =>
  (await upload(rider, bytes, { kind })).body.error?.code;

test.each(['jpeg', 'png', 'webp'])(
  'a %s is taken whatever its name says',
  async format => {
    expect(await roundTrip(picture().toFormat(format))).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
  }
);

test.each(['', '?size=thumbnail'])(
  '/media/:id%s no longer says where it was taken',
  async query => {
    const tagged = picture()
      .withExif({ IFD3: { GPSLatitude: '50/1 41/1 0/1' } })
      .jpeg();
    expect(
      (await sharp(await tagged.toBuffer()).metadata()).exif
    ).toBeDefined();
    expect((await roundTrip(tagged, query)).exif).toBeUndefined();
  }
);

test('a photo taken sideways is stored upright', async () => {
  const sideways = picture(64, 48).withMetadata({ orientation: 6 }).jpeg();
  expect(await roundTrip(sideways)).toMatchObject({ width: 48, height: 64 });
});

test('a thumbnail is small and keeps the shape', async () => {
  const thumbnail = await roundTrip(
    picture(2000, 1000).jpeg(),
    '?size=thumbnail'
  );
  expect(thumbnail).toMatchObject({ width: 640, height: 320 });
});

test('a photo of exactly 15 MB is taken', async () => {
  await upload(rider, Buffer.concat([jpeg], LIMITS.photoBytes)).expect(201);
});

test('a photo one byte over 15 MB is refused', async () => {
  const bytes = Buffer.concat([jpeg], LIMITS.photoBytes + 1);
  expect(await refusalOf(bytes)).toBe('photo_too_large');
});

test('a small file that claims 121 megapixels is refused', async () => {
  const bytes = Buffer.from(jpeg);
  const frameHeader = bytes.indexOf('ffc0', 'hex');
  bytes.writeUInt16BE(11_000, frameHeader + 5);
  bytes.writeUInt16BE(11_000, frameHeader + 7);
  expect(await refusalOf(bytes)).toBe('photo_too_large');
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a drawing in SVG', Buffer.from('<svg width="9" height="9"></svg>')],
  ['a cut-off JPEG', jpeg.subarray(0, -12)],
  ['sound', wavBytes(1)],
])('%s is no photo', async (_name, bytes) => {
  expect(await refusalOf(bytes)).toBe('unsupported_media');
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a picture', jpeg],
  ['a cut-off header', wavBytes(1).subarray(0, 30)],
])('%s is no voice note', async (_name, bytes) => {
  expect(await refusalOf(bytes, 'voice')).toBe('unsupported_media');
});

test('a voice note stopped at two minutes is taken, with its length', async () => {
  const { body } = await upload(rider, wavBytes(120.4), { kind: 'voice' });
  expect(body.durationMs).toBe(120_400);
});

test.each([
  ['WAV', wavBytes],
  ['AAC', aacBytes],
])('121 seconds of %s are refused', async (_name, record) => {
  expect(await refusalOf(record(121), 'voice')).toBe('voice_too_long');
});

test.each([
  ['iOS', 'M4A '],
  ['Android', 'mp42'],
])('AAC from %s is taken and served as sound', async (_phone, brand) => {
  const { body } = await upload(rider, aacBytes(30, brand), { kind: 'voice' });
  await rider.api.get(`/media/${body.id}`).expect('Content-Type', 'audio/mp4');
});

test.each([
  ['JPEG', 'photo', jpeg],
  ['WAV', 'voice', wavBytes(0.001)],
  ['AAC', 'voice', aacBytes(1)],
])('a damaged %s is either taken or refused', (_name, kind, whole) => {
  const damage = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)));
  const isAnswered = fc.asyncProperty(damage, async changes => {
    const bytes = Buffer.from(whole);
    for (const [index, value] of changes) bytes[index] = value;
    const { status } = await upload(rider, bytes, { kind });
    expect([201, 413, 415]).toContain(status);
  });
  return fc.assert(isAnswered, { seed: 1, numRuns: 25 });
});
