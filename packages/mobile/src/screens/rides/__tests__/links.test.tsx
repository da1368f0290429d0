import { screen } from '@testing-library/react-native';
import {
  LIVE_LINK,
  phoneOnRide,
} from '../../../../dev/testing/records/liveRide';
import {
  RIDE_ID,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
import { press, showApp } from '../../../../dev/testing/showApp';
import {
  SERVER_URL,
  startSignedInPhone,
} from '../../../../dev/testing/testPhone';

const TOKEN = 'ab'.repeat(16);
const LINK = `${SERVER_URL}/go/${TOKEN}`;
const RIDE_PAGE = `softpedal://rides/${RIDE_ID}`;
const ACCEPT = `POST /ride-links/${TOKEN}/accept`;
const TOMS_RIDE = sampleRide({
  organizerId: TOM.id,
  myRole: null,
  myRsvp: 'invited',
});

async function open(link, ride, answers = {}) {
  const phone = await startSignedInPhone();
  phone.server.on(`GET /rides/${RIDE_ID}`, ride);
  phone.server.on(/\/link$/, { url: LINK });
  for (const [route, answer] of Object.entries(answers))
    phone.server.on(route, answer);
  await showApp(phone, link);
  return phone;
}

const openLink = hasAccess =>
  open(LINK, TOMS_RIDE, {
    [`GET /ride-links/${TOKEN}`]: { ...TOMS_RIDE, hasAccess },
    [ACCEPT]: TOMS_RIDE,
  });

test("a leader shares the ride's link", async () => {
  const { world } = await open(RIDE_PAGE, sampleRide());
  await press('Ride link');
  await press('Share link');
  expect(world.get().handovers).toEqual([
    { to: 'share', text: expect.stringContaining(LINK) },
  ]);
});

test('a leader withdraws it', async () => {
  const { server } = await open(RIDE_PAGE, sampleRide());
  await press('Ride link');
  await press('Withdraw link');
  expect(server.callsTo(`DELETE /rides/${RIDE_ID}/link`)).toHaveLength(1);
});

test('a guest agrees, and lands on the ride', async () => {
  await openLink(false);
  await press('See the ride and answer');
  expect(await screen.findByText("I'm going")).toBeOnTheScreen();
});

test('a member goes straight to the ride', async () => {
  const { server } = await openLink(true);
  await screen.findByText("I'm going");
  expect(server.callsTo(ACCEPT)).toEqual([]);
});

test('a withdrawn link says so', async () => {
  await open(LINK, TOMS_RIDE);
  expect(await screen.findByText('This link does not work')).toBeOnTheScreen();
});

test('a rider shares a follow-me link from the dashboard', async () => {
  const phone = await phoneOnRide();
  const url = `${SERVER_URL}/follow/${TOKEN}`;
  phone.server.on(/\/follow-link$/, { url });
  await showApp(phone, LIVE_LINK);
  await press('More');
  await press('Let someone follow me');
  await press('Share link');
  expect(phone.world.get().handovers).toEqual([
    { to: 'share', text: expect.stringContaining(url) },
  ]);
});

test('the calendar is handed a subscription, not a file', async () => {
  const { world } = await open(undefined, TOMS_RIDE, {
    'POST /me/calendar-link': { url: 'https://example.org/calendar/a.ics' },
  });
  await press('Settings');
  await press(/^Calendar/);
  await press('Add to calendar');
  expect(world.get().handovers).toEqual([
    { to: 'web', text: 'webcal://example.org/calendar/a.ics' },
  ]);
});

test("someone else's ride can be reported", async () => {
  const { server } = await open(RIDE_PAGE, TOMS_RIDE, { 'POST /reports': {} });
  await press('More');
  await press('Report ride');
  await press(/Spam/, 'radio');
  await press('Send report');
  expect(server.callsTo('POST /reports')).toMatchObject([
    { body: { kind: 'ride', targetId: RIDE_ID } },
  ]);
});
