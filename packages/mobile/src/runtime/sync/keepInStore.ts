// Copies a query's answer into a kept slice. It is for the few records that
// background work reads at once on a launch; the rest are offline copies.

import {
  isAsyncThunkAction,
  type Action,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import { isRetryable, toFailure } from '../../helpers/failure';
import type { Core } from '../../services/core';
import { selectIsOffline } from '../../store/connection';
import type { RootState } from '../../store/reducer';
import { keepFetched, type StartQuery } from './keepFetched';

const RETRY_MS = 10 * SECOND_MS;

interface KeptQuery<Answer> {
  endpoint: {
    initiate(): StartQuery;
    matchPending(action: unknown): action is Action;
    matchFulfilled(action: unknown): action is PayloadAction<Answer>;
  };
  selectKept(state: RootState): unknown;
  /** Gives the action that stores an answer. */
  fetched(answer: Answer): Action;
}

function requestIdOf(action: Action): string | null {
  return isAsyncThunkAction(action) ? action.meta.requestId : null;
}

export function keepInStore<Answer>(
  core: Core,
  { endpoint, selectKept, fetched }: KeptQuery<Answer>
): void {
  const { device, listen, store } = core;
  const query = keepFetched(core, endpoint.initiate());
  let cancelRetry: Unsubscribe | undefined;

  function retryLater(): void {
    cancelRetry = device.clock.after(RETRY_MS, () => {
      if (!selectIsOffline(store.getState())) query.refetch();
    });
  }

  listen({
    matcher: endpoint.matchPending,
    async effect(asked, { cancelActiveListeners, take }) {
      cancelActiveListeners();
      cancelRetry?.();
      const keptBefore = selectKept(store.getState());
      const [outcome] = await take(
        action => requestIdOf(action) === requestIdOf(asked)
      );
      if (!endpoint.matchFulfilled(outcome)) {
        if (isRetryable(toFailure(outcome.payload))) retryLater();
      } else if (selectKept(store.getState()) === keptBefore) {
        store.dispatch(fetched(outcome.payload));
      } else {
        // This answer set out before a change arrived, and would undo it.
        query.refetch();
      }
    },
  });
}
