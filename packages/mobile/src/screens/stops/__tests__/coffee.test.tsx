import { asSinglePage } from '@softpedal/shared';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { RIDE_ID, sampleRide } from '../../../../dev/testing/records/rides';
import {
  HILL,
  ROUTE_ID,
  sampleStop,
} from '../../../../dev/testing/records/routes';
import { startPlanningPhone } from '../../../../dev/testing/routeBuilder';
import { openTab, press, showApp } from '../../../../dev/testing/showApp';
import { openCoffee } from './openCoffee';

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

test("arriving after closing time is warned of, by the stop's own clocks", async () => {
  await openCoffee({
    opening: {
      state: 'closed',
      at: '2027-01-08T22:10:00Z',
      latestAt: '2027-01-08T22:10:00Z',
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

test('a café that closes within the arrival window says when', async () => {
  await openCoffee({
    opening: {
      ...sampleStop().opening,
      state: 'closing',
      latestAt: '2027-01-09T10:15:00Z',
      changesAt: '2027-01-09T10:00:00Z',
    },
  });
  expect(
    screen.getByText(/Arrive 09:35 to 10:15 · Open until 10:00/)
  ).toBeOnTheScreen();
});

test('a planned stop is listed whatever the filter', async () => {
  await openCoffee({ planned: true });
  await press('Water', 'radio');
  expect(screen.getByText('The Old Forge')).toBeOnTheScreen();
});

test('a route that was deleted is let go of', async () => {
  const phone = await startPlanningPhone();
  await showApp(phone);
  await openTab('Routes');
  await press(/Mill and hill/);
  await press('See what is open when you arrive');
  await openTab('Routes');
  await press(/Mill and hill/);
  await press('More');
  phone.server.on('GET /routes', asSinglePage([]));
  phone.server.on(`GET /routes/${ROUTE_ID}`, new Refusal('not_found'));
  await press('Delete route');
  await openTab('Coffee');
  expect(await screen.findByText(/^Choose a route to see/)).toBeOnTheScreen();
});

test('a cancelled ride is not taken for my next one', async () => {
  const phone = await startPlanningPhone();
  const ride = sampleRide({ routeId: ROUTE_ID, state: 'cancelled' });
  phone.server.on('GET /rides', asSinglePage([ride]));
  await showApp(phone);
  await openTab('Coffee');
  await screen.findByText('The Old Forge');
  expect(lastSearch(phone)).toEqual({ routeId: ROUTE_ID });
});
