// The store, the HTTP client and the wording: what everything else is built on.

import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import { persistStore } from 'redux-persist';
import type { Device } from '../device';
import type { Format } from '../helpers/format';
import { bestLanguage, createI18n } from '../i18n';
import { api } from '../services/api';
import type { ApiParts } from '../services/baseQuery';
import { createHttp, type Http } from '../services/http';
import { signInExpired } from '../store/account';
import { createFormatSelector } from '../store/format';
import { createReducer, type RootState } from '../store/reducer';

export type AppDispatch = ThunkDispatch<RootState, ApiParts, UnknownAction>;

export interface Core {
  device: Device;
  http: Http;
  i18n: i18n;
  store: Store<RootState> & { dispatch: AppDispatch };
  selectFormat(state: RootState): Format;
  /** Resolves once the stored state has been read. */
  ready: Promise<void>;
  /** Resolves once the state is on disk. */
  flush(): Promise<void>;
  /** Runs an effect after each matching action. */
  listen: TypedStartListening<RootState, AppDispatch>;
  /** Reports a value once the stored state has been read, then each change. */
  watch<Value>(
    select: (state: RootState) => Value,
    onValue: (value: Value) => void
  ): void;
}

export function createCore(device: Device): Core {
  const i18n = createI18n(bestLanguage(device.locale.languageTags()));
  const http = createHttp(device, () => store.dispatch(signInExpired()));
  const extraArgument: ApiParts = {
    http,
    clock: device.clock,
    files: device.files,
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  const store = configureStore({
    reducer: createReducer(device.storage, api.reducer),
    middleware: defaults =>
      // Both checks walk the whole state on each action, long routes included.
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  const ready = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  return {
    device,
    http,
    i18n,
    store,
    ready,
    selectFormat: createFormatSelector(i18n, device.locale),
    flush: () => persistor.flush(),
    listen: listeners.startListening,
    async watch(select, onValue) {
      await ready;
      let last = select(store.getState());
      store.subscribe(() => {
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        onValue(value);
      });
      onValue(last);
    },
  };
}
