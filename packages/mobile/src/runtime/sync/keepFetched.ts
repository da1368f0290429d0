// Holds a query open with no screen, for as long as the rider is signed in.

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Core } from '../../services/core';
import { selectIsSignedIn } from '../../store/account';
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
