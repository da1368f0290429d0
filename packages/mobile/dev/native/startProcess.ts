// Starts a release bundle on a fake native side. The entry point, the libraries'
// JavaScript and the renderer all run; layout, gestures and animations do not.

import { setImmediate } from 'node:timers/promises';
import type { Script } from 'node:vm';
import { SECOND_MS } from '@softpedal/shared';
import type { Network } from '../../src/device/network';
import { createSkippingClock, type SkippingClock } from '../standIns/clock';
import { withAirplaneMode } from '../standIns/network';
import { createWorld, type World, type WorldState } from '../standIns/world';
import { createEngine } from './engine';
import type { Host, Kept, Outputs, Platform } from './host';
import { INSTALLER_MODULES, libraryBindings } from './modules/bindings';
import { bluetoothModules } from './modules/bluetooth';
import { locationModules } from './modules/location';
import { networkModules } from './modules/network';
import { notificationModules } from './modules/notifications';
import { speechModules } from './modules/sound';
import { storageModules } from './modules/storage';
import { systemModules } from './modules/system';
import { createWaker } from './modules/waking';
import { createScreen, type Screen } from './screen';
import { createViews } from './views';

export interface ProcessOptions {
  platform: Platform;
  bundle: Script;
  network: Omit<Network, 'watch'>;
  kept: Kept;
  world: Partial<WorldState>;
  /** The time before the world has skipped any. */
  startMs: number;
  launchUrl?: string;
}

export interface AppProcess {
  world: World;
  clock: SkippingClock;
  kept: Kept;
  outputs: Outputs;
  screen: Screen;
  /** Mounts the screens, as a tap on the app's icon does. */
  open(): Promise<void>;
  wake(): Promise<void>;
}

function noOutputs(): Outputs {
  return {
    errors: [],
    spoken: [],
    playedFiles: [],
    notificationTitles: [],
    openedUrls: [],
    shared: [],
  };
}

/** Before time moves on, the app gets to finish what it has just been given. */
function createClock(world: World, startMs: number): SkippingClock {
  const clock = createSkippingClock(world, () => startMs, setImmediate);
  return { ...clock, skip: ms => clock.skip(0).then(() => clock.skip(ms)) };
}

export function startProcess(options: ProcessOptions): AppProcess {
  const { platform, bundle, kept, launchUrl } = options;
  const world = createWorld(options.world);
  const clock = createClock(world, options.startMs);
  const network = withAirplaneMode(world, options.network);
  const outputs = noOutputs();
  const phone = { platform, world, clock, network, kept, outputs };
  const engine = createEngine(phone);
  const host: Host = { ...phone, ...engine };
  const views = createViews(clock);
  const waker = createWaker(host, clock);

  const modules = {
    ...INSTALLER_MODULES,
    ...bluetoothModules(host),
    ...locationModules(host),
    ...networkModules(host),
    ...notificationModules(host),
    ...speechModules(host),
    ...storageModules(host),
    ...systemModules(host, launchUrl),
    ...waker.modules,
  };
  engine.load(bundle, modules, {
    ...libraryBindings(host),
    nativeFabricUIManager: views.uiManager,
  });

  return {
    world,
    clock,
    kept,
    outputs,
    screen: createScreen(views, clock),
    wake: waker.wake,
    async open() {
      world.set({ screenOn: true });
      engine.showScreens(platform === 'ios' ? { launchUrl } : {});
      await clock.skip(SECOND_MS);
    },
  };
}
