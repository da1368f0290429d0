// Keeps a slice on the phone across restarts, and upgrades what an earlier
// release stored.

import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import type { Device } from '../device';

/** Of kept slices and offline copies. Raise it when a released form changes. */
export const STORAGE_VERSION = 2;

/** Each slice has a key of its own, since every change rewrites the whole key. */
export function keepOnPhone<State, Old>(
  { log, storage }: Pick<Device, 'log' | 'storage'>,
  key: string,
  reducer: Reducer<State>,
  upgradeVersion1?: (old: Old) => State
): Reducer<State> {
  async function migrate(stored: PersistedState): Promise<PersistedState> {
    if (stored?._persist.version !== 1) return stored;
    return { ...stored, ...upgradeVersion1?.(stored as Old) };
  }

  const config = {
    key,
    storage,
    migrate,
    version: STORAGE_VERSION,
    // With a timeout, a slow read would come back empty and then be saved.
    timeout: 0,
    writeFailHandler: log.errorIn(`save ${key}`),
  };
  return persistReducer(config, reducer) as Reducer;
}
