import { DAY_MS, asSinglePage } from '@softpedal/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { sampleRide } from '../../../../dev/testing/records/rides';
import { press, showApp, type } from '../../../../dev/testing/showApp';
import { MAYA, startSignedInPhone } from '../../../../dev/testing/testPhone';

const dateAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const week = (startsOn, distanceM) => ({
  startsOn,
  distanceM,
  gainM: 0,
  movingSeconds: 0,
  rides: distanceM > 0 ? 1 : 0,
});

async function openHome({ monday = '2027-01-04', rides = [] } = {}) {
  const phone = await startSignedInPhone();
  phone.server.on('GET /rides', asSinglePage(rides));
  phone.server.on('GET /me/progress', {
    days: [0, 0, 86_000, 0, 0, 0, 0].map((distanceM, day) => ({
      date: dateAfter(monday, day),
      distanceM,
    })),
    thisWeek: week(monday, 86_000),
    pastWeeks: [
      week(dateAfter(monday, -7), 54_000),
      week(dateAfter(monday, -14), 0),
    ],
  });
  await showApp(phone);
  await screen.findByText('86');
  return phone;
}

test("the week's distance is set against the goal", async () => {
  await openHome();
  expect(screen.getByLabelText('Weekly goal')).toHaveAccessibilityValue({
    now: 72,
  });
});

test("an earlier week's figures are not passed off as this week's", async () => {
  await openHome({ monday: '2026-12-28' });
  expect(screen.getByText('Week of 28 Dec')).toBeOnTheScreen();
});

test('progress is asked for again when the app returns on a new day', async () => {
  const { server, world } = await openHome();
  const before = server.callsTo('GET /me/progress').length;
  await act(async () => world.set({ screenOn: false, skippedMs: DAY_MS }));
  await act(async () => world.set({ screenOn: true }));
  expect(server.callsTo('GET /me/progress').length).toBeGreaterThan(before);
});

test('an invitation is among the upcoming rides', async () => {
  await openHome({ rides: [sampleRide({ myRsvp: 'invited' })] });
  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

test('past weeks go back as far as the first with a ride', async () => {
  await openHome();
  await press(/This week/);
  await screen.findByText('Week of 28 Dec');
  expect(screen.queryByText('Week of 21 Dec')).toBeNull();
});

test('one ride is counted in the singular', async () => {
  await openHome();
  await press(/This week/);
  expect(await screen.findByLabelText('Ride: 1')).toBeOnTheScreen();
});

test('a goal in miles with a decimal comma is saved in kilometres', async () => {
  const phone = await startSignedInPhone({ user: { ...MAYA, units: 'mi' } });
  await showApp(phone);
  await press(/This week/);
  await press('Set weekly goal');
  await type('Miles a week', '62,5');
  await press('Save');
  await waitFor(() =>
    expect(phone.server.callsTo('PATCH /me')).toMatchObject([
      { body: { weeklyGoalKm: 100.584 } },
    ])
  );
});

test('a goal saved untouched in miles stays the same', async () => {
  const phone = await startSignedInPhone({ user: { ...MAYA, units: 'mi' } });
  await showApp(phone);
  await press(/This week/);
  await press('Set weekly goal');
  await press('Save');
  await act(() => phone.clock.skip(0));
  expect(phone.server.callsTo('PATCH /me')).toEqual([]);
});

test('a goal opens with a decimal comma in German', async () => {
  const user = { ...MAYA, units: 'mi', language: 'de', weeklyGoalKm: 120 };
  await showApp(await startSignedInPhone({ user }));
  await press(/Diese Woche/);
  await press('Wochenziel festlegen');
  expect(screen.getByDisplayValue('74,6')).toBeOnTheScreen();
});
