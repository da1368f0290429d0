import { startClubRun } from '../../../dev/testing/records/recording';
import { MAYA, TOKENS } from '../../../dev/testing/testPhone';
import { enterAccount } from '../../runtime/session';
import { signInExpired } from '../../store/account';

test('the notice of an expired sign-in goes once the rider has signed in', async () => {
  const { clock, runtime, world } = await startClubRun();
  runtime.store.dispatch(signInExpired());
  await clock.skip(0);
  expect(world.get().shown).toMatchObject([{ title: 'Club run' }]);

  await enterAccount(runtime, { ...TOKENS, user: MAYA });
  await clock.skip(0);
  expect(world.get().shown).toEqual([]);
});
