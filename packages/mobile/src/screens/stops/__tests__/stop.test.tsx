import { asSinglePage } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sampleGroup } from '../../../../dev/testing/records/groups';
import { RIDE_ID, TOM } from '../../../../dev/testing/records/rides';
import {
  HILL,
  MILL,
  ROUTE_ID,
  sampleRoute,
  sampleStop,
  SQUARE,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import { waypointsOn } from '../../../../dev/testing/routeBuilder';
import { press, type } from '../../../../dev/testing/showApp';
import { openCoffee } from './openCoffee';

test("a stop's page gives the hours as they stand on its door", async () => {
  const spans = [{ fromMinute: 510, toMinute: 960, isCertain: true }];
  await openCoffee({ week: [{ date: '2027-01-09', spans }] });
  await press(/The Old Forge/);
  expect(await screen.findByText('08:30 – 16:00')).toBeOnTheScreen();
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

test('Call dials the stop', async () => {
  const { world } = await openCoffee();
  await press(/The Old Forge/);
  await press('Call');
  expect(world.get().handovers).toEqual([
    { to: 'call', text: '+441632960001' },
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
