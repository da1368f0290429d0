import { asSinglePage } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { TOM } from '../../../../dev/testing/records/rides';
import {
  HILL,
  ROUTE_ID,
  sampleRoute,
} from '../../../../dev/testing/records/routes';
import {
  startPlanningPhone,
  waypointsOn,
} from '../../../../dev/testing/routeBuilder';
import {
  openTab,
  press,
  showApp,
  tapMap,
} from '../../../../dev/testing/showApp';
import { MAYA } from '../../../../dev/testing/testPhone';

async function openLibrary(options = {}) {
  const phone = await startPlanningPhone(options);
  await showApp(phone);
  await openTab('Routes');
  return phone;
}

async function chooseFromMenu(item) {
  await press(/Mill and hill/);
  await press('More');
  await press(item);
}

async function save() {
  await press('Save route');
  await press('Save');
  await screen.findByText('Saved to your routes');
}

test('an empty list says so', async () => {
  const { server } = await openLibrary();
  server.on('GET /routes', asSinglePage([]));
  await press('Community', 'radio');
  expect(await screen.findByText('No community routes yet')).toBeOnTheScreen();
});

test("a filter is round in the rider's units, and asks in metres", async () => {
  const { server } = await openLibrary({ user: { ...MAYA, units: 'mi' } });
  await press('Filters');
  await press('Under 20 mi', 'radio');
  expect(server.callsTo('GET /routes').at(-1).params.maxDistanceM).toBe(32_187);
});

test('a route that was opened once opens with no signal', async () => {
  const phone = await openLibrary();
  await press(/Mill and hill/);
  await screen.findByText('Plan a ride');
  screen.unmount();
  await phone.runtime.flush();

  const offline = await phone.relaunch();
  offline.world.set({ airplaneMode: true });
  await showApp(offline);
  await openTab('Routes');
  await press(/Mill and hill/);
  expect(await screen.findByLabelText('Climb: 200 m')).toBeOnTheScreen();
});

test('an edit is saved over the same route', async () => {
  const { server } = await openLibrary();
  await chooseFromMenu('Edit route');
  await press('Close the loop');
  await save();
  const [{ body }] = server.callsTo(`PATCH /routes/${ROUTE_ID}`);
  expect(body.waypoints).toHaveLength(4);
});

test('an edit of a route that was deleted meanwhile is saved as a new one', async () => {
  const { server } = await openLibrary();
  server.on(`PATCH /routes/${ROUTE_ID}`, new Refusal('not_found'));
  await chooseFromMenu('Edit route');
  await save();
  expect(server.callsTo('POST /routes')).toHaveLength(1);
});

test('saving a deleted route twice makes one new route', async () => {
  const { server } = await openLibrary();
  server.on(`PATCH /routes/${ROUTE_ID}`, new Refusal('not_found'));
  server.on('POST /routes', new Refusal('unavailable'));
  await chooseFromMenu('Edit route');
  await press('Save route');
  await press('Save');
  await press('Save');
  const [first, second] = server.callsTo('POST /routes');
  expect(second.body.id).toBe(first.body.id);
});

test("a copy of someone else's route is saved as a new one", async () => {
  const { server } = await openLibrary();
  server.on(
    `GET /routes/${ROUTE_ID}`,
    sampleRoute({ ownerId: TOM.id, owner: TOM })
  );
  await chooseFromMenu('Make a copy');
  await save();
  expect(server.callsTo('POST /routes')[0].body.id).not.toBe(ROUTE_ID);
});

test('deleting a route goes back to the library', async () => {
  const { server } = await openLibrary();
  await chooseFromMenu('Delete route');
  await screen.findByText('Community');
  expect(server.callsTo(`DELETE /routes/${ROUTE_ID}`)).toHaveLength(1);
});

test('a route goes to the share sheet as a file with its name', async () => {
  const { world } = await openLibrary();
  await press(/Mill and hill/);
  await press(/^Send to bike computer/);
  await press(/^GPX track/);
  expect(world.get().handovers).toEqual([
    { to: 'share', text: 'exports/Mill-and-hill.gpx' },
  ]);
});

test('a new route replaces unsaved work only if the rider agrees', async () => {
  const phone = await openLibrary({
    device: { dialogs: { confirm: async () => false } },
  });
  await press('Build a route');
  await tapMap(HILL);
  await press('Back');
  await press('Build a route');
  expect(waypointsOn(phone)).toEqual([HILL]);
});
