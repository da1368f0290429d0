import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import {
  HILL,
  MILL,
  planThrough,
  sampleStop,
  SQUARE,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import {
  startPlanningPhone,
  straightPlan,
  waypointsOn,
} from '../../../../dev/testing/routeBuilder';
import {
  openTab,
  press,
  showApp,
  tapMap,
  type,
} from '../../../../dev/testing/showApp';
import { serverFor } from '../../../../dev/testing/testPhone';

async function openBuilder(options = {}) {
  const phone = await startPlanningPhone(options);
  await showApp(phone);
  await openTab('Routes');
  await press('Build a route');
  return phone;
}

async function saveAs(name, visibility = /Private/) {
  await press('Save route');
  await type('Name', name);
  await press(visibility, 'radio');
  await press('Save');
}

test('the builder asks for the position once as it opens', async () => {
  const phone = await startPlanningPhone();
  await showApp(phone);
  await openTab('Routes');
  const current = jest.spyOn(phone.runtime.device.location, 'current');
  await press('Build a route');
  expect(current).toHaveBeenCalledTimes(1);
});

test('a slow answer never overwrites a newer one', async () => {
  const { server } = await openBuilder();
  let answerLate;
  server.on(
    'POST /routes/plan',
    () => new Promise(resolve => (answerLate = resolve))
  );
  await tapMap(SQUARE, MILL);
  server.on('POST /routes/plan', straightPlan);
  await tapMap(HILL);
  await screen.findByLabelText('Distance: 18.3 km');

  await act(async () => answerLate(planThrough([SQUARE, MILL])));
  await press('Turns', 'radio');
  expect(screen.getByLabelText('Distance: 18.3 km')).toBeOnTheScreen();
});

test('a waypoint off the map is marked, and the area is named', async () => {
  const { server } = await openBuilder();
  const details = { waypointIndex: 1, area: 'Isle of Merrow' };
  server.on('POST /routes/plan', new Refusal('waypoint_off_map', details));
  await tapMap(SQUARE, MILL);
  expect(await screen.findByText(/covers Isle of Merrow/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Waypoint 2, cannot be reached')
  ).toBeOnTheScreen();
});

test('a change that could not be planned cannot be saved', async () => {
  const { world } = await openBuilder();
  await tapMap(SQUARE, MILL);
  await screen.findByLabelText('Distance: 11.1 km');
  await act(async () => world.set({ airplaneMode: true }));
  await tapMap(HILL);
  await screen.findByText("Can't connect");
  expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
});

test('a ferry on the way gets a note', async () => {
  const { server } = await openBuilder();
  const notes = [{ kind: 'ferry', alongM: 4200, distanceM: 300 }];
  server.on('POST /routes/plan', { ...planThrough([SQUARE, MILL]), notes });
  await tapMap(SQUARE, MILL);
  expect(await screen.findByText(/Ferry at km 4.2/)).toBeOnTheScreen();
});

test('a stop from the list joins the leg that passes it', async () => {
  const phone = await openBuilder();
  await tapMap(SQUARE, MILL, HILL);
  await press('Add The Old Forge');
  expect(waypointsOn(phone)).toMatchObject([
    SQUARE,
    { poiId: STOP_ID },
    MILL,
    HILL,
  ]);
});

test('a stop that a crowded list leaves out is shown on request', async () => {
  const { server } = await openBuilder();
  const inOneTown = Array.from({ length: 13 }, (_, index) =>
    sampleStop({ id: `stop-${index}`, name: `Café ${index}` })
  );
  server.on('POST /pois/along', asSinglePage(inOneTown));
  await tapMap(SQUARE, MILL);
  await screen.findByText('Café 0');
  expect(screen.queryByText('Café 1')).toBeNull();

  await press('All 13 stops');
  expect(screen.getByText('Café 1')).toBeOnTheScreen();
});

test('a route refused at the free limit is still there after a restart', async () => {
  const phone = await openBuilder();
  phone.server.on(
    'POST /routes',
    new Refusal('tier_limit', { allowance: 'routes' })
  );
  await tapMap(SQUARE, MILL, HILL);
  await saveAs('Eleventh');
  await screen.findAllByText('Softpedal Plus');
  screen.unmount();
  await phone.runtime.flush();

  await showApp(await phone.relaunch());
  await openTab('Routes');
  await press('Continue');
  expect(await screen.findByLabelText('Distance: 18.3 km')).toBeOnTheScreen();
});

test('a second try corrects a first one that arrived unanswered', async () => {
  const { server } = await openBuilder();
  server.on(/^PATCH \/routes\//, {});
  await tapMap(SQUARE, HILL);
  await saveAs('Mill and hill');
  await screen.findByText('Saved to your routes');
  const correction = server.calls.find(({ route }) =>
    route.startsWith('PATCH /routes')
  );
  expect(correction.body.waypoints).toEqual([SQUARE, HILL]);
});

test('a route through my zone is not made public unless I agree', async () => {
  const server = serverFor();
  const home = { id: STOP_ID, name: 'Home', lat: 50.05, lng: 8, radiusM: 200 };
  server.on('GET /zones', asSinglePage([home]));
  const confirm = jest.fn(async () => false);
  await openBuilder({ server, device: { dialogs: { confirm } } });
  await tapMap(SQUARE, MILL);
  await saveAs('Past my door', /Public/);
  expect(confirm.mock.calls[0][0].message).toContain('Home');
  expect(server.callsTo('POST /routes')).toEqual([]);
});

test('My location says so when the phone has no fix', async () => {
  await openBuilder({ world: { position: null } });
  await press('My location');
  expect(screen.getByText('Your position is not known.')).toBeOnTheScreen();
});

test('a new route is planned on quiet roads', async () => {
  const { server } = await openBuilder();
  await tapMap(SQUARE, MILL);
  await screen.findByLabelText('Distance: 11.1 km');
  expect(server.callsTo('POST /routes/plan')[0].body.roads).toBe('quiet');
});

test('a route that was switched to Direct is saved as Direct', async () => {
  const { server } = await openBuilder();
  await tapMap(SQUARE, MILL, HILL);
  await press('Direct', 'radio');
  await saveAs('Mill and hill');
  await screen.findByText('Saved to your routes');
  expect(server.callsTo('POST /routes')[0].body.roads).toBe('direct');
});

test('a few metres of main road are not shown as none', async () => {
  const { server } = await openBuilder();
  const stretches = [
    { kind: 'mainRoad', alongM: 0, distanceM: 40 },
    { kind: 'lane', alongM: 40, distanceM: 11_080 },
  ];
  server.on('POST /routes/plan', { ...planThrough([SQUARE, MILL]), stretches });
  await tapMap(SQUARE, MILL);
  expect(await screen.findByText('<1% main roads')).toBeOnTheScreen();
});

test('a café that is picked by search is a stop of the route', async () => {
  const phone = await openBuilder();
  const place = {
    ...MILL,
    label: 'The Old Forge',
    kind: 'stop',
    poiId: STOP_ID,
  };
  phone.server.on('GET /places', asSinglePage([place]));
  await type('Search a place', 'forge');
  await press('The Old Forge');
  expect(waypointsOn(phone)).toEqual([{ ...MILL, poiId: STOP_ID }]);
});

test('a route can be shared with one of my groups', async () => {
  const { server } = await openBuilder();
  const group = sampleGroup();
  server.on('GET /groups', asSinglePage([group]));
  await tapMap(SQUARE, MILL);
  await saveAs('Club run', new RegExp(group.name));
  expect(server.callsTo('POST /routes')[0].body).toMatchObject({
    visibility: 'group',
    groupId: group.id,
  });
});
