import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import {
  HILL,
  MILL,
  ROUTE_ID,
  sampleRoute,
  sampleStop,
  SQUARE,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import {
  startPlanningPhone,
  waypointsOn,
} from '../../../../dev/testing/routeBuilder';
import { openTab, press, showApp } from '../../../../dev/testing/showApp';

async function openCoffee(stopChanges = {}, options = {}) {
  const phone = await startPlanningPhone(options);
  const stop = sampleStop(stopChanges);
  const ride = sampleRide({ routeId: ROUTE_ID, route: sampleRoute() });
  phone.server.on('GET /rides', asSinglePage([ride]));
  phone.server.on('GET /pois', asSinglePage([stop]));
  phone.server.on(`GET /pois/${STOP_ID}`, stop);
  await showApp(phone);
  await openTab('Coffee');
  await screen.findByText('The Old Forge');
  return phone;
}

const lastSearch = ({ server }) => server.callsTo('GET /pois').at(-1).params;

test('it opens on the stops of my next ride', async () => {
  const phone = await openCoffee();
  await screen.findByText('Sat 9 Jan, 09:00');
  expect(lastSearch(phone)).toEqual({ rideId: RIDE_ID });
});

test('leaving now keeps the route and drops the ride', async () => {
  const phone = await openCoffee();
  await press('Sat 9 Jan, 09:00');
  await press('Leaving now', 'radio');
  expect(lastSearch(phone)).toEqual({ routeId: ROUTE_ID });
});

test("arriving after closing time is warned of, in the ride's time zone", async () => {
  await openCoffee({
    opening: {
      state: 'closed',
      at: '2027-01-08T22:10:00Z',
      timeZone: 'Pacific/Auckland',
      changesAt: null,
    },
  });
  expect(screen.getByText(/Closed at 11:10/)).toBeOnTheScreen();
});

test('a closed stop that is on no route names no time of arrival', async () => {
  const opening = { ...sampleStop().opening, state: 'closed' };
  await openCoffee({ alongM: undefined, distanceM: 130, opening });
  expect(screen.getByText(/Closed$/)).toBeOnTheScreen();
});

test('arriving just before closing time is warned of', async () => {
  await openCoffee({
    opening: { ...sampleStop().opening, changesAt: '2027-01-09T09:45:00Z' },
  });
  expect(screen.getByText(/Closing soon/)).toBeOnTheScreen();
});

test('a recommended stop says why', async () => {
  const recommendation = { rank: 1, reasons: ['savedByRiders', 'nearMiddle'] };
  await openCoffee({ savedCount: 14, recommendation });
  expect(
    screen.getByText(/Saved by 14 riders · Near halfway/)
  ).toBeOnTheScreen();
});

test('near me asks for one kind of stop around my position', async () => {
  const phone = await openCoffee();
  await press('Near me', 'radio');
  await press('Water', 'radio');
  expect(lastSearch(phone)).toEqual({ lat: 50, lng: 8, category: 'water' });
});

test('near me follows me when I come back to the tab', async () => {
  const phone = await openCoffee();
  await press('Near me', 'radio');
  await openTab('Home');
  await act(async () => phone.world.set({ position: HILL }));
  await openTab('Coffee');
  expect(lastSearch(phone)).toEqual(HILL);
});

test('near me says so when its opening hours cannot be refreshed', async () => {
  const { server } = await openCoffee();
  await press('Near me', 'radio');
  await openTab('Home');
  server.on('GET /pois', new Refusal('server_error'));
  await openTab('Coffee');
  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
});

test('near me with location refused leads to Settings', async () => {
  const { world } = await openCoffee(
    {},
    { world: { locationPermission: 'refused' } }
  );
  await press('Near me', 'radio');
  await press('Use my location');
  expect(world.get().handovers).toMatchObject([{ to: 'settings' }]);
});

test("a stop's page gives the hours as they stand on its door", async () => {
  const spans = [{ fromMinute: 510, toMinute: 960, isCertain: true }];
  await openCoffee({ week: [{ date: '2027-01-09', spans }] });
  await press(/The Old Forge/);
  expect(await screen.findByText('08:30 – 16:00')).toBeOnTheScreen();
});

test('Call dials the stop', async () => {
  const { world } = await openCoffee();
  await press(/The Old Forge/);
  await press('Call');
  expect(world.get().handovers).toEqual([
    { to: 'call', text: '+44 1632 960001' },
  ]);
});

test('a stop near me can be added to a route that I pick', async () => {
  const phone = await openCoffee();
  await press('Near me', 'radio');
  await press(/The Old Forge/);
  await press('Add as waypoint');
  await press('To a saved route');
  await press(/Mill and hill/);
  await screen.findByText('Save route');
  expect(waypointsOn(phone)).toMatchObject([
    SQUARE,
    { poiId: STOP_ID },
    MILL,
    HILL,
  ]);
});
