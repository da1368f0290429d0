import { LIMITS } from '@softpedal/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture, upload, wavBytes } from '../../../../dev/testing/media';
import { aacBytes } from '../../../../dev/testing/inputs/mpeg4';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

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

const PLACE = '+50.7012-001.2934/';
const wavTag = Buffer.from(
  `iXML${String.fromCharCode(PLACE.length)}\0\0\0${PLACE}`
);

async function storedVoiceNote(bytes) {
  const { body } = await upload(rider, bytes, { kind: 'voice' }).expect(201);
  return (await rider.api.get(`/media/${body.id}`).responseType('blob')).body;
}

test.each([
  ['AAC', aacBytes(30, 'mp42', PLACE)],
  ['WAV', Buffer.concat([wavBytes(1), wavTag])],
])(
  'a voice note in %s no longer says where it was made',
  async (_name, tagged) => {
    const stored = await storedVoiceNote(tagged);
    expect(stored).toHaveLength(tagged.length);
    expect(stored.includes(PLACE)).toBe(false);
  }
);

test('the sound of a voice note is stored as it came', async () => {
  expect(await storedVoiceNote(wavBytes(0.1))).toEqual(wavBytes(0.1));
});
