// What all background work is handed: the device, the store, the HTTP client
// and the wording.

import type {
  Store,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import type { Device } from '../device';
import type { Format } from '../helpers/format';
import type { RootState } from '../store/reducer';
import type { ApiParts } from './transport/baseQuery';
import type { Http } from './transport/http';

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
  /** Runs an effect after each matching action, and logs its errors. */
  listen: TypedStartListening<RootState, AppDispatch>;
  /** The same for a value: once the stored state has been read, then at each change. */
  watch<Value>(
    select: (state: RootState) => Value,
    onValue: (value: Value) => unknown
  ): void;
}
