import { LIMITS, asSinglePage } from '@softpedal/shared';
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

function withFile(file) {
  const pick = async () => ({ name: 'Club run.gpx', sizeBytes: 3, ...file });
  return { device: { documents: { pick } } };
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

test('Export hands a GPX file with the name of the route to the share sheet', async () => {
  const { world } = await openLibrary();
  await chooseFromMenu('Export GPX');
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

test('a GPX file past the limit is refused unread', async () => {
  const readBytes = jest.fn();
  await openLibrary(withFile({ sizeBytes: LIMITS.fileBytes + 1, readBytes }));
  await press('Import a GPX file');
  await screen.findByText('A file can be up to 25 MB.');
  expect(readBytes).not.toHaveBeenCalled();
});

test("only the file's own bytes are sent, even from a larger buffer", async () => {
  const readBytes = async () => Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4);
  const { server } = await openLibrary(withFile({ readBytes }));
  await press('Import a GPX file');
  const [{ body }] = server.callsTo('POST /routes/import');
  expect([...new Uint8Array(body)]).toEqual([1, 2, 3]);
});

test('a refused GPX file names the cause', async () => {
  const { server } = await openLibrary(
    withFile({ readBytes: async () => Uint8Array.of(1) })
  );
  server.on(
    'POST /routes/import',
    new Refusal('gpx_separate_routes', { count: 2 })
  );
  await press('Import a GPX file');
  expect(await screen.findByText(/holds 2 separate routes/)).toBeOnTheScreen();
});
