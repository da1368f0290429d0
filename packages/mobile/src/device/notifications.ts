// Notifications shown by the phone, now or at a set time.

import type { Unsubscribe } from '@softpedal/shared';

export type NotificationChannel = 'sos' | 'ride' | 'recording' | 'club';

export interface LocalNotification {
  /** Showing the same id again replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `softpedal://` link that a tap opens. */
  link: string;
}

export interface Notifications {
  /** Names the channels in the system's settings, in the rider's language. */
  nameChannels(names: Record<NotificationChannel, string>): Promise<void>;
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Reaches a closed app too, perhaps a little late. Ignores a past time. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  /** Withdraws a scheduled notification. Says whether it had yet to be shown. */
  unschedule(id: string): Promise<boolean>;
  /** Removes one, whether shown or scheduled. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The link of the notification whose tap launched the app. */
  launchLink(): Promise<string | null>;
  onTap(open: (link: string) => void): Unsubscribe;
}

/** The phone's half of push: the token to register with the PushGateway. */
export interface PushTokens {
  /** Null while no push vendor is connected. */
  token(): Promise<string | null>;
}
