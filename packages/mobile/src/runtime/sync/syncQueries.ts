// Keeps cached answers fresh: when the server says that something changed, and
// whenever such news may have been missed.

import {
  isAnyOf,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { TOPICS } from '@softpedal/shared';
import { api, tagsOf } from '../../services/api';
import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
import { copyOutdated } from '../../store/actions';
import { connected } from '../../store/connection';
import { recordsChanged } from '../../store/frames';
import type { RootState } from '../../store/reducer';

interface Subscription {
  refetch(): unknown;
  unsubscribe(): void;
}

export type StartQuery = ThunkAction<
  Subscription,
  RootState,
  unknown,
  UnknownAction
>;

export function syncQueries({ listen, store }: Core): void {
  listen({
    matcher: isAnyOf(connected, copyOutdated),
    effect() {
      store.dispatch(api.util.invalidateTags([...TOPICS]));
    },
  });
  listen({
    actionCreator: recordsChanged,
    effect({ payload: { topics, ids } }) {
      const tags = ids ? topics.flatMap(topic => tagsOf(topic, ids)) : topics;
      store.dispatch(api.util.invalidateTags(tags));
    },
  });
}

/** Holds a query open with no screen, for as long as the rider is signed in. */
export function keepFetched(
  { store, watch }: Core,
  query: StartQuery
): Pick<Subscription, 'refetch'> {
  let subscription: Subscription | null = null;
  watch(selectIsSignedIn, isSignedIn => {
    subscription?.unsubscribe();
    subscription = isSignedIn ? store.dispatch(query) : null;
  });
  return { refetch: () => subscription?.refetch() };
}
