// Whether Bluetooth can be used. The first check asks for the permission.

import { SECOND_MS } from '@softpedal/shared';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { BluetoothState } from '../../device/bluetooth';

const CHECK_EVERY_MS = 2 * SECOND_MS;

/** Null until the phone has answered. */
export function useBluetoothState(): BluetoothState | null {
  const { bluetooth, clock, log } = useDevice();
  const [state, setState] = useState<BluetoothState | null>(null);
  const check = useCallback(() => {
    bluetooth.prepare().then(setState, error => {
      log.error('prepare Bluetooth', error);
      setState('off');
    });
  }, [bluetooth, log]);

  useEffect(check, [check]);
  // Never after a refusal, when each check would be another prompt.
  useEffect(
    () => (state === 'off' ? clock.every(CHECK_EVERY_MS, check) : undefined),
    [check, clock, state]
  );
  return state;
}
