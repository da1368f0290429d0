// Deleting a message: the rider's own, or any in a group or ride that they run.

import { skipToken } from '@reduxjs/toolkit/query';
import type { Thread } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useDeleteMessageMutation } from '../../services/chat';
import { useGetGroupQuery } from '../../services/groups';
import { useGetRideQuery } from '../../services/rides';
import { selectUnsentEntries } from '../../store/outbox';
import { useManagesRide } from '../rides/useRidePermissions';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../useConfirm';
import { useMe } from '../useMe';
import { isUnsent, type ChatRow } from './chatRows';

/** Null when the rider may not. */
export function useDeleteMessage(
  { groupId, rideId }: Thread,
  { delivery, message }: ChatRow
): (() => Promise<void>) | null {
  const { t } = useTranslation();
  const { outbox, store } = useRuntime();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const me = useMe();
  const [deleteMessage] = useDeleteMessageMutation();
  const group = useGetGroupQuery(groupId ?? skipToken);
  const ride = useGetRideQuery(rideId ?? skipToken);
  const managesRide = useManagesRide(ride.data);

  const runsIt = group.data?.myRole === 'admin' || managesRide;
  if (message.senderId !== me.id && !runsIt) return null;

  return async () => {
    const isSure = await confirm({
      title: t('chat.message.deleteTitle'),
      message: isUnsent(delivery)
        ? t('chat.message.discardMessage')
        : t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    // It may have gone out while the question was on screen.
    const stillWaits = selectUnsentEntries(store.getState()).some(
      ({ id, state }) => id === message.id && state !== 'uploading'
    );
    if (isUnsent(delivery) && stillWaits) outbox.discard(message.id);
    else await attempt(deleteMessage(message.id).unwrap());
  };
}
