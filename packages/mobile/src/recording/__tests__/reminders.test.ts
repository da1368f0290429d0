import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { rideFor, startClubRun } from '../../../dev/testing/records/recording';

const PAUSE = 'Pause your ride?';
const FINISH = 'Finish your ride?';
const RESUME = 'Resume your ride?';

/** The title of each notification from now on, as often as it is shown. */
function listenTo({ world }) {
  const seen = new Set(world.get().shown);
  const titles = [];
  world.watch('shown', shown => {
    for (const notification of shown.filter(each => !seen.has(each))) {
      seen.add(notification);
      titles.push(notification.title);
    }
  });
  return titles;
}

async function comeToRest() {
  const phone = await startClubRun();
  await rideFor(phone, MINUTE_MS);
  return { ...phone, heard: listenTo(phone) };
}

test('a moving rider is never reminded, not by a backup either', async () => {
  const phone = await comeToRest();
  await rideFor(phone, 20 * MINUTE_MS);
  expect(phone.heard).toEqual([]);
});

test('the pause reminder comes three minutes after movement ceased', async () => {
  const { clock, heard } = await comeToRest();
  await clock.skip(170 * SECOND_MS);
  expect(heard).toEqual([]);
  await clock.skip(11 * SECOND_MS);
  expect(heard).toEqual([PAUSE]);
});

test('it also comes when no fixes arrive', async () => {
  const { clock, heard, world } = await comeToRest();
  world.set({ position: null });
  await clock.skip(181 * SECOND_MS);
  expect(heard).toEqual([PAUSE]);
});

test.each([
  ['while moving', 0, /^No GPS/],
  ['while standing', 20, /^You have not moved/],
])('when fixes stop %s, it says what is known', async (_, seconds, body) => {
  const { clock, world } = await comeToRest();
  await clock.skip(seconds * SECOND_MS);
  world.set({ position: null });
  await clock.skip(181 * SECOND_MS);
  expect(world.get().shown[0].body).toMatch(body);
});

test('the finish reminder comes after fifteen minutes, and each only once', async () => {
  const { clock, heard } = await comeToRest();
  await clock.skip(14.8 * MINUTE_MS);
  expect(heard).toEqual([PAUSE]);
  await clock.skip(10 * MINUTE_MS);
  expect(heard).toEqual([PAUSE, FINISH]);
});

test('no reminder pauses the ride: a stopped rider keeps sending', async () => {
  const { clock, server } = await comeToRest();
  await clock.skip(16 * MINUTE_MS);
  const { sample, stopped } = server.sockets.reports.at(-1);
  expect(stopped).toBe(true);
  expect(clock.now() - sample.t).toBeLessThanOrEqual(5 * SECOND_MS);
});

test('riding on withdraws the reminder', async () => {
  const phone = await comeToRest();
  await phone.clock.skip(4 * MINUTE_MS);
  await rideFor(phone, MINUTE_MS);
  expect(phone.world.get().shown).toEqual([]);
});

test('the next stop gets a reminder of its own', async () => {
  const phone = await comeToRest();
  await phone.clock.skip(4 * MINUTE_MS);
  await rideFor(phone, MINUTE_MS);
  await phone.clock.skip(4 * MINUTE_MS);
  expect(phone.heard).toEqual([PAUSE, PAUSE]);
});

test('a relaunch during a stop neither repeats a reminder nor restarts the count', async () => {
  const killed = await comeToRest();
  await killed.clock.skip(10 * MINUTE_MS);
  const phone = await killed.relaunch();
  const heard = listenTo(phone);
  await phone.clock.skip(5.2 * MINUTE_MS);
  expect(heard).toEqual([FINISH]);
});

test('an app that slept through the stop leaves the reminder to its backup', async () => {
  const { clock, heard, world } = await comeToRest();
  const [backup] = world.get().scheduled;
  expect(backup.atMs - clock.now()).toBeLessThanOrEqual(4 * MINUTE_MS);
  world.set({ skippedMs: world.get().skippedMs + 5 * MINUTE_MS });
  await clock.skip(MINUTE_MS);
  expect(heard).toEqual([PAUSE]);
});

test('a paused rider is reminded to finish, and not to pause', async () => {
  const { clock, heard, runtime } = await comeToRest();
  await runtime.recorder.pause();
  await clock.skip(20 * MINUTE_MS);
  expect(heard).toEqual([FINISH]);
});

test('pausing does not restart the count to the finish reminder', async () => {
  const { clock, heard, runtime } = await comeToRest();
  await clock.skip(10 * MINUTE_MS);
  await runtime.recorder.pause();
  await clock.skip(5.2 * MINUTE_MS);
  expect(heard).toEqual([PAUSE, FINISH]);
});

test('a paused rider is asked to resume after 100 m, once', async () => {
  const phone = await comeToRest();
  await phone.runtime.recorder.pause();
  await rideFor(phone, 14 * SECOND_MS);
  expect(phone.heard).toEqual([]);
  await rideFor(phone, MINUTE_MS);
  expect(phone.heard).toEqual([RESUME]);
});
