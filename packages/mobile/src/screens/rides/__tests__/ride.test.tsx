import { asSinglePage } from '@softpedal/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  RIDE_ID,
  sampleAttendee,
  sampleRide,
  TOM,
} from '../../../../dev/testing/records/rides';
import {
  MILL,
  sampleRoute,
  sampleStop,
  SQUARE,
  STOP_ID,
} from '../../../../dev/testing/records/routes';
import { press, showApp } from '../../../../dev/testing/showApp';
import { MAYA, startSignedInPhone } from '../../../../dev/testing/testPhone';

const PATH = `/rides/${RIDE_ID}`;
const INVITED = { organizerId: TOM.id, myRsvp: 'invited' };

async function openRide(changes = {}, answers = {}) {
  const phone = await startSignedInPhone();
  phone.server.on(`GET ${PATH}`, sampleRide(changes));
  for (const [route, answer] of Object.entries(answers))
    phone.server.on(route, answer);
  await showApp(phone, `softpedal://rides/${RIDE_ID}`);
  await screen.findByText('Saturday café loop');
  return phone;
}

function openRideWithCafe(opening, changes = { planned: true }) {
  const route = sampleRoute({
    waypoints: [SQUARE, { ...MILL, poiId: STOP_ID }],
  });
  const stop = sampleStop({
    ...changes,
    opening: { ...sampleStop().opening, ...opening },
  });
  return openRide(
    { route, routeId: route.id },
    { [`GET /routes/${route.id}`]: route, 'GET /pois': asSinglePage([stop]) }
  );
}

test('the café stop says when the group arrives', async () => {
  await openRideWithCafe({ latestAt: '2027-01-09T10:05:00Z' });
  expect(
    await screen.findByText(/^km\s6 · arrive 09:35 to 10:05$/)
  ).toBeOnTheScreen();
});

test('with no planned stop, the best one is suggested', async () => {
  await openRideWithCafe({}, { recommendation: { rank: 1, reasons: [] } });
  expect(await screen.findByText(/^Suggested stop/)).toBeOnTheScreen();
});

test('a café that is closed on arrival is flagged', async () => {
  await openRideWithCafe({ state: 'closed' });
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('a ride abroad shows its time by the clock there', async () => {
  await openRide({ timeZone: 'Pacific/Chatham' });
  expect(screen.getByText(/22:45 local time/)).toBeOnTheScreen();
});

test("the meeting point opens the phone's maps", async () => {
  const { world } = await openRide();
  await press(/Market Square/);
  expect(world.get().handovers).toMatchObject([{ to: 'maps' }]);
});

test('an answer shows before the server has taken it', async () => {
  await openRide(INVITED, {
    [`PUT ${PATH}/rsvp`]: () => new Promise(() => null),
  });
  const going = screen.getByRole('radio', { name: "I'm going" });
  fireEvent.press(going);
  await waitFor(() => expect(going).toBeChecked());
});

test('a refused answer is taken back, with the reason', async () => {
  await openRide(INVITED, { [`PUT ${PATH}/rsvp`]: new Refusal('ride_full') });
  await press("I'm going", 'radio');
  await screen.findByText('This ride is full.');
  expect(screen.getByRole('radio', { name: "I'm going" })).not.toBeChecked();
});

test('a ride that the organizer cancels can no longer be started', async () => {
  const cancelled = sampleRide({ state: 'cancelled' });
  const { server } = await openRide();
  server.on(`POST ${PATH}/cancel`, () => {
    server.on(`GET ${PATH}`, cancelled);
    return cancelled;
  });
  await press('More');
  await press('Cancel ride');
  await press('Cancel ride');
  await screen.findByText('This ride was cancelled.');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('a ride that was finished days early is offered a new date', async () => {
  await openRide({ state: 'finished' });
  await press('New date');
  expect(await screen.findByText('Edit ride')).toBeOnTheScreen();
});

test('deleting a ride returns to the tabs', async () => {
  await openRide({}, { [`DELETE ${PATH}`]: {} });
  await press('More');
  await press('Delete ride');
  expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
});

test('the organizer can remove a rider', async () => {
  const removal = `DELETE ${PATH}/attendees/${TOM.id}`;
  const { server } = await openRide({}, { [removal]: {} });
  await press('2 going');
  await press('Options for Tom Baker');
  await press('Remove Tom Baker');
  expect(server.callsTo(removal)).toHaveLength(1);
});

test('a rider who is going can watch while the others ride', async () => {
  await openRide({ organizerId: TOM.id, state: 'active' });
  expect(screen.getByRole('button', { name: 'Watch live' })).toBeOnTheScreen();
});

describe('Everyone home', () => {
  const HOME = `GET ${PATH}/home`;
  const check = (rider, changes) => ({
    ...rider,
    userId: rider.id,
    status: 'finished',
    sos: false,
    at: null,
    tick: null,
    phone: null,
    emergencyContact: null,
    ...changes,
  });
  const withTom = changes => asSinglePage([check(MAYA), check(TOM, changes)]);
  const openWithTom = changes =>
    openRide({ state: 'active' }, { [HOME]: withTom(changes) });

  test('names the rider who has gone silent', async () => {
    await openWithTom({ status: 'silent' });
    await screen.findByText('1 gone silent · 1 finished');
    expect(screen.getByText('Tom Baker')).toBeOnTheScreen();
  });

  test('is complete once a rider with no app is ticked off', async () => {
    const { server } = await openWithTom({ status: 'notStarted' });
    server.on(`PUT ${PATH}/home/${TOM.id}`, ({ body }) => {
      server.on(HOME, withTom({ status: 'notStarted', ...body }));
      return {};
    });
    await screen.findByText('1 not started · 1 finished');
    await press('Tick off Tom Baker');
    expect(
      await screen.findByText('All accounted for · 1 finished · 1 ticked off')
    ).toBeOnTheScreen();
  });

  test('calls the emergency contact of a rider who opted in', async () => {
    const { world } = await openWithTom({
      status: 'silent',
      emergencyContact: { name: 'Sue', phone: '07700 900123' },
    });
    await press(/^Tom Baker/);
    await press('Call Sue (emergency contact)');
    expect(world.get().handovers).toMatchObject([
      { text: expect.stringContaining('07700900123') },
    ]);
  });
});

test.each([
  ['invited', 'Invitations sent'],
  ['declined', 'Nobody new was invited.'],
])(
  'asking a rider who declined, and who then is %s, says "%s"',
  async (rsvp, words) => {
    const withTom = answer => ({
      attendees: [{ ...sampleAttendee(TOM), rsvp: answer }],
    });
    await openRide(withTom('declined'), {
      'GET /friends': asSinglePage([TOM]),
      [`POST ${PATH}/invitations`]: sampleRide(withTom(rsvp)),
    });
    await press('Invite');
    await press('Tom Baker', 'checkbox');
    await press('Send invitations');
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
);
