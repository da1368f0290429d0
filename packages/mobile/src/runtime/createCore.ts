// Builds the store, the HTTP client and the wording.

import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { ACCOUNT_DELETED } from '@softpedal/shared';
import { persistStore } from 'redux-persist';
import type { Device } from '../device';
import { bestLanguage, createI18n } from '../i18n';
import { api } from '../services/api';
import type { ApiParts } from '../services/transport/baseQuery';
import type { AppDispatch, Core } from '../services/core';
import { createHttp } from '../services/transport/http';
import { signInExpired } from '../store/account';
import { accountDeleted } from '../store/actions';
import { createFormatSelector } from '../store/format';
import { createReducer, type RootState } from '../store/reducer';

export function createCore(device: Device): Core {
  const i18n = createI18n(bestLanguage(device.locale.languageTags()));
  const http = createHttp(device, ({ details }) =>
    store.dispatch(
      details?.reason === ACCOUNT_DELETED ? accountDeleted() : signInExpired()
    )
  );
  const extraArgument: ApiParts = {
    http,
    clock: device.clock,
    files: device.files,
    log: device.log,
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>({
    onError: device.log.errorIn('respond to an action'),
  });

  const store = configureStore({
    reducer: createReducer(device, api.reducer),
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

  function watch<Value>(
    select: (state: RootState) => Value,
    onValue: (value: Value) => unknown
  ): void {
    async function report(value: Value): Promise<void> {
      try {
        await onValue(value);
      } catch (error) {
        device.log.error('respond to a change', error);
      }
    }

    void ready.then(() => {
      let last = select(store.getState());
      store.subscribe(() => {
        const value = select(store.getState());
        if (value === last) return;
        last = value;
        void report(value);
      });
      return report(last);
    });
  }

  return {
    device,
    http,
    i18n,
    store,
    ready,
    selectFormat: createFormatSelector(i18n, device.locale),
    flush: () => persistor.flush(),
    listen: listeners.startListening,
    watch,
  };
}
