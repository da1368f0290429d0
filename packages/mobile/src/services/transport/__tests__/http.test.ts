import { Refusal } from '../../../../dev/testing/fakeServer';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import { selectIsSignedIn } from '../../../store/account';

const RENEWED = { accessToken: 'new access', refreshToken: 'new refresh' };

async function phoneWithStaleToken(refreshAnswer) {
  const phone = await startSignedInPhone();
  phone.server.on('GET /region', ({ token }) =>
    token === RENEWED.accessToken
      ? { name: 'Here' }
      : new Refusal('unauthorized')
  );
  phone.server.on('POST /auth/refresh', refreshAnswer);
  const call = () =>
    phone.runtime.http.request({ url: '/region' }).catch(failure => failure);
  const isSignedIn = () => selectIsSignedIn(phone.runtime.store.getState());
  return { ...phone, call, isSignedIn };
}

test('a stale access token is renewed and the call goes through', async () => {
  const { call } = await phoneWithStaleToken(RENEWED);
  expect(await call()).toEqual({ name: 'Here' });
});

test('calls made together share one refresh', async () => {
  const { call, server } = await phoneWithStaleToken(RENEWED);
  await Promise.all([call(), call(), call()]);
  expect(server.callsTo('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh whose answer is lost leaves the rider signed in', async () => {
  const phone = await phoneWithStaleToken(() => {
    phone.world.set({ airplaneMode: true });
    return RENEWED;
  });
  expect(await phone.call()).toMatchObject({ code: 'unreachable' });
  expect(phone.isSignedIn()).toBe(true);
});

test('a refused refresh ends the sign-in', async () => {
  const { call, isSignedIn } = await phoneWithStaleToken(
    new Refusal('unauthorized')
  );
  await call();
  expect(isSignedIn()).toBe(false);
});

test('renewed tokens that cannot be saved still serve the call', async () => {
  const { call, runtime } = await phoneWithStaleToken(RENEWED);
  jest
    .spyOn(runtime.device.keychain, 'write')
    .mockRejectedValue(new Error('ENOSPC'));
  expect(await call()).toEqual({ name: 'Here' });
});

test.each([
  ['with no answer', 'unreachable', async () => null],
  [
    'onto a full disk',
    'not_written',
    () => Promise.reject(new Error('ENOSPC')),
  ],
])('a download %s fails as %s', async (_, code, download) => {
  const { runtime } = await startSignedInPhone();
  runtime.device.files.download = download;
  await expect(
    runtime.http.download('/media/1', 'media/1.jpg')
  ).rejects.toMatchObject({ code });
});
