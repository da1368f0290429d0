// Waking, on react-native-background-fetch.

import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { Log } from '../log';
import type { Waking } from '../waking';
import { isAndroid } from './platform';
import { display } from './system';

const CONFIG: BackgroundFetchConfig = {
  // In minutes. The other settings are Android's.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

export function createWaking(log: Log): Waking {
  return {
    onWake(work) {
      let isConfigured = false;

      async function run(taskId: string): Promise<void> {
        await work().catch(log.errorIn('catch up when woken'));
        finish(taskId);
      }

      // With our patch, every wake on Android comes this way.
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finish(taskId) : run(taskId)
      );
      display.watchVisible(isVisible => {
        // On Android, configuring would end the very wake that launched the app.
        if (isConfigured || (isAndroid() && !isVisible)) return;
        isConfigured = true;
        BackgroundFetch.configure(CONFIG, run, finish).catch(
          log.errorIn('ask to be woken')
        );
      });
    },
  };
}
