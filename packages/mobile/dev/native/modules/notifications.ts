// Notifee, with the task that its foreground service runs on Android.

import type { Host, NativeModules } from '../host';

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const ALLOWED = { authorizationStatus: 1, android: {}, ios: {} };

interface NativeNotification {
  id: string;
  title: string;
  android?: { asForegroundService: boolean };
}

export function notificationModules(host: Host): NativeModules {
  const { alarms } = host.kept;
  const cancel = async (id: string): Promise<boolean> => alarms.delete(id);
  return {
    NotifeeApiModule: {
      ANDROID_API_LEVEL: 35,
      getNotificationSettings: async () => ALLOWED,
      requestPermission: async () => ALLOWED,
      async displayNotification(notification: NativeNotification) {
        if (notification.android?.asForegroundService)
          host.startHeadlessTask(SERVICE_TASK, { notification });
        else host.outputs.notificationTitles.push(notification.title);
      },
      async createTriggerNotification(
        { id }: NativeNotification,
        { timestamp }: { timestamp: number }
      ) {
        alarms.set(id, timestamp);
      },
      getTriggerNotificationIds: async () => [...alarms.keys()],
      // Android takes the first of these, and iOS the other two.
      cancelAllNotificationsWithIds: (ids: string[]) =>
        Promise.all(ids.map(cancel)),
      cancelNotification: cancel,
      cancelTriggerNotification: cancel,
    },
  };
}
