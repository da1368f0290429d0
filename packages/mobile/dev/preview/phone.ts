// The preview's entry: the app, with the browser's stand-ins handed in.

import type { SignedIn } from '@softpedal/shared';
import { AppRegistry, TextInput } from 'react-native';
import { registerApp } from '../../registerApp';
import { enterAccount } from '../../src/runtime/session';
import type { Runtime } from '../../src/runtime/startRuntime';
import { createSkippingClock, type SkippingClock } from '../standIns/clock';
import { createWorld, type World } from '../standIns/world';
import { createBrowserDevice } from './device';

export interface PreviewPhone {
  world: World;
  clock: SkippingClock;
  runtime: Runtime;
  /** Enters an account without the e-mail. */
  signIn(account: SignedIn): Promise<void>;
}

declare global {
  interface Window {
    /** For the panel beside the phone, and for the acceptance checks. */
    phone?: PreviewPhone;
  }
}

// The sheet's text input asks for this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// The world outlives a reload, which stands for relaunching the app.
const world = createWorld(JSON.parse(localStorage.getItem('world') ?? '{}'));
world.subscribe(() =>
  localStorage.setItem('world', JSON.stringify(world.get()))
);

const clock = createSkippingClock(
  world,
  Date.now,
  () => new Promise(resolve => setTimeout(resolve))
);
setInterval(clock.runDue, 50);

const runtime = registerApp(createBrowserDevice(world, clock));
window.phone = {
  world,
  clock,
  runtime,
  signIn: account => runtime.ready.then(() => enterAccount(runtime, account)),
};

AppRegistry.runApplication('Softpedal', {
  rootTag: document.getElementById('app'),
});
