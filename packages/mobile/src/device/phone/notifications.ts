// Notifications, on Notifee.

import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { SECOND_MS } from '@softpedal/shared';
import { themes } from '../../theme/tokens';
import type {
  LocalNotification,
  NotificationChannel,
  Notifications,
} from '../notifications';
import { toneFileName } from '../sound';
import { createMailbox } from './mailbox';
import { isAndroid } from './platform';

// Android fixes a channel's sound for good, so another sound needs another id.
const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'name'>> = {
  sos: {
    id: 'sosAlarm',
    importance: AndroidImportance.HIGH,
    sound: toneFileName('sos'),
    vibrationPattern: [100, 700, 100, 700, 100, 700],
  },
  ride: { id: 'ride', importance: AndroidImportance.HIGH, sound: 'default' },
  club: { id: 'club', importance: AndroidImportance.HIGH, sound: 'default' },
  recording: {
    id: 'recording',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
};
const RETIRED_CHANNEL_ID = 'sos';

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
      channelId: CHANNELS[channel].id,
      smallIcon: 'ic_notification',
      color: themes.light.colors.accentFill,
      // Without one, a tap opens nothing.
      pressAction: { id: 'default' },
    },
    ios:
      channel === 'sos'
        ? {
            sound: `${toneFileName('sos')}.wav`,
            interruptionLevel: 'timeSensitive',
          }
        : { sound: 'default', interruptionLevel: 'active' },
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
  // With scenes, iOS reports a launching tap only as an event, perhaps before any screen.
  const tappedLinks = createMailbox<string>();

  async function hear({ type, detail }: Event): Promise<void> {
    const link = type === EventType.PRESS && linkIn(detail.notification);
    if (link) tappedLinks.post(link);
  }
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  return {
    async nameChannels(names) {
      const channels = Object.keys(CHANNELS) as NotificationChannel[];
      await notifee.createChannels(
        channels.map(channel => ({
          ...CHANNELS[channel],
          name: names[channel],
        }))
      );
      await notifee.deleteChannel(RETIRED_CHANNEL_ID);
    },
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
    async unschedule(id) {
      const waitingIds = await notifee.getTriggerNotificationIds();
      await notifee.cancelTriggerNotification(id);
      return waitingIds.includes(id);
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    launchLink: async () =>
      linkIn((await notifee.getInitialNotification())?.notification),
    onTap: tappedLinks.listen,
  };
}
