import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import {
  RIDE_ID,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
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
import { openTab, press, showApp, type } from '../../../../dev/testing/showApp';

async function openCoffee(stopChanges = {}, options = {}) {
  const phone = await startPlanningPhone(options);
  const stop = sampleStop(stopChanges);
  const ride = sampleRide({ routeId: ROUTE_ID, route: sampleRoute() });
  phone.server.on('GET /rides', asSinglePage([ride]));
  phone.server.on(new RegExp(` /rides/${RIDE_ID}$`), ride);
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

test('a café that is open now but closed on arrival says closed on its page', async () => {
  const opening = { ...sampleStop().opening, state: 'closed' };
  const { server } = await openCoffee({ opening });
  server.on(`GET /pois/${STOP_ID}`, sampleStop());
  await press('Sat 9 Jan, 09:00');
  await press('Leaving now', 'radio');
  await press(/The Old Forge/);
  expect(await screen.findByText(/^Closed when you arrive/)).toBeOnTheScreen();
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

test.each([
  ["someone else's route", { ownerId: TOM.id, owner: TOM }],
  ['a deleted route', { deleted: true }],
])(
  'a stop added to a ride on %s puts the ride on a private copy',
  async (_, changes) => {
    const { server } = await openCoffee();
    server.on(
      `GET /routes/${ROUTE_ID}`,
      sampleRoute({ visibility: 'public', ...changes })
    );
    server.on(/^PATCH \/routes\//, {});
    await press(/The Old Forge/);
    await press('Add as waypoint');
    await press('Save route');
    await press('Save');
    await screen.findByText(/The ride now takes this route/);
    const [{ body: copy }] = server.callsTo('POST /routes');
    expect(copy.visibility).toBe('private');
    expect(server.callsTo(`PATCH /rides/${RIDE_ID}`)[0].body).toEqual({
      routeId: copy.id,
    });
  }
);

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

test('a note for my group takes its room and a day of hours', async () => {
  const { server } = await openCoffee();
  const group = sampleGroup();
  const call = `PUT /pois/${STOP_ID}/notes/${group.id}`;
  server.on('GET /groups', asSinglePage([group]));
  server.on(call, {});
  await press(/The Old Forge/);
  await press(/Add what your group knows/);
  await type('Room for how many riders', ' 20');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('radio', { name: 'Open' })[5])
  );
  await press('Save');
  expect(server.callsTo(call)[0].body).toEqual({
    hours: { Sa: { from: '09:00', to: '16:00' } },
    phone: null,
    seats: 20,
    remark: '',
  });
});

test('saving a note keeps what another member has changed meanwhile', async () => {
  const group = sampleGroup();
  const note = {
    groupId: group.id,
    groupName: group.name,
    hours: {},
    phone: null,
    seats: 8,
    remark: 'Good cake',
    author: TOM,
    updatedAt: '2027-01-02T09:00:00Z',
  };
  const { clock, server } = await openCoffee({ notes: [note] });
  const call = `PUT /pois/${STOP_ID}/notes/${group.id}`;
  server.on(call, {});
  await press(/The Old Forge/);
  await press(/Good cake/);
  await type('Room for how many riders', '20');

  const notes = [{ ...note, remark: 'Cash only' }];
  server.on(`GET /pois/${STOP_ID}`, sampleStop({ notes }));
  await act(async () => {
    server.sockets.broadcast({ type: 'changed', topics: ['stops'] });
    await clock.skip(3000);
  });
  await press('Save');

  expect(server.callsTo(call)).toMatchObject([
    { body: { seats: 20, remark: 'Cash only' } },
  ]);
});
