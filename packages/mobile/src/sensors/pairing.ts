// Finding, pairing and forgetting sensors, on this phone and on the account.

import {
  SENSOR_KINDS,
  type SensorKind,
  type Unsubscribe,
} from '@softpedal/shared';
import { v4 as uuid } from 'uuid';
import type { Advert, Bluetooth } from '../device/bluetooth';
import type { Client } from '../outbox/client';
import { selectUnpairedSensors } from '../services/account/sensors';
import {
  sensorForgotten,
  sensorSaved,
  type PairedSensor,
} from '../store/riding/sensors';
import { GARMIN_SERVICE, MEASUREMENTS } from './characteristics';

export type PairingOutcome = 'paired' | 'unreachable' | 'unsupported';

export function kindOf(services: string[]): SensorKind | undefined {
  return SENSOR_KINDS.find(kind =>
    services.includes(MEASUREMENTS[kind].service)
  );
}

export function scanForSensors(
  bluetooth: Bluetooth,
  onAdvert: (advert: Advert) => void
): Unsubscribe {
  const services = SENSOR_KINDS.map(kind => MEASUREMENTS[kind].service);
  return bluetooth.scan([...services, GARMIN_SERVICE], onAdvert);
}

export function rememberSensor(
  { device, outbox, store }: Client,
  { id, ...sensor }: Omit<PairedSensor, 'lastSeen'>
): Promise<void> {
  const lastSeen = new Date(device.clock.now()).toISOString();
  const seen = { ...sensor, lastSeen };
  store.dispatch(sensorSaved({ id, ...seen }));
  return outbox.add({ type: 'saveSensor', sensorId: id, sensor: seen });
}

export function forgetSensor(
  { outbox, store }: Client,
  id: string
): Promise<void> {
  store.dispatch(sensorForgotten(id));
  return outbox.add({ type: 'removeSensor', sensorId: id });
}

/** An advert does not prove what a device is, so it is asked for its services. */
export async function pairSensor(
  client: Client,
  advert: Advert
): Promise<PairingOutcome> {
  const { deviceId } = advert;
  const peripheral = await client.device.bluetooth
    .connect(deviceId, () => undefined)
    .catch(client.device.log.errorIn('pair a sensor'));
  if (!peripheral) return 'unreachable';
  await peripheral.disconnect();
  const kind = kindOf(peripheral.services);
  if (!kind) return 'unsupported';

  // Some sensors pad their name with zero bytes.
  const name = advert.name?.replaceAll('\0', '').trim() ?? '';
  const onAccount = selectUnpairedSensors(client.store.getState()).find(
    known =>
      known.kind === kind &&
      (known.deviceId === deviceId || known.name === name)
  );
  await rememberSensor(client, {
    id: onAccount?.id ?? uuid(),
    kind,
    deviceId,
    name,
  });
  return 'paired';
}
