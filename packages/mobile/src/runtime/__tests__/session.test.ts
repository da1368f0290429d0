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
  expect(phone.disk).toEqual({
    values: new Map(),
    files: new Map(),
    tokens: null,
  });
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
