// Connects to one paired sensor, and again whenever it is lost.

import { SECOND_MS, type Unsubscribe } from '@softpedal/shared';
import type { Peripheral } from '../device/bluetooth';
import { backoffMs } from '../helpers/async/backoff';
import type { Core } from '../services/core';
import type { PairedSensor } from '../store/riding/sensors';
import { readSensor } from './readSensor';

/** Short, since a rider who switches the radar on is about to need it. */
const LONGEST_WAIT_MS = 10 * SECOND_MS;

export function keepConnected(core: Core, sensor: PairedSensor): Unsubscribe {
  const { bluetooth, clock } = core.device;
  let isWanted = true;
  let failures = 0;
  /** Ends the connection, or the wait for the next try. */
  let endPhase: Unsubscribe | null = null;

  function tryLater(): void {
    if (!isWanted) return;
    endPhase?.();
    endPhase = clock.after(backoffMs(failures++, LONGEST_WAIT_MS), connect);
  }

  function take(peripheral: Peripheral): void {
    if (!isWanted) {
      void peripheral.disconnect();
      return;
    }
    failures = 0;
    const stopReading = readSensor(core, sensor, peripheral, tryLater);
    endPhase = () => {
      stopReading();
      void peripheral.disconnect();
    };
  }

  /** A sensor that is off or out of range is no fault, so nothing is logged. */
  function connect(): void {
    bluetooth.connect(sensor.deviceId, tryLater).then(take, tryLater);
  }

  connect();
  return () => {
    isWanted = false;
    endPhase?.();
  };
}
