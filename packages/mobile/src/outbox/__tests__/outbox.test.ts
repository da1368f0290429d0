import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { AxiosError } from 'axios';
import { Refusal } from '../../../dev/testing/fakeServer';
import {
  MAYA,
  startSignedInPhone,
  TOKENS,
} from '../../../dev/testing/testPhone';
import { enterAccount } from '../../runtime/session';
import { userFetched } from '../../store/account';
import { selectEntries } from '../../store/outbox';
import { queueMedia } from '../queueMedia';

const PHOTO = { uri: 'file:///camera.jpg', mimeType: 'image/jpeg' };
const SOS = { active: true, alertedAt: null, alertedCount: 0, links: [] };

async function startPhone() {
  const phone = await startSignedInPhone();
  phone.server.on(/^POST \/(entries|media)/, {});
  phone.server.on(/^POST \/entries\/sos/, SOS);
  return phone;
}

function add({ runtime }, id, kind = 'pause', more = {}) {
  const url = `/entries/${id}`;
  return runtime.outbox.add({ id, kind, method: 'POST', url, ...more });
}

function tried({ server }) {
  return server.calls.flatMap(({ route }) => route.split('/entries/')[1] ?? []);
}

function stateOf({ runtime }, id) {
  return selectEntries(runtime.store.getState()).find(entry => entry.id === id)
    ?.state;
}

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
    for (const id of ['a', 'b', 'c']) await add(phone, id);
    await phone.clock.skip(MINUTE_MS);
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['a', 'b', 'c']);
  });

  test('a slow photo holds up other media, but no ride event', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/slow', () => new Promise(() => {}));
    await add(phone, 'slow', 'photo');
    await add(phone, 'note', 'voice');
    await add(phone, 'pause');
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['slow', 'pause']);
  });

  test('the queue survives a restart', async () => {
    const killed = await startPhone();
    killed.world.set({ airplaneMode: true });
    for (const id of ['a', 'b']) await add(killed, id);
    const phone = await killed.relaunch();
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['a', 'b']);
  });

  test('an entry that was uploading when the app was killed is sent again', async () => {
    const killed = await startPhone();
    killed.server.on('POST /entries/a', () => new Promise(() => {}));
    await add(killed, 'a', 'finish');
    await killed.clock.skip(0);
    killed.server.on('POST /entries/a', {});
    expect(stateOf(await killed.relaunch(), 'a')).toBe('done');
  });
});

describe('failures', () => {
  test.each([
    ['no answer', noAnswer],
    ["a Wi-Fi portal's page", () => '<html>Accept our terms</html>'],
    ["a proxy's own 404", proxyNotFound],
    ['429', new Refusal('rate_limited')],
    ['500', new Refusal('server_error')],
    ['503', new Refusal('unavailable')],
  ])(
    'after %s an entry is tried again, ahead of the rest',
    async (_, answer) => {
      const phone = await startPhone();
      phone.server.on('POST /entries/a', answer);
      for (const id of ['a', 'b']) await add(phone, id);
      await phone.clock.skip(MINUTE_MS);
      phone.server.on('POST /entries/a', {});
      await phone.clock.skip(MINUTE_MS);
      expect(tried(phone).join('')).toMatch(/^aa+b$/);
    }
  );

  test('tries slow down to at most four a minute', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/a', noAnswer);
    await add(phone, 'a');
    await phone.clock.skip(MINUTE_MS);
    const atFirst = tried(phone).length;
    await phone.clock.skip(5 * MINUTE_MS);
    expect(atFirst).toBeGreaterThanOrEqual(6);
    expect(tried(phone).length - atFirst).toBeLessThanOrEqual(20);
  });

  test.each(['invalid_input', 'tier_limit', 'forbidden', 'not_found'])(
    'an entry refused with %s fails, stays, and lets the rest pass',
    async code => {
      const phone = await startPhone();
      phone.server.on('POST /entries/a', new Refusal(code));
      for (const id of ['a', 'b']) await add(phone, id);
      await phone.clock.skip(MINUTE_MS);
      expect(tried(phone)).toEqual(['a', 'b']);
      expect(stateOf(phone, 'a')).toBe('failed');
    }
  );

  test('what needs a failed entry, however indirectly, lets the rest pass too', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/ride', new Refusal('forbidden'));
    await add(phone, 'ride', 'ride');
    await add(phone, 'finish', 'finish', { waitsFor: ['ride'] });
    await add(phone, 'post', 'post', { waitsFor: ['finish'] });
    await add(phone, 'photo', 'photo');
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['ride', 'photo']);
  });

  test('Retry sends a failed entry, and then what waited for it', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/a', new Refusal('forbidden'));
    await add(phone, 'a', 'photo');
    await add(phone, 'b', 'pause', { waitsFor: ['a'] });
    await phone.clock.skip(0);
    phone.server.on('POST /entries/a', {});
    phone.runtime.outbox.retry('a');
    await phone.clock.skip(0);
    expect(tried(phone)).toEqual(['a', 'a', 'b']);
  });

  test('what the free plan had no room for is sent once the rider has Plus', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/a', new Refusal('tier_limit'));
    await add(phone, 'a', 'photo');
    await phone.clock.skip(0);
    phone.server.on('POST /entries/a', {});
    phone.runtime.store.dispatch(userFetched({ ...MAYA, tier: 'plus' }));
    await phone.clock.skip(0);
    expect(stateOf(phone, 'a')).toBe('done');
  });
});

describe('an expired sign-in', () => {
  async function expiredPhone() {
    const phone = await startPhone();
    phone.server.on(/^POST /, new Refusal('unauthorized'));
    await add(phone, 'a', 'finish');
    await phone.clock.skip(MINUTE_MS);
    phone.server.on('POST /entries/a', {});
    return phone;
  }

  test('keeps the outbox until the rider signs in again', async () => {
    const phone = await expiredPhone();
    expect(stateOf(phone, 'a')).toBe('queued');
    await enterAccount(phone.runtime, { ...TOKENS, user: MAYA });
    await phone.clock.skip(0);
    expect(stateOf(phone, 'a')).toBe('done');
  });

  test("never sends one rider's outbox in another's name", async () => {
    const phone = await expiredPhone();
    await enterAccount(phone.runtime, {
      ...TOKENS,
      user: { ...MAYA, id: 'tom' },
    });
    await phone.clock.skip(MINUTE_MS);
    expect(tried(phone)).toEqual(['a']);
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
    await queueMedia(phone.runtime, PHOTO, { kind: 'photo' });
    await phone.clock.skip(0);
    expect(states).toEqual(['queued', 'uploading', 'done']);
  });

  test('a photo whose file is gone fails, so it blocks nothing', async () => {
    const phone = await startPhone();
    await add(phone, 'a', 'photo', { file: { name: 'gone.jpg' } });
    await phone.clock.skip(0);
    expect(stateOf(phone, 'a')).toBe('failed');
  });

  test('a discarded photo leaves the phone', async () => {
    const phone = await startPhone();
    phone.world.set({ airplaneMode: true });
    const id = await queueMedia(phone.runtime, PHOTO, { kind: 'photo' });
    expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(true);
    phone.runtime.outbox.discard(id);
    expect(phone.disk.files.has(`media/${id}.jpg`)).toBe(false);
  });
});

describe('an SOS', () => {
  async function addRideInSos(phone) {
    await add(phone, 'ride', 'ride');
    await add(phone, 'start', 'start', { waitsFor: ['ride'] });
    await add(phone, 'samples', 'samples');
    await add(phone, 'sos', 'sos', { waitsFor: ['ride', 'start'] });
  }

  test("waits for its ride's creation and start, and nothing else", async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/yesterday', new Refusal('server_error'));
    await add(phone, 'yesterday', 'samples');
    await addRideInSos(phone);
    await phone.clock.skip(5 * SECOND_MS);
    expect(tried(phone).filter(id => id !== 'yesterday')).toEqual([
      'ride',
      'start',
      'sos',
    ]);
  });

  test('is sent even when its start was refused', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/start', new Refusal('ride_over'));
    await addRideInSos(phone);
    await phone.clock.skip(0);
    expect(tried(phone)).toContain('sos');
  });

  test('is tried every three seconds and never given up, even when refused', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/sos', new Refusal('not_found'));
    await add(phone, 'sos', 'sos');
    await phone.clock.skip(5 * MINUTE_MS);
    expect(tried(phone).length).toBeGreaterThanOrEqual(100);
    expect(stateOf(phone, 'sos')).toBe('queued');
  });

  test('that is refused does not block the next one', async () => {
    const phone = await startPhone();
    phone.server.on('POST /entries/sos', new Refusal('not_found'));
    await add(phone, 'sos', 'sos');
    await add(phone, 'sos-next-week', 'sos');
    await phone.clock.skip(3 * SECOND_MS);
    expect(tried(phone)).toContain('sos-next-week');
  });
});
