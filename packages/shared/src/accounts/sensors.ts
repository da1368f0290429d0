// The radars and power meters that a rider has paired.

import { z } from 'zod';
import { dateTimeField, nameField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';

export const MAX_SENSORS = 20;

export const SENSOR_KINDS = ['radar', 'power'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

export interface Sensor {
  id: string;
  userId: string;
  kind: SensorKind;
  /** Means something only to the phone that paired it. */
  deviceId: string;
  /** As the sensor advertises it. It may be empty. */
  name: string;
  lastSeen: string;
}

export const sensorRequest = z.object({
  kind: z.enum(SENSOR_KINDS),
  deviceId: nameField,
  name: textField(LIMITS.nameCharacters).optional(),
  lastSeen: dateTimeField.optional(),
});
export type SensorRequest = z.infer<typeof sensorRequest>;
