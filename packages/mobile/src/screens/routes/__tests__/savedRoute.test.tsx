import { asSinglePage } from '@softpedal/shared';
import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { TOM } from '../../../../dev/testing/records/rides';
import {
  ROUTE_ID,
  sampleRoute,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import { startPlanningPhone } from '../../../../dev/testing/routeBuilder';
import {
  openTab,
  press,
  showApp,
  tapMap,
  type,
} from '../../../../dev/testing/showApp';
import { serverFor } from '../../../../dev/testing/testPhone';

const HOME = { lat: 50.2, lng: 8.2 };

/** Gives what was saved over the route. The rider says no to every question. */
async function openRoute(changes = {}, answers = {}) {
  const server = serverFor();
  const zone = { ...HOME, id: STOP_ID, name: 'Home', radiusM: 200 };
  server.on('GET /zones', asSinglePage([zone]));
  const device = { dialogs: { confirm: async () => false } };
  const phone = await startPlanningPhone({ server, device });
  server.on(`GET /routes/${ROUTE_ID}`, sampleRoute(changes));
  for (const [call, answer] of Object.entries(answers)) server.on(call, answer);
  await showApp(phone);
  await openTab('Routes');
  await press(/Mill and hill/);
  return () =>
    server.callsTo(`PATCH /routes/${ROUTE_ID}`).map(call => call.body);
}

async function editAndSave(edit) {
  await press('More');
  await press('Edit route');
  await edit();
  await press('Save route');
  await press('Save');
}

test('a private route on my ride is not led into my zone unless I agree', async () => {
  const saves = await openRoute({ onMyRides: true });
  await editAndSave(() => tapMap(HOME));
  expect(saves()).toEqual([]);
});

test('a private route on no ride is led there with no question', async () => {
  const saves = await openRoute();
  await editAndSave(() => tapMap(HOME));
  expect(saves()).toHaveLength(1);
});

test('an imported line takes a stop without being reshaped', async () => {
  const saves = await openRoute({ waypoints: [] });
  await editAndSave(() => press('Add The Old Forge'));
  expect(saves()).toMatchObject([
    { polyline: sampleRoute().polyline, stopIds: [STOP_ID] },
  ]);
});

test('a route is renamed and made private without its line', async () => {
  const saves = await openRoute({ visibility: 'public' });
  await press('More');
  await press('Name and sharing');
  await type('Name', 'Holiday loop');
  await press(/Private/, 'radio');
  await press('Save');
  expect(saves()).toEqual([{ name: 'Holiday loop', visibility: 'private' }]);
});

test('a line that is not on our map says so', async () => {
  const steps = ['start', 'arrive'].map(manoeuvre => ({
    manoeuvre,
    roadName: null,
    alongM: 0,
  }));
  await openRoute({ steps, stretches: [] });
  expect(await screen.findByText(/not on our map/)).toBeOnTheScreen();
});

test('a route shows its own stop when the list of stops cannot be had', async () => {
  const stop = { poiId: STOP_ID, name: 'The Old Forge' };
  const steps = [{ manoeuvre: 'stop', stop, alongM: 500, distanceM: 0 }];
  await openRoute({ steps }, { 'GET /pois': new Refusal('server_error') });
  expect(await screen.findByText('Stop at The Old Forge')).toBeOnTheScreen();
});

test("no ride is offered on someone else's private route", async () => {
  await openRoute({ ownerId: TOM.id, owner: TOM });
  await screen.findByText('Start solo ride');
  expect(screen.queryByText('Plan a ride')).toBeNull();
});

test('a new name is not dropped unless I agree', async () => {
  await openRoute();
  await press('More');
  await press('Name and sharing');
  await type('Name', 'Holiday loop');
  await press('Close');
  expect(screen.getByDisplayValue('Holiday loop')).toBeOnTheScreen();
});
