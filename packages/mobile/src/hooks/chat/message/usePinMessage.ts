// Pinning a message over its conversation, or taking the pin away.

import type { Thread } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { usePinMessageMutation } from '../../../services/chat';
import { useAttempt } from '../../useAttempt';
import { useModerates } from './useModerates';

interface PinAction {
  label: string;
  onPress(): Promise<boolean>;
}

/** Null when the rider may not. */
export function usePinMessage(
  thread: Thread,
  messageId: string
): PinAction | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const moderates = useModerates(thread);
  const [pinMessage] = usePinMessageMutation();
  if (thread.kind !== 'direct' && !moderates) return null;

  const isPinned = thread.pinnedMessage?.id === messageId;
  const pin = { channelId: thread.id, messageId: isPinned ? null : messageId };
  return {
    label: t(isPinned ? 'chat.pin.remove' : 'chat.pin.add'),
    onPress: () => attempt(pinMessage(pin).unwrap()),
  };
}
