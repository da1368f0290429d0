import { MINUTE_MS } from '@softpedal/shared';
import { AxiosError } from 'axios';
import { Refusal } from '../../../dev/testing/fakeServer';
import { MAYA, TOKENS } from '../../../dev/testing/testPhone';
import { enterAccount } from '../../runtime/session';
import { userFetched } from '../../store/account';
import {
  addPhoto,
  addPhotoMessage,
  addText,
  SENDING,
  startPhone,
  stateOf,
  tried,
  triedTexts,
} from './outboxPhone';

function answerText({ server }, id, answer) {
  server.on(SENDING, ({ body }) => (body.id === id ? answer() : {}));
}

function noAnswer() {
  throw new AxiosError('Network Error');
}

function proxyNotFound() {
  const response = { status: 404, data: '404 page not found' };
  throw new AxiosError('Refused', undefined, undefined, null, response);
}

test.each([
  ['no answer', noAnswer],
  ["a Wi-Fi portal's page", () => '<html>Accept our terms</html>'],
  ["a proxy's own 404", proxyNotFound],
  ['429', () => new Refusal('rate_limited')],
  ['500', () => new Refusal('server_error')],
  ['503', () => new Refusal('unavailable')],
])('after %s an entry is tried again, ahead of the rest', async (_, answer) => {
  const phone = await startPhone();
  answerText(phone, 'a', answer);
  for (const id of ['a', 'b']) await addText(phone, id);
  await phone.clock.skip(MINUTE_MS);
  phone.server.on(SENDING, {});
  await phone.clock.skip(MINUTE_MS);
  expect(triedTexts(phone).join('')).toMatch(/^aa+b$/);
});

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
