// The background-fetch library, and the system that wakes the app through it.

import { SECOND_MS } from '@softpedal/shared';
import type { SkippingClock } from '../../standIns/clock';
import type { Host, NativeModules } from '../host';

const TASK = { taskId: 'react-native-background-fetch', timeout: false };
const ALLOWED_MS = 30 * SECOND_MS;
const STEP_MS = 50;

export interface Waker {
  modules: NativeModules;
  /** The clock stops where the app says that it has finished. */
  wake(): Promise<void>;
}

export function createWaker(host: Host, clock: SkippingClock): Waker {
  let isConfigured = false;
  let isAwake = false;

  async function skipUntil(isMet: () => boolean, what: string): Promise<void> {
    const deadline = clock.now() + ALLOWED_MS;
    while (!isMet()) {
      if (clock.now() >= deadline) throw new Error(`The app did not ${what}.`);
      await clock.skip(STEP_MS);
    }
  }

  return {
    modules: {
      RNBackgroundFetch: {
        async configure() {
          isConfigured = true;
          // On Android this also ends a wake that is under way.
          if (host.platform === 'android') isAwake = false;
        },
        finish() {
          isAwake = false;
        },
      },
    },
    async wake() {
      isAwake = true;
      if (host.platform === 'android') {
        host.startHeadlessTask('BackgroundFetch', TASK);
      } else {
        await skipUntil(() => isConfigured, 'ask to be woken');
        host.emit('fetch', TASK);
      }
      await skipUntil(() => !isAwake, 'finish in time');
    },
  };
}
