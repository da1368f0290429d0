// The release bundles that `npm run check:phone` built, on Maya's phone. A test
// fails if the app throws, warns or logs a failure.

import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { encodeLine, appLink, SECOND_MS } from '@softpedal/shared';
import { createI18n } from '../../../src/i18n';
import { onRoad, serveRide } from '../../testing/records/liveRide';
import version1 from '../../testing/records/phoneVersion1.json';
import { RIDE_ID, STARTING_NOW } from '../../testing/records/rides';
import { safetyServer } from '../../testing/records/safety';
import { NOW, SERVER_URL, TOKENS } from '../../testing/testPhone';
import { PLATFORMS } from '../host';
import { startProcess } from '../startProcess';

const LOG_FILE = '/documents/softpedal/log.txt';

export const { t } = createI18n('en');

function readBundle(platform) {
  const filename = `${process.env.BUNDLE_DIR}/${platform}.bundle`;
  return new Script(readFileSync(filename, 'utf8'), { filename });
}

const bundles = new Map(PLATFORMS.map(name => [name, readBundle(name)]));

/** Apart from the calls that the fake server has no answer for. */
function loggedFailures({ files }) {
  const lines = files.get(LOG_FILE)?.toString().trim().split('\n') ?? [];
  return lines.filter(line => !line.endsWith('not_found (404)'));
}

const started = [];

afterEach(() => {
  for (const { kept, outputs } of started.splice(0)) {
    expect([...outputs.errors, ...loggedFailures(kept)]).toEqual([]);
  }
});

export const newInstall = () => ({
  mmkv: new Map(),
  keychain: new Map(),
  files: new Map(),
  alarms: new Map(),
});

/** As the first release stored it, which every later one must open. */
const signedIn = () => ({
  ...newInstall(),
  keychain: new Map([['app.softpedal.tokens', JSON.stringify(TOKENS)]]),
  mmkv: new Map([
    ['hasTokens', true],
    ['persist:account', version1.values['persist:account']],
  ]),
});

/** With no screen yet, as when the system wakes the app. */
export function startApp(platform, options = {}) {
  const { server = safetyServer(), kept = signedIn(), launchUrl } = options;
  const app = startProcess({
    platform,
    kept,
    launchUrl,
    bundle: bundles.get(platform),
    startMs: NOW,
    network: {
      serverUrl: SERVER_URL,
      httpAdapter: server.httpAdapter,
      openSocket: server.sockets.open,
    },
    world: {
      position: onRoad(5000),
      locationPermission: 'always',
      screenOn: false,
      ...options.world,
    },
  });
  started.push(app);

  /** The old process's clock never moves again, which is its end. */
  function killAndStart() {
    const { skippedMs } = app.world.get();
    app.world.set({ airplaneMode: true });
    return startApp(platform, { server, kept, world: { skippedMs } });
  }

  return { ...app, server, killAndStart };
}

export async function openApp(platform, options) {
  const app = startApp(platform, options);
  await app.open();
  return app;
}

export async function followLink({ clock, world }, link) {
  world.openLink(link);
  await clock.skip(SECOND_MS);
}

export async function putInPocket({ clock, world }) {
  world.set({ screenOn: false });
  await clock.skip(SECOND_MS);
}

/** Maya rides north from km 5 at 12 km/h, which lasts her over an hour. */
export async function startRide(app) {
  serveRide(app.server, STARTING_NOW);
  await followLink(app, appLink('ride', RIDE_ID));
  await app.screen.press(t('recording.start'));
  const polyline = encodeLine([onRoad(5000), onRoad(20_000)]);
  app.world.set({ journey: { polyline, alongM: 0, speedKmh: 12 } });
  await app.clock.skip(5 * SECOND_MS);
}
