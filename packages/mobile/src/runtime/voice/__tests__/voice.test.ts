import { encodeLine } from '@softpedal/shared';
import {
  ANA,
  onRoad,
  phoneAtRoadside,
  phoneOnRide,
  ROUTE_ID,
  sendRiders,
} from '../../../../dev/testing/records/liveRide';
import { RIDE_ID, TOM } from '../../../../dev/testing/records/rides';
import { changeProfile, changeSettings } from '../../../outbox/accountChanges';
import { selectSettings } from '../../../store/account';
import { sosAlertsFetched, sosOpened } from '../../../store/safety/sosAlerts';
import { soundChanged } from '../../../store/riding/sound';

const ROAD = encodeLine([onRoad(5000), onRoad(20_000)]);
const SIDE_ROAD = encodeLine([onRoad(5000), onRoad(5000, 3000)]);

async function phoneInPocket(world = {}, rideChanges = {}) {
  const phone = await phoneOnRide(rideChanges, world);
  await phone.clock.skip(3000);
  phone.world.set({ screenOn: false });
  return phone;
}

async function ride({ clock, world }, polyline, seconds) {
  world.set({ journey: { polyline, alongM: 0, speedKmh: 25 } });
  await clock.skip(seconds * 1000);
}

const spoken = ({ world }) => world.get().spoken.map(({ text }) => text);
const tones = ({ world }) => world.get().tones.map(({ tone }) => tone);

test('a turn is spoken twice with the screen off', async () => {
  const phone = await phoneInPocket();
  await ride(phone, ROAD, 45);
  expect(spoken(phone)).toEqual([
    'In 150 metres, turn left onto Mill Lane',
    'Turn left',
  ]);
});

test("it is spoken in the rider's language and units", async () => {
  const phone = await phoneInPocket();
  phone.world.set({ airplaneMode: true });
  await changeProfile(phone.runtime.outbox, { language: 'de', units: 'mi' });
  await ride(phone, ROAD, 20);
  expect(phone.world.get().spoken).toMatchObject([
    { text: 'Noch 450 Fuß, dann links auf Mill Lane', language: 'de' },
  ]);
});

test('the stored route is spoken after a relaunch with no signal', async () => {
  const before = await phoneInPocket();
  before.world.set({ airplaneMode: true, screenOn: true });
  const phone = await before.relaunch();
  await ride(phone, ROAD, 45);
  expect(spoken(phone)).toContain('Turn left');
});

test('a solo ride follows its route before the server knows the ride', async () => {
  const phone = await phoneAtRoadside();
  await phone.runtime.recorder.start(undefined, {
    id: ROUTE_ID,
    name: 'North',
  });
  await ride(phone, ROAD, 45);
  expect(spoken(phone)).toContain('Turn left');
});

test('a phone with no voice plays a tone for a turn', async () => {
  const phone = await phoneInPocket({ hasVoice: false });
  await ride(phone, ROAD, 45);
  expect(tones(phone)).toEqual(['turn', 'turn']);
});

test.each([
  ['alerts', ['Tom asks you to wait, 700 metres back']],
  ['off', []],
])(
  'with the voice on %s, tones remain and it speaks %o',
  async (voice, said) => {
    const phone = await phoneInPocket();
    phone.server.on('PATCH /me/settings', {
      ...selectSettings(phone.runtime.store.getState()),
      voice,
    });
    await changeSettings(phone.runtime.outbox, { voice });
    await ride(phone, ROAD, 45);
    sendRiders(phone, [TOM, 4600, { signal: 'wait' }]);
    await phone.clock.skip(0);
    expect(tones(phone)).toEqual(['turn', 'turn', 'groupNews']);
    expect(spoken(phone)).toEqual(said);
  }
);

test.each([
  ['leader', 1],
  ['backMarker', 1],
  [null, 0],
])(
  'with the role %s, I hear %d times that a rider has stopped',
  async (myRole, times) => {
    const phone = await phoneInPocket({}, { myRole });
    await ride(phone, ROAD, 0);
    for (let second = 0; second <= 75; second += 5) {
      const speedKmh = second < 30 ? 25 : 0;
      sendRiders(phone, [TOM, 5000 + 7 * Math.min(second, 30), { speedKmh }]);
      await phone.clock.skip(5000);
    }
    expect(
      spoken(phone).filter(text => text.startsWith('Tom has stopped'))
    ).toHaveLength(times);
  }
);

test('off route, a way back that rejoins ahead is planned unasked', async () => {
  const phone = await phoneInPocket();
  await ride(phone, SIDE_ROAD, 12);
  expect(spoken(phone)[0]).toBe('Off route');
  expect(phone.runtime.guide.current().detour).toMatchObject({
    rejoinM: expect.closeTo(5100, -1),
    way: expect.anything(),
  });
});

test('off route with no signal, the direction and distance are spoken', async () => {
  const phone = await phoneInPocket();
  phone.world.set({ airplaneMode: true });
  await ride(phone, SIDE_ROAD, 12);
  expect(spoken(phone)).toEqual([
    'Off route',
    'The route is 150 metres to your left',
  ]);
});

test('leaving the route while paused is silent', async () => {
  const phone = await phoneInPocket();
  await phone.runtime.recorder.pause();
  await ride(phone, SIDE_ROAD, 30);
  expect([...spoken(phone), ...tones(phone)]).toEqual([]);
});

test('fixes that stop on the move are called "No GPS" after 30 s', async () => {
  const phone = await phoneInPocket();
  await ride(phone, ROAD, 5);
  phone.world.set({ journey: null, position: null });
  await phone.clock.skip(31_000);
  expect(spoken(phone)).toEqual(['No GPS']);
});

test('a mechanical is spoken as its frame arrives', async () => {
  const phone = await phoneInPocket();
  sendRiders(phone, [ANA, 5000], [TOM, 4600, { signal: 'mechanical' }]);
  await phone.clock.skip(0);
  expect(spoken(phone)).toEqual(['Tom has a mechanical, 400 metres back']);
});

test('what the open microphone kept quiet is said afterwards', async () => {
  const phone = await phoneInPocket();
  const { sound } = phone.runtime.device;
  jest.spyOn(sound, 'speak').mockResolvedValueOnce('stopped');
  sendRiders(phone, [TOM, 4600, { signal: 'wait' }]);
  await phone.clock.skip(3000);
  expect(spoken(phone)).toEqual(['Tom asks you to wait, 400 metres back']);
});

test('an SOS has its own alarm, again after 30 s', async () => {
  const phone = await phoneInPocket();
  sendRiders(phone, [TOM, 3800, { status: 'sos' }]);
  await phone.clock.skip(32_000);
  expect(tones(phone)).toEqual(['sos', 'sos']);
  expect(spoken(phone)[0]).toBe('SOS from Tom, 1.2 kilometres back');
});

test('an SOS that has been opened does not sound again', async () => {
  const phone = await phoneInPocket();
  const { store } = phone.runtime;
  sendRiders(phone, [TOM, 3800, { status: 'sos' }]);
  await phone.clock.skip(1000);
  store.dispatch(sosAlertsFetched([{ rideId: RIDE_ID, userId: TOM.id }]));
  store.dispatch(sosOpened(RIDE_ID));
  await phone.clock.skip(60_000);
  expect(tones(phone)).toEqual(['sos']);
});

test('a muted phone sounds nothing but the alarm of an SOS', async () => {
  const phone = await phoneInPocket();
  phone.runtime.store.dispatch(soundChanged({ isMuted: true }));
  await ride(phone, ROAD, 45);
  sendRiders(phone, [TOM, 3800, { status: 'sos' }]);
  await phone.clock.skip(1000);
  expect([...spoken(phone), ...tones(phone)]).toEqual(['sos']);
});

test('Finish ends the alarm', async () => {
  const phone = await phoneInPocket();
  sendRiders(phone, [TOM, 3800, { status: 'sos' }]);
  await phone.clock.skip(1000);
  await phone.runtime.recorder.finish();
  await phone.clock.skip(60_000);
  expect(tones(phone)).toEqual(['sos']);
});
