import { asSinglePage, MINUTE_MS } from '@softpedal/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  recordingServer,
  rideFor,
} from '../../../../dev/testing/records/recording';
import { sampleRide } from '../../../../dev/testing/records/rides';
import { openTab, press, showApp } from '../../../../dev/testing/showApp';
import {
  MAYA,
  NOW,
  serverFor,
  startSignedInPhone,
} from '../../../../dev/testing/testPhone';

async function openRides(answer, world = {}) {
  const server = serverFor();
  server.on('GET /rides', answer);
  await showApp(await startSignedInPhone({ server, world }));
  await openTab('Rides');
  return server;
}

const only =
  (scope, when, ride) =>
  ({ params }) =>
    asSinglePage(params.scope === scope && params.when === when ? [ride] : []);

test('a past ride shows how far I rode', async () => {
  const ride = sampleRide({ state: 'finished', myDistanceM: 42_300 });
  await openRides(only('mine', 'past', ride));
  expect(await screen.findByText(/42\.3\skm · 2 riders/)).toBeOnTheScreen();
});

test('a ride that I have ridden opens on my own track', async () => {
  const ride = sampleRide({ state: 'finished', myDistanceM: 42_300 });
  const server = await openRides(only('mine', 'past', ride));
  await press(/Saturday café loop/);
  const track = `GET /rides/${ride.id}/tracks/${MAYA.id}`;
  await waitFor(() => expect(server.callsTo(track)).not.toEqual([]));
});

test("my group's unanswered ride is listed under Mine", async () => {
  await openRides(only('unanswered', 'upcoming', sampleRide({ myRsvp: null })));
  await screen.findByText('From your groups');
  expect(screen.getByText('Saturday café loop')).toBeOnTheScreen();
});

test('a ride that has moved to another day asks whether I still come', async () => {
  await openRides(only('mine', 'upcoming', sampleRide({ askedAgain: true })));
  expect(await screen.findByText('Still coming?')).toBeOnTheScreen();
});

test('a ride that someone tries out days early is not listed as under way', async () => {
  await openRides(only('mine', 'upcoming', sampleRide({ state: 'active' })));
  expect(await screen.findByText('Going')).toBeOnTheScreen();
});

test('a solo ride past the free limit is marked', async () => {
  const ride = sampleRide({ state: 'finished', solo: true, saved: false });
  await openRides(only('mine', 'past', ride));
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

describe('a ride finished with no signal', () => {
  async function finishOffline(ride) {
    const server = recordingServer();
    if (ride) server.on('GET /rides', only('mine', 'upcoming', ride));
    const phone = await startSignedInPhone({ server });
    phone.world.set({ airplaneMode: true });
    await phone.runtime.recorder.start(ride);
    await rideFor(phone, MINUTE_MS);
    await phone.runtime.recorder.finish();
    await showApp(phone);
    await openTab('Rides');
  }

  test('is among mine, though the server has never heard of it', async () => {
    await finishOffline();
    expect(
      await screen.findByRole('button', { name: /Morning ride/ })
    ).toHaveTextContent(/Queued/);
  });

  test('is no longer under way', async () => {
    const startsAt = new Date(NOW).toISOString();
    await finishOffline(sampleRide({ state: 'active', startsAt }));
    await screen.findByText('Saturday café loop');
    expect(screen.queryByText('Under way')).toBeNull();
  });
});

test('a list that failed to load is not taken for an empty one', async () => {
  const server = await openRides(new Refusal('server_error'));
  await screen.findByText('The server had a problem. Try again.');
  expect(screen.queryByText('No rides yet')).toBeNull();
  server.on('GET /rides', only('mine', 'upcoming', sampleRide()));
  await press('Retry');
  expect(await screen.findByText('Saturday café loop')).toBeOnTheScreen();
});

test('public rides are listed once the location is granted', async () => {
  await openRides(only('nearby', 'upcoming', sampleRide()), {
    locationPermission: 'undecided',
  });
  await press('Public nearby', 'radio');
  await press('Use my location');
  expect(await screen.findByText('Saturday café loop')).toBeOnTheScreen();
});

test('the search for public rides sends only a rough position', async () => {
  const server = await openRides(asSinglePage([]), {
    position: { lat: 50.12345, lng: 8.6789 },
  });
  await press('Public nearby', 'radio');
  await screen.findByText(/within 50\skm of you/);
  expect(server.callsTo('GET /rides').at(-1).params).toMatchObject({
    lat: 50.12,
    lng: 8.68,
  });
});
