import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import { sendRiders } from '../../testing/records/liveRide';
import { sentPositions } from '../../testing/records/recording';
import { RIDE_ID, TOM } from '../../testing/records/rides';
import { safetyServer, sampleContact } from '../../testing/records/safety';
import { PLATFORMS } from '../host';
import { openApp, putInPocket, startRide, t } from './releaseApp';

const RADAR = 'RTL515 20417';
const POWER_METER = 'Crank 3381';

describe.each(PLATFORMS)('on %s', platform => {
  async function onRide(options) {
    const app = await openApp(platform, options);
    await startRide(app);
    return app;
  }

  describe('in a pocket', () => {
    test('an hour of riding renders nothing', async () => {
      const app = await onRide();
      await putInPocket(app);
      const rendersBefore = app.screen.renderCount();
      app.clock.every(5 * SECOND_MS, () => sendRiders(app, [TOM, 5000]));
      await app.clock.skip(HOUR_MS);
      expect(sentPositions(app).length).toBeGreaterThan(700);
      expect(app.screen.renderCount()).toBe(rendersBefore);
    });

    test('a turn reaches the speech module', async () => {
      const app = await onRide();
      await putInPocket(app);
      await app.clock.skip(MINUTE_MS);
      expect(app.outputs.spoken.join()).toContain('Mill Lane');
    });

    test('the dashboard catches up when the phone comes out', async () => {
      const app = await onRide();
      await putInPocket(app);
      await app.clock.skip(2 * MINUTE_MS);
      app.world.set({ screenOn: true });
      await app.clock.skip(0);
      expect(app.screen.words().join()).toContain('Quay Road');
    });
  });

  describe('an SOS', () => {
    async function inSos() {
      const contacts = [sampleContact({ phone: '+447700900123' })];
      const app = await onRide({ server: safetyServer({ contacts }) });
      await app.screen.press(t('safety.sos.button'), 3 * SECOND_MS);
      return app;
    }

    test('reaches the server', async () => {
      const { server } = await inSos();
      expect(server.callsTo(`POST /rides/${RIDE_ID}/sos`)).toHaveLength(1);
    });

    test('opens a text to the contact, with their link', async () => {
      const { outputs } = await inSos();
      expect(outputs.openedUrls.map(decodeURIComponent)).toEqual([
        expect.stringMatching(/^sms:.*\+447700900123.body=.*\/sos\/Sam/s),
      ]);
    });
  });

  describe('with a sensor', () => {
    async function rideWith(sensorName) {
      const app = await openApp(platform);
      await app.screen.press(t('home.settings'));
      await app.screen.press(t('sensors.title'));
      await app.screen.press(t('sensors.add'));
      await app.screen.press(sensorName);
      await startRide(app);
      await putInPocket(app);
      return app;
    }

    test('a vehicle plays its tone', async () => {
      const { clock, outputs, world } = await rideWith(RADAR);
      world.set({ radar: 'vehicle' });
      await clock.skip(SECOND_MS);
      expect(outputs.playedFiles.join()).toContain('tone_vehicle');
    });

    test('a lost radar plays its tone', async () => {
      const { clock, outputs, world } = await rideWith(RADAR);
      world.set({ radar: 'outOfRange' });
      await clock.skip(15 * SECOND_MS);
      expect(outputs.playedFiles.join()).toContain('tone_radarlost');
    });

    test('power is sent again once the meter is back in range', async () => {
      const app = await rideWith(POWER_METER);
      app.world.set({ powerMeter: 'outOfRange' });
      await app.clock.skip(20 * SECOND_MS);
      app.world.set({ powerMeter: 'pedalling' });
      await app.clock.skip(20 * SECOND_MS);
      expect(sentPositions(app).at(-1).powerW).toBeGreaterThan(150);
    });
  });
});
