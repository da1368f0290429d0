import { MINUTE_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import { NOW } from '../../../dev/testing/testPhone';
import { queuePost } from '../posts';
import { queuePress } from '../rideEvents';
import {
  addPhoto,
  addPhotoMessage,
  addSamples,
  addText,
  never,
  startPhone,
  stateOf,
  tried,
  triedTexts,
} from './outboxPhone';

test('what was queued with no signal arrives in order when it returns', async () => {
  const phone = await startPhone();
  phone.world.set({ airplaneMode: true });
  for (const id of ['a', 'b', 'c']) await addText(phone, id);
  await phone.clock.skip(MINUTE_MS);
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(0);
  expect(triedTexts(phone)).toEqual(['a', 'b', 'c']);
});

test('a slow photo holds up other media, but no ride event', async () => {
  const phone = await startPhone();
  phone.server.on('POST /media', never);
  await addPhoto(phone, { rideId: 'today' });
  await addPhoto(phone);
  await queuePress(phone.runtime.outbox, 'today', 'pause', NOW);
  await phone.clock.skip(0);
  expect(tried(phone).sort()).toEqual(['media', 'pause']);
});

test('a photo message, and the text after it, wait for the upload', async () => {
  const phone = await startPhone();
  let arrive;
  phone.server.on(
    'POST /media',
    () => new Promise(resolve => (arrive = resolve))
  );
  await addPhotoMessage(phone, 'photo');
  await addText(phone, 'text');
  await phone.clock.skip(MINUTE_MS);
  expect(triedTexts(phone)).toEqual([]);
  arrive({});
  await phone.clock.skip(0);
  expect(triedTexts(phone)).toEqual(['photo', 'text']);
});

test('a 503 on a photo holds up no other conversation', async () => {
  const phone = await startPhone();
  phone.server.on('POST /media', new Refusal('unavailable'));
  await addPhotoMessage(phone, 'photo');
  await addText(phone, 'text', 'tom');
  await phone.clock.skip(0);
  expect(phone.server.callsTo('POST /channels/tom/messages')).toHaveLength(1);
});

test("a 503 on one post's photo holds up no other post", async () => {
  const phone = await startPhone();
  phone.server.on('POST /media', new Refusal('unavailable'));
  const mediaIds = [await addPhoto(phone)];
  await queuePost(phone.runtime, 'club', { caption: 'Stuck', mediaIds });
  await queuePost(phone.runtime, 'club', { caption: 'Free', mediaIds: [] });
  await phone.clock.skip(0);
  expect(phone.server.callsTo('POST /groups/club/posts')).toMatchObject([
    { body: { caption: 'Free' } },
  ]);
});

test("a 500 on one ride's samples does not hold up the next ride's Start", async () => {
  const phone = await startPhone();
  phone.server.on(/samples$/, new Refusal('server_error'));
  await addSamples(phone, 'yesterday');
  await queuePress(phone.runtime.outbox, 'yesterday', 'finish', NOW);
  await queuePress(phone.runtime.outbox, 'today', 'start', NOW);
  await phone.clock.skip(0);
  expect(tried(phone).filter(name => name !== 'samples')).toEqual(['start']);
});

test('the queue survives a restart', async () => {
  const killed = await startPhone();
  killed.world.set({ airplaneMode: true });
  for (const id of ['a', 'b']) await addText(killed, id);
  const phone = await killed.relaunch();
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(0);
  expect(triedTexts(phone)).toEqual(['a', 'b']);
});

test('an entry that was uploading when the app was killed is sent again', async () => {
  const killed = await startPhone();
  killed.server.on('POST /media', never);
  const id = await addPhoto(killed);
  await killed.clock.skip(0);
  killed.server.on('POST /media', {});
  expect(stateOf(await killed.relaunch(), id)).toBe('done');
});
