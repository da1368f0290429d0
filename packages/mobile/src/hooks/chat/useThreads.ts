// The rider's conversations, with those that they began with no signal.

import type { Thread } from '@softpedal/shared';
import { withUnsentThreads } from '../../outbox/chatEntries';
import { selectThreads } from '../../services/chat';
import { selectUnsentEntries } from '../../store/outbox';
import { useAppSelector } from '../useStore';

export function useThreads(): Thread[] {
  return withUnsentThreads(
    useAppSelector(selectThreads),
    useAppSelector(selectUnsentEntries)
  );
}
