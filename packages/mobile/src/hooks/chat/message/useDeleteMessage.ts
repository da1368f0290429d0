// Deleting a message: the rider's own, or any in a group or ride that they run.

import type { Thread } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import { useDeleteMessageMutation } from '../../../services/chat';
import { selectUnsentEntries } from '../../../store/outbox';
import { useAttempt } from '../../useAttempt';
import { useConfirm } from '../../dialogs/useConfirm';
import { useMe } from '../../useMe';
import { isUnsent, type ChatRow } from '../chatRows';
import { useModerates } from './useModerates';

/** Null when the rider may not. */
export function useDeleteMessage(
  thread: Thread,
  { delivery, message }: ChatRow
): (() => Promise<void>) | null {
  const { t } = useTranslation();
  const { outbox, store } = useRuntime();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const me = useMe();
  const [deleteMessage] = useDeleteMessageMutation();
  const moderates = useModerates(thread);
  if (message.senderId !== me.id && !moderates) return null;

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
