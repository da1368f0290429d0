// Notifications, on Notifee.

import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { SECOND_MS } from '@softpedal/shared';
import { themes } from '../../theme/tokens';
import type { LocalNotification, Notifications } from '../notifications';
import { isAndroid } from './permissions';

export function toNotifee({
  id,
  channel,
  title,
  body,
  link,
}: LocalNotification): Notification {
  // Android reads both as HTML, and they can hold what another rider typed.
  const asText = (text: string): string =>
    isAndroid() ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { link },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: themes.light.colors.accentFill,
      // Without one, a tap opens nothing.
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'sos' ? 'timeSensitive' : 'active',
    },
  };
}

function linkIn(notification?: Notification): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

function allows({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotifications(): Notifications {
  const tapListeners = new Set<(link: string) => void>();
  // With scenes, iOS reports a launching tap only as an event, perhaps before any screen.
  let unheardLink: string | null = null;

  async function hear({ type, detail }: Event): Promise<void> {
    const link = type === EventType.PRESS && linkIn(detail.notification);
    if (!link) return;
    if (tapListeners.size === 0) unheardLink = link;
    tapListeners.forEach(open => open(link));
  }
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  return {
    nameChannels: names =>
      notifee.createChannels(
        Object.entries(names).map(([id, name]) =>
          id === 'recording'
            ? { id, name, importance: AndroidImportance.LOW, vibration: false }
            : { id, name, importance: AndroidImportance.HIGH, sound: 'default' }
        )
      ),
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    requestPermission: async () => allows(await notifee.requestPermission()),
    async show(notification) {
      await notifee.displayNotification(toNotifee(notification));
    },
    async schedule(notification, atMs) {
      // Notifee throws on a time that has passed.
      if (atMs < Date.now() + SECOND_MS) return;
      await notifee.createTriggerNotification(toNotifee(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        // An exact alarm needs a permission that Android denies by default.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    unschedule: id => notifee.cancelTriggerNotification(id),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    launchLink: async () =>
      linkIn((await notifee.getInitialNotification())?.notification),
    onTap(open) {
      tapListeners.add(open);
      if (unheardLink) open(unheardLink);
      unheardLink = null;
      return () => {
        tapListeners.delete(open);
      };
    },
  };
}
