import { act, screen } from '@testing-library/react-native';
import {
  ANA,
  LIVE_LINK,
  liveRiders,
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
import Avatar from '../../../components/basics/Avatar';

// Each card draws one, so its calls count the cards' renders.
jest.mock('../../../components/basics/Avatar', () => jest.fn(() => null));

async function hear(phone, ...sightings) {
  await act(async () => {
    sendRiders(phone, ...sightings);
    await phone.clock.skip(3000);
  });
}

async function showGroup(...sightings) {
  const phone = await phoneOnRide();
  await showApp(phone, LIVE_LINK);
  await hear(phone, ...sightings);
  return phone;
}

const cardOf = ({ displayName }) =>
  screen.getByRole('button', { name: displayName });
const redrawnIds = () => [...new Set(Avatar.mock.calls.map(([{ id }]) => id))];
const camera = () => screen.getByLabelText('Map').props.camera;

test('a card shows status, speed, power and the gap to me', async () => {
  // She covers 20 m between her fix and the check.
  await showGroup([ANA, 4530, { speedKmh: 24.1, powerW: 212 }]);
  expect(cardOf(ANA)).toHaveTextContent(
    /Riding · 24.1\skm\/h · 212\sW450\sm behind/
  );
});

test('riders within 30 m share a marker that names them', async () => {
  await showGroup([TOM, 5190], [ANA, 5200]);
  expect(screen.getByLabelText('Tom Baker, Ana Kovac')).toHaveTextContent('2');
});

test('the marker of a rider on my wheel steps out from under my own', async () => {
  await showGroup([TOM, 4985]);
  const { position } = screen.getByLabelText('Tom Baker').props;
  expect(position.lat).toBeLessThan(onRoad(4945).lat);
});

test('a rider who has lost GPS shows the age of the position, and no speed', async () => {
  const phone = await showGroup();
  const lastFix = [TOM, 4800, { t: phone.clock.now(), speedKmh: 21 }];
  await hear(phone, lastFix);
  await act(() => phone.clock.skip(97_000));
  await hear(phone, lastFix);
  expect(cardOf(TOM)).toHaveTextContent(/No GPS · Position 2\smin old/);
  expect(cardOf(TOM)).not.toHaveTextContent(/km\/h/);
});

test('a rider far behind may need help, on the strip, card and map', async () => {
  await showGroup([ANA, 5010], [TOM, 3700, { status: 'stopped' }]);
  expect(screen.getByText('2 together · 1 may need help')).toBeOnTheScreen();
  expect(cardOf(TOM)).toHaveTextContent(
    /May need help · Stopped1.3\skm behind/
  );
  expect(screen.getByLabelText('Tom Baker: may need help')).toBeOnTheScreen();
});

test('a minute of silence is a lost signal', async () => {
  await showGroup([TOM, 4800, { ageMs: 58_000 }]);
  expect(cardOf(TOM)).toHaveTextContent(/Signal lost · 1\smin ago/);
});

test('when I am the one offline, nobody else has lost their signal', async () => {
  const phone = await showGroup([TOM, 4800, { ageMs: 55_000 }]);
  await act(async () => phone.world.set({ airplaneMode: true }));
  await act(() => phone.clock.skip(5000));
  expect(screen.getByText('Offline — saving locally')).toBeOnTheScreen();
  expect(screen.queryByText(/signal lost/i)).toBeNull();
});

test('after minutes offline, a card says how old it is and claims no gap', async () => {
  const phone = await showGroup([TOM, 4800]);
  await act(async () => phone.world.set({ airplaneMode: true }));
  await act(() => phone.clock.skip(125_000));
  expect(screen.getByText('Last heard 2 min ago')).toBeOnTheScreen();
  expect(screen.queryByText(/behind/)).toBeNull();
});

test('a rider who hid from me while I was offline leaves the map', async () => {
  const phone = await showGroup([TOM, 4800], [ANA, 5200]);
  await act(async () => phone.world.set({ airplaneMode: true }));
  await act(async () => phone.world.set({ airplaneMode: false }));
  await act(() => phone.clock.skip(1000));
  await hear(phone, [ANA, 5210]);
  expect(screen.getByLabelText('Ana Kovac')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tom Baker')).toBeNull();
});

test('a paused rider keeps their marker', async () => {
  await showGroup([TOM, 4800, { status: 'paused' }]);
  expect(cardOf(TOM)).toHaveTextContent(/Paused/);
  expect(screen.getByLabelText('Tom Baker')).toBeOnTheScreen();
});

test('a rider who is not sharing has no marker', async () => {
  await showGroup([ANA, null, { status: 'notSharing' }]);
  expect(screen.getByText('Not sharing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ana Kovac')).toBeNull();
});

test('a card centres the map on its rider, until I ask for myself', async () => {
  await showGroup([TOM, 4500]);
  await press('Tom Baker');
  expect(camera().center).toEqual(onRoad(4500));
  await press('Centre on me');
  expect(camera().center).toEqual(onRoad(5000));
});

test('the map can show the whole group', async () => {
  await showGroup([TOM, 4500], [ANA, 5300]);
  await press('Show the whole group');
  expect(camera().fit).toHaveLength(3);
});

test('one rider moving redraws only their own card', async () => {
  const phone = await showGroup([TOM, 4500], [ANA, 5300]);
  Avatar.mockClear();
  await hear(phone, [TOM, 4530]);
  expect(redrawnIds()).toEqual([TOM.id]);
});

test('of 200 moving riders, only the cards near the screen are redrawn', async () => {
  const riders = Array.from({ length: 200 }, (_, index) => ({
    id: `rider-${1000 + index}`,
    displayName: `Rider ${index}`,
  }));
  const field = movedM =>
    riders.map((rider, index) => [rider, 4000 + 4 * index + movedM]);
  const phone = await phoneOnRide({
    attendees: riders.map(rider => sampleAttendee(rider)),
  });
  await showApp(phone, LIVE_LINK);
  await hear(phone, ...field(0));
  Avatar.mockClear();
  await hear(phone, ...field(30));
  expect(redrawnIds().length).toBeGreaterThan(0);
  expect(redrawnIds().length).toBeLessThanOrEqual(20);
});

test('an SOS that came before I opened the ride says where to go', async () => {
  const phone = await phoneAtRoadside();
  phone.server.on(`GET /rides/${RIDE_ID}/live`, {
    riders: liveRiders(phone, [TOM, 3000, { status: 'sos' }]),
  });
  await showApp(phone, LIVE_LINK);
  await act(() => phone.clock.skip(1000));
  expect(screen.getByRole('alert')).toHaveTextContent('SOS from Tom Baker');
  expect(screen.getByText('2.0 km away')).toBeOnTheScreen();
  await press('Directions to Tom Baker');
  expect(phone.world.get().handovers).toEqual([
    { to: 'maps', text: `Tom Baker ${onRoad(3000).lat},8` },
  ]);
});

test('an SOS with no position says so', async () => {
  await showGroup([TOM, null, { status: 'sos' }]);
  expect(screen.getByText(/Their position is hidden/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Directions to Tom Baker')).toBeNull();
});

test('a rider who started from the waiting list is told why nobody shows', async () => {
  await showApp(await phoneOnRide({ myRsvp: 'waitlisted' }), LIVE_LINK);
  expect(
    await screen.findByText(/^You are on the waiting list/)
  ).toBeOnTheScreen();
});
