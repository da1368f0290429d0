// Keeps cached answers fresh: when the server says that something changed, and
// whenever such news may have been missed.

import {
  isAnyOf,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { TOPICS } from '@softpedal/shared';
import { api } from '../services/api';
import type { Core } from '../services/core';
import { selectIsSignedIn } from '../store/account';
import { copyOutdated, frameReceived } from '../store/actions';
import { connected } from '../store/connection';
import type { RootState } from '../store/reducer';

interface Subscription {
  unsubscribe(): void;
}

export function syncQueries({ listen, store }: Core): void {
  listen({
    matcher: isAnyOf(connected, copyOutdated),
    effect() {
      store.dispatch(api.util.invalidateTags([...TOPICS]));
    },
  });
  listen({
    actionCreator: frameReceived,
    effect({ payload: frame }) {
      if (frame.type === 'changed')
        store.dispatch(api.util.invalidateTags(frame.topics));
    },
  });
}

/** Holds a query open with no screen, for as long as the rider is signed in. */
export function keepFetched(
  { store, watch }: Core,
  query: ThunkAction<Subscription, RootState, unknown, UnknownAction>
): void {
  let subscription: Subscription | null = null;
  watch(selectIsSignedIn, isSignedIn => {
    subscription?.unsubscribe();
    subscription = isSignedIn ? store.dispatch(query) : null;
  });
}
