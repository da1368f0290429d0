// Shows each of the server's notifications once, and takes that of a message
// away when it has been seen or deleted, and that of an SOS when it is over.

import {
  isSosKind,
  NOTIFICATION_BATCH,
  type Message,
  type PushPayload,
} from '@softpedal/shared';
import type { NotificationChannel } from '../../device/notifications';
import { createBatchSender } from '../../helpers/async/batchSender';
import type { Core } from '../../services/core';
import {
  conversationOpened,
  historyDropped,
  selectViewedChannelId,
} from '../../store/chat/conversations';
import {
  messageArrived,
  notificationArrived,
  sosChanged,
} from '../../store/frames';
import {
  notificationTaken,
  selectNotifications,
} from '../../store/notifications';
import { selectRecordedRideId } from '../../store/riding/recording';

const CHANNEL_OF: Record<PushPayload['kind'], NotificationChannel> = {
  sos: 'sos',
  sosCleared: 'ride',
  sosOffRide: 'ride',
  rideReminder: 'ride',
  rideChanged: 'ride',
  rideCancelled: 'ride',
  rideInvitation: 'ride',
  crewStarting: 'ride',
  placeGiven: 'ride',
  placeRequested: 'ride',
  removedFromRide: 'ride',
  runningLate: 'ride',
  rideHandedOver: 'ride',
  leaderLeft: 'ride',
  roleGiven: 'ride',
  strangerJoined: 'ride',
  newGroupRide: 'club',
  seriesWaiting: 'club',
  groupHandedOver: 'club',
  followRequest: 'club',
  message: 'club',
};

/**
 * A conversation has one notification, which its latest message replaces:
 * Android takes about 50 from an app, and would then turn an SOS away.
 */
const chatSlotOf = (channelId: string): string => `chat:${channelId}`;

/** So has a rider's SOS, however often it is repeated, and so has its end. */
const alarmSlotOf = (riderId?: string): string => `sos:${riderId}`;
const endSlotOf = (riderId?: string): string => `sosEnd:${riderId}`;

function shownIdOf({ id, kind, channelId, riderId }: PushPayload): string {
  if (kind === 'sos') return alarmSlotOf(riderId);
  if (isSosKind(kind)) return endSlotOf(riderId);
  return channelId ? chatSlotOf(channelId) : id;
}

export function showArrivals({ device, http, listen, store }: Core): void {
  const { notifications } = device;
  const shownMessageIds = new Map<string, string>();
  const acknowledge = createBatchSender<string>(NOTIFICATION_BATCH, ids =>
    http
      .request({ method: 'POST', url: '/notifications/taken', data: { ids } })
      .catch(device.log.errorIn('acknowledge notifications'))
  );

  let isVisible = false;
  device.display.watchVisible(visible => (isVisible = visible));

  /** Otherwise the server must still mail it, and not count this rider as alerted. */
  async function canReachRider({
    kind,
    rideId,
  }: PushPayload): Promise<boolean> {
    const soundsAlarm =
      kind === 'sos' && rideId === selectRecordedRideId(store.getState());
    return isVisible || soundsAlarm || notifications.isAllowed();
  }

  function withdrawOutdatedSos(
    riderId: string | undefined,
    isOn: boolean
  ): Promise<void> {
    return notifications.cancel(
      isOn ? endSlotOf(riderId) : alarmSlotOf(riderId)
    );
  }

  async function showOnce(payload: PushPayload): Promise<void> {
    const { id, kind, title, body, link, channelId, riderId } = payload;
    const { takenIds, reminderIds } = selectNotifications(store.getState());
    if (takenIds.includes(id)) return;
    store.dispatch(notificationTaken(id));
    // Android can show the phone's own copy of a reminder an hour late.
    if (reminderIds.includes(id) && !(await notifications.unschedule(id)))
      return;
    if (channelId === selectViewedChannelId(store.getState())) return;
    if (channelId) shownMessageIds.set(channelId, id);
    await Promise.all([
      isSosKind(kind) && withdrawOutdatedSos(riderId, kind === 'sos'),
      notifications.show({
        id: shownIdOf(payload),
        channel: CHANNEL_OF[kind],
        title,
        body,
        link,
      }),
    ]);
  }

  async function withdraw({ id, channelId }: Message): Promise<void> {
    // After a relaunch it is not known which message shows, so it may be this.
    if ((shownMessageIds.get(channelId) ?? id) === id)
      await notifications.cancel(chatSlotOf(channelId));
  }

  listen({
    actionCreator: notificationArrived,
    async effect({ payload }) {
      await showOnce(payload);
      if (await canReachRider(payload)) await acknowledge(payload.id);
    },
  });
  listen({
    actionCreator: messageArrived,
    async effect({ payload: message }) {
      if (message.deleted) await withdraw(message);
    },
  });
  listen({
    actionCreator: sosChanged,
    effect: ({ payload }) =>
      withdrawOutdatedSos(payload.userId, payload.active),
  });
  listen({
    actionCreator: conversationOpened,
    effect: ({ payload: channelId }) =>
      notifications.cancel(chatSlotOf(channelId)),
  });
  listen({
    actionCreator: historyDropped,
    effect: ({ payload: channelId }) =>
      notifications.cancel(chatSlotOf(channelId)),
  });
}
