import { ACCOUNT_DELETED, MINUTE_MS } from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import { rideFor, startClubRun } from '../../../dev/testing/records/recording';
import { MAYA, startSignedInPhone } from '../../../dev/testing/testPhone';
import { selectIsSignedIn } from '../../store/account';
import { enterAccount, leaveAccount } from '../session';

const TOM_SIGNS_IN = {
  accessToken: 'his access',
  refreshToken: 'his refresh',
  user: { ...MAYA, id: '00000000-0000-4000-8000-000000000002' },
};

const EMPTY_DISK = { values: new Map(), files: new Map(), tokens: null };

function heldAnswer() {
  let give;
  const answer = new Promise(resolve => (give = resolve));
  return { answer, give };
}

test('signing out in mid-ride leaves nothing on the disk', async () => {
  const phone = await startClubRun();
  await rideFor(phone, 30_000);
  await leaveAccount(phone.runtime);
  await phone.clock.skip(30_000);
  await phone.runtime.flush();
  expect(phone.disk).toEqual(EMPTY_DISK);
});

test('a rider can sign out when the keychain cannot be read', async () => {
  const { runtime } = await startSignedInPhone();
  jest.spyOn(runtime.http, 'tokens').mockRejectedValue(new Error('Locked'));
  await leaveAccount(runtime);
  expect(selectIsSignedIn(runtime.store.getState())).toBe(false);
});

test("a call under way is not repeated in the next rider's name", async () => {
  const { clock, runtime, server } = await startSignedInPhone();
  const { answer, give } = heldAnswer();
  server.on('POST /zones', () => answer);
  const call = runtime.http
    .request({ method: 'POST', url: '/zones' })
    .catch(() => null);
  await clock.skip(0);
  await enterAccount(runtime, TOM_SIGNS_IN);
  give(new Refusal('unauthorized'));
  await call;
  expect(server.callsTo('POST /zones')).toMatchObject([{ token: 'access' }]);
});

test('a photo that arrives after signing out is not kept', async () => {
  const { clock, disk, runtime } = await startSignedInPhone();
  const { answer, give } = heldAnswer();
  runtime.device.files.download = async (_source, name) => {
    disk.files.set(name, await answer);
    return 200;
  };
  const download = runtime.http
    .download('/media/1', 'media/1.jpg')
    .catch(() => null);
  await clock.skip(0);
  await leaveAccount(runtime);
  give('bytes');
  await download;
  expect([...disk.files.keys()]).toEqual([]);
});

test('a rider whose sign-in ends in mid-ride is told', async () => {
  const { clock, runtime, server, world } = await startClubRun();
  server.on(/./, new Refusal('unauthorized'));
  await runtime.recorder.pause();
  await clock.skip(0);
  expect(world.get().shown).toMatchObject([
    { title: 'Club run', body: 'Sign in again to continue.' },
  ]);
});

describe('a sign-out with no signal', () => {
  async function signOutOffline() {
    const phone = await startSignedInPhone();
    phone.server.on('POST /auth/sign-out', {});
    phone.world.set({ airplaneMode: true });
    await leaveAccount(phone.runtime);
    return phone.relaunch();
  }

  test('ends the session once, when the signal returns', async () => {
    const { clock, server, world } = await signOutOffline();
    world.set({ airplaneMode: false });
    await clock.skip(3 * MINUTE_MS);
    expect(server.callsTo('POST /auth/sign-out')).toMatchObject([
      { body: { accessToken: 'access' } },
    ]);
  });

  test('leaves no refresh token on the phone', async () => {
    const { disk } = await signOutOffline();
    expect(JSON.stringify([disk.tokens, ...disk.values])).not.toContain(
      'refresh'
    );
  });
});

describe('an account deleted elsewhere', () => {
  function deleteAccountOn(server) {
    server.on(/./, new Refusal('unauthorized'));
    server.on(
      'POST /auth/refresh',
      new Refusal('unauthorized', { reason: ACCOUNT_DELETED })
    );
  }

  test('leaves only a logged refusal on this phone', async () => {
    const { clock, disk, server } = await startClubRun();
    deleteAccountOn(server);
    server.sockets.dropAll();
    await clock.skip(MINUTE_MS);
    const log = expect.stringMatching(/^\S+ connect: unauthorized \(401\)\n$/);
    expect(disk).toEqual({ ...EMPTY_DISK, files: new Map([['log.txt', log]]) });
  });

  test('is forgotten by a phone whose sign-in had run out before', async () => {
    const expired = await startSignedInPhone();
    expired.server.on(/./, new Refusal('unauthorized'));
    expired.server.sockets.dropAll();
    await expired.clock.skip(MINUTE_MS);
    await expired.runtime.flush();
    deleteAccountOn(expired.server);
    const { runtime } = await expired.relaunch();
    expect(runtime.store.getState().account.user).toBeNull();
  });
});
