// Shows each of the server's notifications once, and takes that of a message
// away when it has been seen or deleted.

import {
  NOTIFICATION_BATCH,
  type Message,
  type PushPayload,
} from '@softpedal/shared';
import type { NotificationChannel } from '../../device/notifications';
import { createBatchSender } from '../../helpers/batchSender';
import type { Core } from '../../services/core';
import {
  conversationOpened,
  historyDropped,
  selectViewedChannelId,
} from '../../store/conversations';
import { messageArrived, notificationArrived } from '../../store/frames';
import {
  notificationTaken,
  selectNotifications,
} from '../../store/notifications';

const CHANNEL_OF: Record<PushPayload['kind'], NotificationChannel> = {
  sos: 'sos',
  sosCleared: 'ride',
  rideReminder: 'ride',
  rideChanged: 'ride',
  rideCancelled: 'ride',
  rideInvitation: 'ride',
  crewStarting: 'ride',
  followRequest: 'club',
  message: 'club',
};

/**
 * A conversation has one notification, which its latest message replaces:
 * Android takes about 50 from an app, and would then turn an SOS away.
 */
const slotOf = (channelId: string): string => `chat:${channelId}`;

export function showArrivals({ device, http, listen, store }: Core): void {
  const { notifications } = device;
  const shownMessageIds = new Map<string, string>();
  const acknowledge = createBatchSender<string>(NOTIFICATION_BATCH, ids =>
    http.request({ method: 'POST', url: '/notifications/taken', data: { ids } })
  );

  async function showOnce(payload: PushPayload): Promise<void> {
    const { id, kind, title, body, link, channelId } = payload;
    const { takenIds, reminderIds } = selectNotifications(store.getState());
    if (takenIds.includes(id)) return;
    store.dispatch(notificationTaken(id));
    // Android can show the phone's own copy of a reminder an hour late.
    if (reminderIds.includes(id) && !(await notifications.unschedule(id)))
      return;
    if (channelId === selectViewedChannelId(store.getState())) return;
    if (channelId) shownMessageIds.set(channelId, id);
    await notifications.show({
      id: channelId ? slotOf(channelId) : id,
      channel: CHANNEL_OF[kind],
      title,
      body,
      link,
    });
  }

  async function withdraw({ id, channelId }: Message): Promise<void> {
    // After a relaunch it is not known which message shows, so it may be this.
    if ((shownMessageIds.get(channelId) ?? id) === id)
      await notifications.cancel(slotOf(channelId));
  }

  listen({
    actionCreator: notificationArrived,
    async effect({ payload }) {
      await showOnce(payload);
      await acknowledge(payload.id);
    },
  });
  listen({
    actionCreator: messageArrived,
    async effect({ payload: message }) {
      if (message.deleted) await withdraw(message);
    },
  });
  listen({
    actionCreator: conversationOpened,
    effect: ({ payload: channelId }) => notifications.cancel(slotOf(channelId)),
  });
  listen({
    actionCreator: historyDropped,
    effect: ({ payload: channelId }) => notifications.cancel(slotOf(channelId)),
  });
}
