import { asSinglePage, HOUR_MS } from '@softpedal/shared';
import { RIDE_ID, sampleRide } from '../../testing/records/rides';
import { safetyServer } from '../../testing/records/safety';
import { NOW } from '../../testing/testPhone';
import { PLATFORMS } from '../host';
import { openApp, putInPocket, startApp, startRide, t } from './releaseApp';

const WAITING = asSinglePage([
  {
    id: 'cancelled',
    kind: 'rideCancelled',
    title: 'Saturday is off',
    body: 'Ice.',
    link: `softpedal://rides/${RIDE_ID}`,
  },
]);

const rideIn = ms =>
  asSinglePage([sampleRide({ startsAt: new Date(NOW + ms).toISOString() })]);

describe.each(PLATFORMS)('woken on %s', platform => {
  test('a closed app shows the notifications that wait', async () => {
    const app = startApp(platform);
    app.server.on('GET /notifications', WAITING);
    await app.wake();
    expect(app.outputs.notificationTitles).toEqual(['Saturday is off']);
  });

  test('a hidden app shows them too', async () => {
    const app = await openApp(platform);
    await putInPocket(app);
    app.server.on('GET /notifications', WAITING);
    await app.wake();
    expect(app.outputs.notificationTitles).toEqual(['Saturday is off']);
  });

  test('a closed app moves the reminder of a moved ride', async () => {
    const server = safetyServer();
    server.on('GET /rides', rideIn(3 * HOUR_MS));
    const app = (await openApp(platform, { server })).killAndStart();
    server.on('GET /rides', rideIn(5 * HOUR_MS));
    await app.wake();
    expect([...app.kept.alarms.values()]).toEqual([NOW + 4 * HOUR_MS]);
  });

  test('a closed app sends what was pressed with no signal', async () => {
    const killed = await openApp(platform);
    await startRide(killed);
    killed.world.set({ airplaneMode: true });
    await killed.screen.press(t('dashboard.actions.pause'));
    const app = killed.killAndStart();
    await app.wake();
    expect(app.server.callsTo(`POST /rides/${RIDE_ID}/pause`)).toHaveLength(1);
  });
});
