// What the thread list says of a conversation, counting what only this phone
// knows: a draft, an unsent message, and reading done with no signal.

import type { Thread } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { oneLine, previewText, unreadIn } from '../../helpers/chat';
import { startOfDay, whenText } from '../../helpers/days';
import { unsentMessages } from '../../outbox/chatEntries';
import { selectDraftText, selectUnsentReadSeq } from '../../store/chat/chat';
import { selectUnsentEntries } from '../../store/outbox';
import { useFormat } from '../useFormat';
import { useMe } from '../useMe';
import { useAppSelector } from '../useStore';
import type { Delivery } from './chatRows';

interface ThreadGlance {
  preview: string;
  when: string | null;
  unreadCount: number;
  /** Null once the server has all of the rider's messages. */
  delivery: Delivery | null;
}

export function useThreadGlance(thread: Thread): ThreadGlance {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const today = startOfDay(useDevice().clock.now());
  const { id } = thread;
  const draft = useAppSelector(state => selectDraftText(state, id)).trim();
  const readSeq = useAppSelector(state => selectUnsentReadSeq(state, id));
  const unsent = unsentMessages(useAppSelector(selectUnsentEntries), id, me);

  const lastMessage = unsent.at(-1)?.message ?? thread.lastMessage;
  const holdUp = unsent.some(({ refusal }) => refusal) ? 'refused' : 'waiting';
  return {
    preview: draft
      ? t('chat.threads.draft', { text: oneLine(draft) })
      : previewText(t, { ...thread, lastMessage }, me.id),
    when: lastMessage && whenText(t, format, lastMessage.sentAt, today),
    unreadCount: unreadIn(thread, readSeq),
    delivery: unsent.length > 0 ? holdUp : null,
  };
}
