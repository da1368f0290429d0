import { asSinglePage, encodeLine } from '@softpedal/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import { sampleChannel } from '../../../../dev/testing/records/chat';
import {
  ANA,
  LIVE_LINK,
  onRoad,
  phoneAtRoadside,
  phoneOnRide,
  sendRiders,
} from '../../../../dev/testing/records/liveRide';
import {
  RIDE_ID,
  sampleAttendee,
  TOM,
} from '../../../../dev/testing/records/rides';
import { press, showApp } from '../../../../dev/testing/showApp';
import { MAYA, SERVER_URL } from '../../../../dev/testing/testPhone';
import { queueSignal } from '../../../outbox/signals';
import { showRiders } from './showRiders';

const LONG_AGO = '2020-01-01T09:00:00.000Z';

const sentSignals = ({ server }) =>
  server.callsTo(`PUT /rides/${RIDE_ID}/signal`).map(({ body }) => body.signal);

describe('a signal', () => {
  test('is sent in two taps, and taken back in one', async () => {
    const phone = await showRiders();
    await press('Signal');
    await press('Mechanical');
    expect(screen.getByText(/shows to everyone/)).toBeOnTheScreen();
    await press('Take it back');
    expect(sentSignals(phone)).toEqual(['mechanical', null]);
  });

  test('says so while it has not been sent', async () => {
    const { world } = await showRiders();
    await act(async () => world.set({ airplaneMode: true }));
    await press('Signal');
    await press('Wait for me');
    expect(screen.getByText(/^Not sent yet/)).toBeOnTheScreen();
  });

  test('says so when it is refused', async () => {
    const { server } = await showRiders();
    server.on(`PUT /rides/${RIDE_ID}/signal`, new Refusal('forbidden'));
    await press('Signal');
    await press('Wait for me');
    expect(await screen.findByText(/^Not sent. Nobody/)).toBeOnTheScreen();
  });

  test('that is taken back with no signal stays until that has arrived', async () => {
    const attendees = [{ ...sampleAttendee(MAYA), signal: 'mechanical' }];
    const { world } = await showRiders([], { attendees });
    await act(async () => world.set({ airplaneMode: true }));
    await press('Take it back');
    expect(screen.getByText(/^Not taken back yet/)).toBeOnTheScreen();
  });

  test('ends by itself once I ride with the group again', async () => {
    const phone = await phoneOnRide();
    const polyline = encodeLine([onRoad(5000), onRoad(9000)]);
    await phone.clock.skip(3000);
    await queueSignal(phone.runtime, RIDE_ID, 'mechanical');
    phone.world.set({ journey: { polyline, alongM: 0, speedKmh: 25 } });
    for (let second = 0; second < 60; second += 5) {
      sendRiders(phone, [TOM, 5000 + 7 * second, { speedKmh: 25 }]);
      await phone.clock.skip(5000);
    }
    expect(sentSignals(phone)).toEqual(['mechanical', null]);
  });

  test('of another rider has a banner, in place of "may need help"', async () => {
    await showRiders([
      [TOM, 3600, { signal: 'mechanical' }],
      [ANA, 3610],
    ]);
    expect(screen.getByText('Tom has a mechanical')).toBeOnTheScreen();
    expect(screen.getByText('1.4 km behind · with Ana')).toBeOnTheScreen();
    expect(screen.queryByText(/may need help/i)).toBeNull();
  });

  test('of another rider counts a crowd that waits with them', async () => {
    await showRiders([
      [TOM, 3600, { signal: 'mechanical' }],
      [ANA, 3610],
      [{ id: 'ben' }, 3610],
      [{ id: 'cy' }, 3610],
    ]);
    expect(screen.getByText(/· with 3 others$/)).toBeOnTheScreen();
  });

  test('"Running late" is sent from the ride’s page before Start', async () => {
    const phone = await phoneAtRoadside({ startsAt: LONG_AGO, routeId: null });
    await showApp(phone, `softpedal://rides/${RIDE_ID}`);
    const late = await screen.findByLabelText('Running late');
    await act(async () => fireEvent(late, 'valueChange', true));
    expect(sentSignals(phone)).toEqual(['late']);
  });
});

test('the sheet of signals also shares a follow-me link', async () => {
  const { server, world } = await showRiders();
  const url = `${SERVER_URL}/follow/token`;
  server.on(`POST /rides/${RIDE_ID}/follow-link`, { url });
  await press('Signal');
  await press(/^Let someone follow me/);
  await press('Share link');
  expect(world.get().handovers).toEqual([
    { to: 'share', text: expect.stringContaining(url) },
  ]);
});

describe('a rider with no place', () => {
  test('is not promised before Start that the others will see them', async () => {
    const full = {
      organizerId: TOM.id,
      myRole: null,
      myGroupRole: null,
      myRsvp: 'waitlisted',
      maxRiders: 1,
    };
    const phone = await phoneAtRoadside({
      ...full,
      startsAt: LONG_AGO,
      routeId: null,
    });
    await showApp(phone, `softpedal://rides/${RIDE_ID}`);
    expect(await screen.findByText(/^This ride is full/)).toBeOnTheScreen();
  });

  test('reads on the dashboard that nobody sees them', async () => {
    await showRiders([], { myRsvp: 'waitlisted' });
    expect(
      screen.getByText(/^You have no place on this ride/)
    ).toBeOnTheScreen();
  });
});

describe('the dashboard', () => {
  const attendees = [
    sampleAttendee(MAYA),
    sampleAttendee(TOM, { role: 'backMarker', phase: 'out' }),
    sampleAttendee(ANA),
  ];

  test('names the back marker on their card', async () => {
    await showRiders([[TOM, 4800]], { attendees });
    expect(screen.getByText('Back marker')).toBeOnTheScreen();
  });

  test('lists who is only watching', async () => {
    await showRiders([], { attendees });
    expect(screen.getByText(/can watch: Ana Kovac$/)).toBeOnTheScreen();
  });

  test('does not tell a rider with no place that others can watch', async () => {
    await showRiders([], { attendees, myRsvp: 'waitlisted' });
    expect(screen.queryByText(/can watch/)).toBeNull();
  });

  test('asks a stranger who stays behind to start', async () => {
    const ride = { attendees, startsAt: LONG_AGO, strangerToIds: [TOM.id] };
    await showApp(await phoneAtRoadside(ride), LIVE_LINK);
    expect(await screen.findByText('Start to see the group')).toBeOnTheScreen();
  });

  test('counts the unread messages of the ride’s chat', async () => {
    const { clock, server } = await showRiders();
    const thread = {
      ...sampleChannel(),
      rideId: RIDE_ID,
      unreadCount: 2,
      lastMessage: { seq: 2 },
    };
    server.on('GET /channels', asSinglePage([thread]));
    await act(async () => {
      server.sockets.broadcast({ type: 'changed', topics: ['threads'] });
      await clock.skip(3000);
    });
    expect(screen.getByLabelText('Ride chat: 2 unread')).toBeOnTheScreen();
  });
});
