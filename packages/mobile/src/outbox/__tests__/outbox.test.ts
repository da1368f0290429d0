import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { AxiosError } from 'axios';
import { Refusal } from '../../../dev/testing/fakeServer';
import {
  MAYA,
  NOW,
  startSignedInPhone,
  TOKENS,
} from '../../../dev/testing/testPhone';
import { enterAccount } from '../../runtime/session';
import { selectUser, userFetched } from '../../store/account';
import { selectEntries } from '../../store/outbox';
import { queueMessage } from '../chatEntries';
import { queuePost } from '../posts';
import { queueMedia } from '../queueMedia';
import { queuePress } from '../rideEvents';
import { queueSos } from '../sosPresses';

const PHOTO = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
const SOS = { active: true, alertedAt: null, alertedCount: 0, links: [] };
const SENDING = 'POST /channels/club/messages';

async function startPhone() {
  const phone = await startSignedInPhone();
  phone.server.on(/^POST \/(channels|groups|media|rides)/, {});
  phone.server.on(/^POST .*\/sos$/, SOS);
  return phone;
}

function addText({ runtime }, id, channelId = 'club') {
  return queueMessage(runtime.outbox, channelId, {
    id,
    type: 'text',
    body: 'Hello',
  });
}

function addPhoto({ runtime }, more = {}) {
  return queueMedia(runtime, PHOTO, { kind: 'photo', ...more });
}

async function addPhotoMessage(phone, id) {
  const mediaId = await addPhoto(phone);
  await queueMessage(phone.runtime.outbox, 'club', {
    id,
    type: 'photo',
    body: '',
    mediaId,
  });
  return mediaId;
}

function addSamples({ runtime }, rideId) {
  return runtime.outbox.add({
    type: 'uploadSamples',
    rideId,
    batch: { samples: [] },
  });
}

function triedTexts({ server }) {
  return server.callsTo(SENDING).map(({ body }) => body.id);
}

/** The last part of the path of each POST. */
function tried({ server }) {
  return server.calls
    .filter(({ route }) => route.startsWith('POST'))
    .map(({ route }) => route.split('/').at(-1));
}

function stateOf({ runtime }, id) {
  return selectEntries(runtime.store.getState()).find(entry => entry.id === id)
    ?.state;
}

function answerText({ server }, id, answer) {
  server.on(SENDING, ({ body }) => (body.id === id ? answer() : {}));
}

const never = () => new Promise(() => {});

function noAnswer() {
  throw new AxiosError('Network Error');
}

function proxyNotFound() {
  const response = { status: 404, data: '404 page not found' };
  throw new AxiosError('Refused', undefined, undefined, null, response);
}

describe('order', () => {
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
});

describe('failures', () => {
  test.each([
    ['no answer', noAnswer],
    ["a Wi-Fi portal's page", () => '<html>Accept our terms</html>'],
    ["a proxy's own 404", proxyNotFound],
    ['429', () => new Refusal('rate_limited')],
    ['500', () => new Refusal('server_error')],
    ['503', () => new Refusal('unavailable')],
  ])(
    'after %s an entry is tried again, ahead of the rest',
    async (_, answer) => {
      const phone = await startPhone();
      answerText(phone, 'a', answer);
      for (const id of ['a', 'b']) await addText(phone, id);
      await phone.clock.skip(MINUTE_MS);
      phone.server.on(SENDING, {});
      await phone.clock.skip(MINUTE_MS);
      expect(triedTexts(phone).join('')).toMatch(/^aa+b$/);
    }
  );

  test('tries slow down to at most four a minute', async () => {
    const phone = await startPhone();
    phone.server.on(SENDING, noAnswer);
    await addText(phone, 'a');
    await phone.clock.skip(MINUTE_MS);
    const atFirst = triedTexts(phone).length;
    await phone.clock.skip(5 * MINUTE_MS);
    expect(atFirst).toBeGreaterThanOrEqual(6);
    expect(triedTexts(phone).length - atFirst).toBeLessThanOrEqual(20);
  });

  test('a busy queue does not hurry the tries of one that the server fails', async () => {
    const phone = await startPhone();
    phone.server.on('POST /media', new Refusal('unavailable'));
    await addPhoto(phone);
    await phone.clock.skip(0);
    for (const id of ['a', 'b', 'c']) await addText(phone, id);
    await phone.clock.skip(0);
    expect(phone.server.callsTo('POST /media')).toHaveLength(1);
  });

  test.each(['invalid_input', 'tier_limit', 'forbidden', 'not_found'])(
    'an entry refused with %s fails, stays, and lets the rest pass',
    async code => {
      const phone = await startPhone();
      answerText(phone, 'a', () => new Refusal(code));
      for (const id of ['a', 'b']) await addText(phone, id);
      await phone.clock.skip(MINUTE_MS);
      expect(triedTexts(phone)).toEqual(['a', 'b']);
      expect(stateOf(phone, 'a')).toBe('failed');
    }
  );

  test('what needs a failed entry lets the rest pass too', async () => {
    const phone = await startPhone();
    phone.server.on('POST /media', new Refusal('forbidden'));
    await addPhotoMessage(phone, 'photo');
    await addText(phone, 'text');
    await phone.clock.skip(0);
    expect(triedTexts(phone)).toEqual(['text']);
  });

  test('Retry on a message sends its refused photo first', async () => {
    const phone = await startPhone();
    phone.server.on('POST /media', new Refusal('forbidden'));
    await addPhotoMessage(phone, 'photo');
    await phone.clock.skip(0);
    phone.server.on('POST /media', {});
    phone.runtime.outbox.retry('photo');
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['media', 'media', 'messages']);
  });

  test('what the free plan had no room for is sent once the rider has Plus', async () => {
    const phone = await startPhone();
    phone.server.on('POST /media', new Refusal('tier_limit'));
    const id = await addPhoto(phone);
    await phone.clock.skip(0);
    phone.server.on('POST /media', {});
    phone.runtime.store.dispatch(userFetched({ ...MAYA, tier: 'plus' }));
    await phone.clock.skip(0);
    expect(stateOf(phone, id)).toBe('done');
  });
});

describe('an expired sign-in', () => {
  async function expiredPhone() {
    const phone = await startPhone();
    phone.server.on(/^POST /, new Refusal('unauthorized'));
    await addText(phone, 'a');
    await phone.clock.skip(MINUTE_MS);
    phone.server.on(SENDING, {});
    return phone;
  }

  test('keeps the outbox until the rider signs in again', async () => {
    const phone = await expiredPhone();
    expect(stateOf(phone, 'a')).toBe('queued');
    await enterAccount(phone.runtime, { ...TOKENS, user: MAYA });
    await phone.clock.skip(0);
    expect(triedTexts(phone)).toEqual(['a', 'a']);
  });

  test("never sends one rider's outbox in another's name", async () => {
    const phone = await expiredPhone();
    await enterAccount(phone.runtime, {
      ...TOKENS,
      user: { ...MAYA, id: 'tom' },
    });
    await phone.clock.skip(MINUTE_MS);
    expect(triedTexts(phone)).toEqual(['a']);
  });
});

describe('media', () => {
  test('a photo goes from queued through uploading to done', async () => {
    const phone = await startPhone();
    const states = [];
    phone.runtime.watch(
      state => selectEntries(state)[0]?.state,
      state => state && states.push(state)
    );
    await addPhoto(phone);
    await phone.clock.skip(0);
    expect(states).toEqual(['queued', 'uploading', 'done']);
  });

  test('a photo whose file is gone fails, so it blocks nothing', async () => {
    const phone = await startPhone();
    phone.world.set({ airplaneMode: true });
    const id = await addPhoto(phone);
    phone.disk.files.clear();
    await phone.clock.skip(MINUTE_MS);
    expect(stateOf(phone, id)).toBe('failed');
  });

  test("a discarded photo's message is not sent", async () => {
    const phone = await startPhone();
    phone.server.on('POST /media', new Refusal('photo_too_large'));
    const id = await addPhotoMessage(phone, 'photo');
    await phone.clock.skip(0);
    phone.runtime.outbox.discard(id);
    await phone.clock.skip(0);
    expect(triedTexts(phone)).toEqual([]);
  });

  test("a discarded message's photo leaves the phone", async () => {
    const phone = await startPhone();
    phone.world.set({ airplaneMode: true });
    const id = await addPhotoMessage(phone, 'photo');
    expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(true);
    phone.runtime.outbox.discard('photo');
    expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(false);
  });
});

describe('a refused profile photo', () => {
  async function choosePhoto(phone, answer) {
    phone.server.on('POST /media', answer);
    const photoId = await addPhoto(phone);
    phone.server.on('PATCH /me', () => {
      const user = { ...MAYA, photoUrl: `/media/${photoId}` };
      phone.server.on('GET /me', user);
      return user;
    });
    await phone.runtime.outbox.add({ type: 'changeProfilePhoto', photoId });
    await phone.clock.skip(0);
    return photoId;
  }
  const shownPhoto = ({ runtime }) =>
    selectUser(runtime.store.getState()).photoUrl;

  test("is not shown as the rider's", async () => {
    const phone = await startPhone();
    await choosePhoto(phone, new Refusal('photo_too_large'));
    expect(shownPhoto(phone)).toBeNull();
  });

  test('gives way to the next one', async () => {
    const phone = await startPhone();
    const refusedId = await choosePhoto(phone, new Refusal('photo_too_large'));
    const id = await choosePhoto(phone, {});
    expect(shownPhoto(phone)).toBe(`/media/${id}`);
    expect(stateOf(phone, refusedId)).toBeUndefined();
  });
});

describe('an SOS', () => {
  async function startRideInSos({ runtime }, ride?) {
    await queueSos(runtime, await runtime.recorder.start(ride));
  }

  test("waits for its ride's creation and Start", async () => {
    const phone = await startPhone();
    phone.world.set({ airplaneMode: true });
    await startRideInSos(phone);
    await phone.clock.skip(0);
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(0);
    expect(tried(phone).filter(name => name !== 'samples')).toEqual([
      'rides',
      'start',
      'sos',
    ]);
  });

  test('does not wait for what an earlier outing on its ride left behind', async () => {
    const phone = await startPhone();
    phone.server.on(/samples$/, new Refusal('server_error'));
    await addSamples(phone, 'today');
    await startRideInSos(phone, {
      id: 'today',
      title: 'Club run',
      solo: false,
    });
    await phone.clock.skip(0);
    expect(tried(phone).filter(name => name !== 'samples')).toEqual([
      'start',
      'sos',
    ]);
  });

  test('is sent even when its Start was refused', async () => {
    const phone = await startPhone();
    phone.server.on(/start$/, new Refusal('forbidden'));
    await startRideInSos(phone);
    await phone.clock.skip(0);
    expect(tried(phone)).toContain('sos');
  });

  test('is tried every three seconds and never given up, even when refused', async () => {
    const phone = await startPhone();
    phone.server.on('POST /rides/today/sos', new Refusal('not_found'));
    await queueSos(phone.runtime, 'today');
    await phone.clock.skip(5 * MINUTE_MS);
    expect(tried(phone).length).toBeGreaterThanOrEqual(100);
  });

  test('that is refused does not block one on another ride', async () => {
    const phone = await startPhone();
    phone.server.on('POST /rides/today/sos', new Refusal('not_found'));
    await queueSos(phone.runtime, 'today');
    await queueSos(phone.runtime, 'next');
    await phone.clock.skip(3 * SECOND_MS);
    expect(phone.server.callsTo('POST /rides/next/sos')).toHaveLength(1);
  });
});
