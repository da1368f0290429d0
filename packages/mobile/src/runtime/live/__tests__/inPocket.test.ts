import {
  ANA,
  LIVE_LINK,
  onRoad,
  phoneOnRide,
  sendRiders,
} from '../../../../dev/testing/records/liveRide';
import { RIDE_ID, TOM } from '../../../../dev/testing/records/rides';
import { MAYA } from '../../../../dev/testing/testPhone';
import { selectRegroupPoints } from '../../../outbox/regroupPoints';
import { selectSettings, settingsFetched } from '../../../store/account';

async function phoneInPocket() {
  const phone = await phoneOnRide();
  await phone.clock.skip(3000);
  phone.world.set({ screenOn: false });
  return phone;
}

async function leaveTomBehind(phone) {
  for (let alongM = 5000; alongM < 6600; alongM += 50) {
    phone.world.set({ position: onRoad(alongM) });
    sendRiders(phone, [TOM, 5000], [ANA, alongM]);
    await phone.clock.skip(2500);
    phone.world.set({ position: onRoad(alongM + 25) });
    await phone.clock.skip(2500);
  }
}

test('a rider who comes off the back raises one notification', async () => {
  const phone = await phoneInPocket();
  const show = jest.spyOn(phone.runtime.device.notifications, 'show');
  await leaveTomBehind(phone);
  expect(show.mock.calls).toMatchObject([
    [{ title: 'Tom Baker may need help', link: LIVE_LINK }],
  ]);
});

test('that notification can be switched off', async () => {
  const phone = await phoneInPocket();
  const { store } = phone.runtime;
  const settings = selectSettings(store.getState());
  const alerts = { ...settings.alerts, offTheBack: false };
  store.dispatch(settingsFetched({ ...settings, userId: MAYA.id, alerts }));
  await leaveTomBehind(phone);
  expect(phone.world.get().shown).toEqual([]);
});

test('a regroup point outlasts a relaunch with no signal', async () => {
  const before = await phoneInPocket();
  const points = [{ id: 'top', ...onRoad(6000), note: 'At the top' }];
  before.server.sockets.broadcast({ type: 'regroup', rideId: RIDE_ID, points });
  await before.clock.skip(0);
  before.world.set({ airplaneMode: true });
  const { runtime } = await before.relaunch();
  expect(selectRegroupPoints(runtime.store.getState(), RIDE_ID)).toEqual(
    points
  );
});
