import { asSinglePage, moveBy } from '@softpedal/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import {
  HILL,
  sampleRoute,
  SQUARE,
} from '../../../../dev/testing/records/routes';
import { press, showApp, tapMap, type } from '../../../../dev/testing/showApp';
import {
  MAYA,
  serverFor,
  startSignedInPhone,
} from '../../../../dev/testing/testPhone';

const route = sampleRoute();

async function planRide(answers = {}) {
  const server = serverFor();
  server.on('GET /routes', asSinglePage([route]));
  server.on(`GET /routes/${route.id}`, route);
  server.on('GET /places/label', ({ params }) => ({
    label: params.lng === SQUARE.lng ? 'Market Square' : 'Hill Top',
  }));
  server.on('POST /rides', sampleRide());
  for (const [path, answer] of Object.entries(answers)) server.on(path, answer);
  const phone = await startSignedInPhone({ server });
  await showApp(phone);
  await press(/Plan your next ride/);
  await type('Title', 'Sunday spin');
  return phone;
}

async function chooseRoute() {
  await press(/Add a route/);
  await press(/Mill and hill/);
}

async function meetOnTheHill() {
  await press(/Set the meeting point/);
  await tapMap(HILL);
  await screen.findByDisplayValue('Hill Top');
  await press('Meet here');
}

async function saved(server, pattern = /^POST \/rides$/) {
  await press('Save');
  const call = () => server.calls.findLast(sent => pattern.test(sent.route));
  await waitFor(() => expect(call()).toBeDefined());
  return call().body;
}

test("a route's start becomes the meeting point", async () => {
  const { server } = await planRide();
  await chooseRoute();
  await screen.findByText('Market Square');
  expect(await saved(server)).toMatchObject({
    routeId: route.id,
    meetLat: SQUARE.lat,
    meetLng: SQUARE.lng,
    meetLabel: 'Market Square',
  });
});

test("an untitled ride takes its route's name", async () => {
  await planRide();
  await type('Title', '');
  await chooseRoute();
  expect(await screen.findByDisplayValue(route.name)).toBeOnTheScreen();
});

test('a title taken from a route goes with that route', async () => {
  await planRide();
  await type('Title', '');
  await chooseRoute();
  await screen.findByDisplayValue(route.name);
  await press('Remove route');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a route does not move a meeting point that was chosen', async () => {
  const { server } = await planRide();
  await meetOnTheHill();
  await chooseRoute();
  await screen.findByText(/The route starts 13\.2\skm from here/);
  expect(await saved(server)).toMatchObject({ meetLabel: 'Hill Top' });
});

test("a new ride is private and carries the phone's time zone", async () => {
  const { server } = await planRide();
  await meetOnTheHill();
  expect(await saved(server)).toMatchObject({
    visibility: 'private',
    timeZone: 'UTC',
  });
});

describe('a name typed for the meeting point', () => {
  async function renameAndMoveTo(point) {
    await planRide();
    await press(/Set the meeting point/);
    await tapMap(HILL);
    await screen.findByDisplayValue('Hill Top');
    fireEvent.changeText(screen.getByDisplayValue('Hill Top'), 'By the oak');
    await tapMap(point);
    await press('Meet here');
  }

  test('outlasts a nudge of the pin', async () => {
    await renameAndMoveTo(moveBy(HILL, { eastM: 30, northM: 0 }));
    expect(await screen.findByText('By the oak')).toBeOnTheScreen();
  });

  test('does not follow the pin to another place', async () => {
    await renameAndMoveTo(SQUARE);
    expect(await screen.findByText('Market Square')).toBeOnTheScreen();
  });
});

test('a ride is not saved without a meeting point', async () => {
  const { server } = await planRide();
  await press('Save');
  await screen.findAllByText('A ride needs a meeting point.');
  expect(server.callsTo('POST /rides')).toEqual([]);
});

test('a pace band changes the estimate', async () => {
  const paceBands = [{ name: 'Fast', minKmh: 28, maxKmh: 32 }];
  await planRide({ 'GET /groups': asSinglePage([sampleGroup({ paceBands })]) });
  await chooseRoute();
  await screen.findByText(/1\sh\s15/);
  await press('Group', 'radio');
  await press('Fast', 'radio');
  expect(screen.getByText(/57\smin/)).toBeOnTheScreen();
});

test('the draft is intact after the Paywall', async () => {
  const { server } = await planRide({
    'POST /rides': new Refusal('tier_limit', { allowance: 'rides' }),
  });
  await meetOnTheHill();
  await saved(server);
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await press('Back');
  expect(await screen.findByDisplayValue('Sunday spin')).toBeOnTheScreen();
  expect(screen.getByText('Hill Top')).toBeOnTheScreen();
});

test('a change made after a save whose answer was lost is saved too', async () => {
  const { server } = await planRide({
    'POST /rides': new Refusal('unavailable'),
  });
  await meetOnTheHill();
  await saved(server);
  server.on('POST /rides', sampleRide({ title: 'Sunday spin' }));
  await type('Title', 'Sunday hills');
  expect(await saved(server, /^PATCH \/rides/)).toMatchObject({
    title: 'Sunday hills',
  });
});

test('a meeting point inside my zone is not saved unless I agree', async () => {
  const zone = {
    ...HILL,
    id: RIDE_ID,
    userId: MAYA.id,
    name: 'Home',
    radiusM: 200,
  };
  const { runtime, server } = await planRide({
    'GET /zones': asSinglePage([zone]),
  });
  const { confirm } = runtime.device.dialogs;
  confirm.mockResolvedValue(false);
  await meetOnTheHill();
  await press('Save');
  await waitFor(() => expect(confirm).toHaveBeenCalled());
  expect(server.callsTo('POST /rides')).toEqual([]);
});

test('a draft is kept when I decide not to discard it', async () => {
  const { runtime } = await planRide();
  runtime.device.dialogs.confirm.mockResolvedValue(false);
  await press('Back');
  expect(screen.getByDisplayValue('Sunday spin')).toBeOnTheScreen();
});

test('an edit sends only the field that was edited', async () => {
  const ride = sampleRide({ timeZone: 'Pacific/Auckland' });
  const phone = await startSignedInPhone();
  phone.server.on(new RegExp(`/rides/${RIDE_ID}$`), ride);
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  await press('More');
  await press('Edit ride');
  await type('Title', 'Café run');
  const changes = await saved(phone.server, /^PATCH \/rides/);
  expect(changes).toEqual({ title: 'Café run' });
});

test('the route picker says why it cannot show more', async () => {
  await planRide({
    'GET /routes': ({ params }) =>
      params.cursor
        ? new Refusal('server_error')
        : { items: [route], nextCursor: 'more' },
  });
  await press(/Add a route/);
  await press('Show more');
  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
});

test.each([
  ['has none', asSinglePage([]), 1],
  ['could not load them', new Refusal('server_error'), 0],
])('"not in a group yet", for a rider who %s', async (_, groups, count) => {
  await planRide({ 'GET /groups': groups });
  await press('Group', 'radio');
  expect(screen.queryAllByText(/not in a group yet/)).toHaveLength(count);
});
