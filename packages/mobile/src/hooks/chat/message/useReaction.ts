// The rider's one reaction to a message.

import type { Message } from '@softpedal/shared';
import { useRuntime } from '../../../context/RuntimeContext';
import { queueReaction } from '../../../outbox/chatEntries';
import { useMe } from '../../useMe';

interface Reaction {
  mine: string | undefined;
  /** Choosing the same one again takes it back. */
  toggle(emoji: string): void;
}

export function useReaction({ id, reactions }: Message): Reaction {
  const { outbox } = useRuntime();
  const mine = reactions[useMe().id];
  return {
    mine,
    toggle: emoji => queueReaction(outbox, id, emoji === mine ? null : emoji),
  };
}
