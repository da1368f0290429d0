import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../../dev/testing/fakeServer';
import {
  LIVE_LINK,
  onRoad,
  phoneOnRide,
} from '../../../../dev/testing/records/liveRide';
import { RIDE_ID } from '../../../../dev/testing/records/rides';
import { press, showApp } from '../../../../dev/testing/showApp';
import { startSignedInPhone } from '../../../../dev/testing/testPhone';
import SensorChips from '../../../components/sensors/SensorChips';
import { selectEntries } from '../../../store/outbox';
import { selectRecording } from '../../../store/riding/recording';

async function showDashboard(world = {}) {
  const phone = await phoneOnRide({}, world);
  await phone.clock.skip(3000);
  await showApp(phone, LIVE_LINK);
  return phone;
}

async function rideEast({ clock, world }) {
  await act(async () => {
    for (let eastM = 10; eastM <= 100; eastM += 10) {
      world.set({ position: onRoad(5000, eastM) });
      await clock.skip(1000);
    }
  });
}

test('the banner shows the next turn', async () => {
  await showDashboard();
  expect(screen.getByText('250 m')).toBeOnTheScreen();
  expect(screen.getByText('Turn left onto Mill Lane')).toBeOnTheScreen();
});

test('Next turn shows the turns after it', async () => {
  await showDashboard();
  await press('Next turn');
  expect(screen.getByText('Turn right onto Quay Road')).toBeOnTheScreen();
});

test('at the turn itself the banner says Now', async () => {
  await showDashboard({ position: onRoad(5245) });
  expect(screen.getByText('Now')).toBeOnTheScreen();
});

test('with no signal it does not claim that nobody else has started', async () => {
  const { world } = await showDashboard();
  await act(async () => world.set({ airplaneMode: true }));
  expect(screen.getByText(/once you have a signal/)).toBeOnTheScreen();
  expect(screen.queryByText(/once they start/)).toBeNull();
});

test('off the route, the way back takes the place of the turn', async () => {
  await rideEast(await showDashboard());
  expect(screen.getByText('Turn around')).toBeOnTheScreen();
  expect(screen.queryByText('Turn left onto Mill Lane')).toBeNull();
});

test('the map and my arrow turn the way that I am heading', async () => {
  await rideEast(await showDashboard());
  expect(screen.getByLabelText('Map').props.camera.heading).toBeCloseTo(90, 0);
  expect(screen.getByLabelText('Maya Reed').props.heading).toBeCloseTo(90, 0);
});

test('the figures say how far is left and when I will be back', async () => {
  const { clock, runtime } = await showDashboard();
  const format = runtime.selectFormat(runtime.store.getState());
  const in45Minutes = format.time(clock.now() + 45 * 60_000);
  expect(screen.getByLabelText(/^15.0\skm to go/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Back about ${in45Minutes}`)).toBeOnTheScreen();
});

test('a tap on the figures shows what I have ridden', async () => {
  await showDashboard();
  await press(/km to go/);
  expect(screen.getByLabelText('Moving time: 0:00')).toBeOnTheScreen();
});

test('the raised list stops below the header, which holds the radar', async () => {
  await showDashboard();
  const layout = { height: 180 };
  fireEvent(screen.UNSAFE_getByType(SensorChips), 'layout', {
    nativeEvent: { layout },
  });
  expect(screen.UNSAFE_getByType(BottomSheet).props.topInset).toBeGreaterThan(
    180
  );
});

test('Mute says what still sounds', async () => {
  await showDashboard();
  await press('Mute');
  expect(screen.getByText(/Only an SOS and the radar sound/)).toBeOnTheScreen();
});

test.each([
  [{ hasVoice: false }, /has no English voice/],
  [{ grantsPermissions: false }, /Notifications are off/],
])('a phone with %o says what cannot reach me', async (world, notice) => {
  await showDashboard(world);
  expect(await screen.findByText(notice)).toBeOnTheScreen();
});

test('the map draws the way I have come', async () => {
  await rideEast(await showDashboard());
  const [trail] = screen.getByLabelText('Map').props.lines;
  expect(trail.points.at(-1)).toEqual(onRoad(5000, 90));
});

test('a solo ride that the server has not heard of has its dashboard', async () => {
  const phone = await startSignedInPhone();
  phone.world.set({ airplaneMode: true });
  const rideId = await phone.runtime.recorder.start();
  await showApp(phone, `softpedal://rides/${rideId}/live`);
  await act(() => phone.clock.skip(3000));
  expect(screen.getByLabelText('Maya Reed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('with no fix it says that it waits for GPS', async () => {
  await showDashboard({ position: null });
  expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();
});

test('Pause turns into Resume, and says that nothing is recorded', async () => {
  await showDashboard();
  await press('Pause');
  expect(screen.getByText(/Nothing is being recorded/)).toBeOnTheScreen();
  await press('Resume');
  expect(screen.queryByText(/Nothing is being recorded/)).toBeNull();
});

test('Finish does nothing unless it is confirmed', async () => {
  const { runtime } = await showDashboard();
  runtime.device.dialogs.confirm.mockResolvedValue(false);
  await press('Finish');
  expect(selectRecording(runtime.store.getState())).not.toBeNull();
});

test('Finish leads to the summary', async () => {
  await showDashboard();
  await press('Finish');
  expect(await screen.findByText('Share to group')).toBeOnTheScreen();
});

test('a paused ride lets the screen sleep', async () => {
  const { world } = await showDashboard();
  await press('Pause');
  expect(world.get().keptAwake).toBe(false);
});

test('the screen stays awake only while the dashboard shows', async () => {
  const { world } = await showDashboard();
  expect(world.get().keptAwake).toBe(true);
  await press('Back');
  expect(world.get().keptAwake).toBe(false);
});

test('a voice note is queued with the ride', async () => {
  const { clock, runtime } = await showDashboard();
  await press('More');
  await press('Record a voice note');
  await act(() => clock.skip(2000));
  await press(/^Save/);
  expect(
    selectEntries(runtime.store.getState()).map(({ command }) => command)
  ).toContainEqual(expect.objectContaining({ kind: 'voice', rideId: RIDE_ID }));
});

test.each(['Back', 'Finish'])(
  '%s does not drop a voice note unasked',
  async button => {
    const { runtime } = await showDashboard();
    const { confirm } = runtime.device.dialogs;
    confirm.mockImplementation(async ({ title }) => !title.includes('Discard'));
    await press('More');
    await press('Record a voice note');
    await press(button);
    expect(screen.getByLabelText('Cancel recording')).toBeOnTheScreen();
  }
);

test('a photo that the plan has no room for gets a banner, not the Paywall', async () => {
  const { server } = await showDashboard();
  server.on(
    'POST /media',
    new Refusal('tier_limit', { allowance: 'storageBytes' })
  );
  await press('More');
  await press('Take a photo');
  await screen.findByText(/Your storage is full/);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  await press('See plans');
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test("the ride's notification leads back to its dashboard, not to a second one", async () => {
  const { world } = await showDashboard();
  await press('More');
  await press('Sensors');
  await act(async () => world.openLink(LIVE_LINK));
  expect(screen.getAllByText('Finish', { hidden: true })).toHaveLength(1);
});
