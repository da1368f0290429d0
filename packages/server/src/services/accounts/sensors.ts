// The sensors that a rider has paired.

import {
  MAX_SENSORS,
  type Sensor,
  type SensorRequest,
} from '@softpedal/shared';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { ApiError, idTaken, notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { lockAccount } from './locks';

function toSensor(row: Selectable<Tables['sensors']>): Sensor {
  return { ...row, lastSeen: row.lastSeen.toISOString() };
}

export async function listSensors(
  { db }: Context,
  userId: string
): Promise<Sensor[]> {
  const rows = await db
    .selectFrom('sensors')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('lastSeen', 'desc')
    .execute();
  return rows.map(toSensor);
}

/** Pairing a device again, under a new id, replaces its old record. */
export async function saveSensor(
  context: Context,
  userId: string,
  id: string,
  { lastSeen, ...device }: SensorRequest
): Promise<Sensor> {
  const fields = {
    ...device,
    lastSeen: new Date(lastSeen ?? context.clock.now()),
  };
  const saved = await inTransaction(context, async transaction => {
    await lockAccount(transaction, userId);
    await transaction.db
      .deleteFrom('sensors')
      .where('userId', '=', userId)
      .where('kind', '=', device.kind)
      .where('deviceId', '=', device.deviceId)
      .where('id', '!=', id)
      .execute();
    const row = await transaction.db
      .insertInto('sensors')
      .values({ id, userId, ...fields })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(fields)
          .where('sensors.userId', '=', userId)
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => idTaken('sensor'));
    if ((await listSensors(transaction, userId)).length > MAX_SENSORS)
      throw new ApiError(
        'too_many_sensors',
        `An account can have ${MAX_SENSORS} sensors.`
      );
    return row;
  });
  await announceChange(context, [userId], 'sensors');
  return toSensor(saved);
}

export async function removeSensor(
  context: Context,
  userId: string,
  id: string
): Promise<void> {
  await context.db
    .deleteFrom('sensors')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('sensor'));
  await announceChange(context, [userId], 'sensors');
}
