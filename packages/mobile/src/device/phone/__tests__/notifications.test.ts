import { grant, grantLocation, runOn } from './nativeMocks';
import notifee, {
  AlarmType,
  AndroidForegroundServiceType as ServiceType,
  EventType,
} from '@notifee/react-native';
import { createNotifications } from '../notifications';
import { createRideService } from '../location/rideService';

const reminder = {
  id: 'one',
  channel: 'ride',
  title: '<b>Tom</b> & Ana',
  body: 'In an hour',
  link: 'softpedal://rides/1',
};
const TAP = {
  type: EventType.PRESS,
  detail: { notification: { data: { link: reminder.link } } },
};
const lastShown = () => notifee.displayNotification.mock.lastCall?.[0];

async function serviceTypes() {
  await createRideService().start({ title: 'Recording', body: 'Café loop' });
  return lastShown()?.android.foregroundServiceTypes;
}

test.each([
  ['ios', '<b>Tom</b> & Ana'],
  ['android', '&lt;b>Tom&lt;/b> &amp; Ana'],
])('on %s HTML in a title stays text', async (platform, title) => {
  runOn(platform);
  await createNotifications().show(reminder);
  expect(lastShown().title).toBe(title);
});

test('on iOS an SOS sounds its own alarm', async () => {
  await createNotifications().show({ ...reminder, channel: 'sos' });
  expect(lastShown().ios.sound).toBe('tone_sos.wav');
});

test('on Android an SOS comes on a channel with its own alarm', async () => {
  const notifications = createNotifications();
  await notifications.nameChannels({ sos: 'SOS' });
  await notifications.show({ ...reminder, channel: 'sos' });
  const [channels] = notifee.createChannels.mock.lastCall;
  expect(
    channels.find(({ id }) => id === lastShown().android.channelId)
  ).toMatchObject({ name: 'SOS', sound: 'tone_sos' });
});

test('a scheduled notification needs no exact-alarm permission', async () => {
  await createNotifications().schedule(reminder, Date.now() + 60_000);
  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('a time that has passed is not scheduled', async () => {
  await createNotifications().schedule(reminder, Date.now() - 1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a tap in the background opens the link', async () => {
  const open = jest.fn();
  createNotifications().onTap(open);
  const [hear] = notifee.onBackgroundEvent.mock.lastCall;
  await hear(TAP);
  expect(open).toHaveBeenCalledWith(reminder.link);
});

test('a tap that comes before any screen opens its link once', async () => {
  const notifications = createNotifications();
  const [hear] = notifee.onForegroundEvent.mock.lastCall;
  await hear(TAP);
  const open = jest.fn();
  notifications.onTap(open)();
  notifications.onTap(open);
  expect(open.mock.calls).toEqual([[reminder.link]]);
});

test('a stop straight after a start stops the ride service last', async () => {
  runOn('android');
  grantLocation();
  const service = createRideService();
  await Promise.all([service.start(reminder), service.stop()]);
  expect(
    notifee.stopForegroundService.mock.invocationCallOrder[0]
  ).toBeGreaterThan(notifee.displayNotification.mock.invocationCallOrder[0]);
});

test('the ride service is a location service', async () => {
  runOn('android');
  grantLocation();
  expect(await serviceTypes()).toEqual([
    ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  ]);
});

test('the ride service also serves sensors once Bluetooth is allowed', async () => {
  runOn('android');
  grantLocation();
  grant('BLUETOOTH_CONNECT');
  expect(await serviceTypes()).toContain(
    ServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE
  );
});

test('the ride service does not start after its permission was withdrawn', async () => {
  runOn('android');
  expect(await serviceTypes()).toBeUndefined();
});

test('iOS has no ride service', async () => {
  grantLocation();
  expect(await serviceTypes()).toBeUndefined();
});
