// My signal on one ride, and whether the server has it yet.

import type { Signal } from '@softpedal/shared';
import { shallowEqual } from 'react-redux';
import { useRuntime } from '../../context/RuntimeContext';
import {
  queueSignal,
  selectMySignal,
  selectSignalStatus,
  type SignalStatus,
} from '../../outbox/signals';
import { useAttempt } from '../useAttempt';
import { useAppSelector } from '../useStore';

interface MySignal {
  signal: Signal | null;
  status: SignalStatus | null;
  /** Null takes it back. */
  send(signal: Signal | null): void;
}

export function useMySignal(rideId: string): MySignal {
  const runtime = useRuntime();
  const attempt = useAttempt();
  return {
    signal: useAppSelector(state => selectMySignal(state, rideId)),
    status: useAppSelector(
      state => selectSignalStatus(state, rideId),
      shallowEqual
    ),
    send: signal => void attempt(queueSignal(runtime, rideId, signal)),
  };
}
