// Keeps the paired sensors connected while a ride is being recorded, with no
// screen needed, and while the rider is looking at them.

import { HOUR_MS, type Unsubscribe } from '@softpedal/shared';
import { countHolds } from '../device/holds';
import type { Client } from '../outbox/client';
import { selectRecording } from '../store/riding/recording';
import { sensorConnected } from '../store/riding/sensorReadings';
import { selectPairedSensors } from '../store/riding/sensors';
import { keepConnected } from './keepConnected';
import { tellOfLostRadar } from './lostRadar';
import { rememberSensor } from './pairing';

const NOTE_LAST_SEEN_AFTER_MS = 12 * HOUR_MS;

export interface Sensors {
  /** Connects with no ride running, for as long as the app is on screen. */
  hold(): Unsubscribe;
}

function keepAccountInformed(client: Client): void {
  const { device, listen, store } = client;
  listen({
    actionCreator: sensorConnected,
    async effect({ payload: sensorId }) {
      const sensor = selectPairedSensors(store.getState()).find(
        ({ id, lastSeen }) =>
          id === sensorId &&
          device.clock.now() - Date.parse(lastSeen) > NOTE_LAST_SEEN_AFTER_MS
      );
      if (sensor) await rememberSensor(client, sensor);
    },
  });
}

export function startSensors(client: Client): Sensors {
  const { device, store, watch } = client;
  const connections = new Map<string, Unsubscribe>();
  let isHeld = false;
  let isVisible = false;

  function connectWhatIsWanted(): void {
    const state = store.getState();
    const areNeeded = selectRecording(state) || (isHeld && isVisible);
    const wanted = areNeeded ? selectPairedSensors(state) : [];
    for (const [id, stop] of connections) {
      if (wanted.some(sensor => sensor.id === id)) continue;
      connections.delete(id);
      stop();
    }
    for (const sensor of wanted) {
      if (!connections.has(sensor.id))
        connections.set(sensor.id, keepConnected(client, sensor));
    }
  }

  watch(selectPairedSensors, connectWhatIsWanted);
  watch(state => selectRecording(state) !== null, connectWhatIsWanted);
  device.display.watchVisible(visible => {
    isVisible = visible;
    connectWhatIsWanted();
  });
  keepAccountInformed(client);
  tellOfLostRadar(client);

  return {
    hold: countHolds(held => {
      isHeld = held;
      connectWhatIsWanted();
    }),
  };
}
