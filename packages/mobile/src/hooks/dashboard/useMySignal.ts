// My signal on one ride, and whether the server has it yet.

import type { Signal } from '@softpedal/shared';
import { useRuntime } from '../../context/RuntimeContext';
import {
  queueSignal,
  selectMySignal,
  selectUnsentSignal,
} from '../../outbox/signals';
import { useAttempt } from '../useAttempt';
import { useAppSelector } from '../useStore';

interface MySignal {
  signal: Signal | null;
  delivery: 'sent' | 'unsent';
  /** Null takes it back. */
  send(signal: Signal | null): void;
}

export function useMySignal(rideId: string): MySignal {
  const runtime = useRuntime();
  const attempt = useAttempt();
  return {
    signal: useAppSelector(state => selectMySignal(state, rideId)),
    delivery: useAppSelector(state =>
      selectUnsentSignal(state, rideId) ? 'unsent' : 'sent'
    ),
    send: signal => void attempt(queueSignal(runtime, rideId, signal)),
  };
}
