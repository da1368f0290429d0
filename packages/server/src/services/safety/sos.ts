// Raising and clearing an SOS. Presses can arrive late, twice or out of order,
// from a phone whose clock is wrong. In doubt the SOS stays on.

import type { Sos } from '@softpedal/shared';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { clampPressTime } from '../rides/pressTime';
import {
  getSos,
  lockAlert,
  setActive,
  updateAlert,
  type Alert,
  type RiderOnRide,
} from './sosAlerts';
import { prepareLinks, resetLinks } from './sosLinks';
import { announceSos, notifyOfSos, tellNewContacts } from './sosNews';

function wasCleared({ raisedAt, clearedAt }: Alert, pressedAt: Date): boolean {
  if (!clearedAt) return false;
  return pressedAt < clearedAt || pressedAt.getTime() === raisedAt?.getTime();
}

export async function raiseSos(
  context: Context,
  rider: RiderOnRide,
  at?: string
): Promise<Sos> {
  const now = context.clock.now();
  const pressedAt = clampPressTime(context.clock, at);
  await inTransaction(context, async context => {
    const alert = await lockAlert(context, rider);
    if (!alert.active && pressedAt && wasCleared(alert, pressedAt)) return;

    const raisedAt = pressedAt ?? now;
    if (alert.active) {
      await updateAlert(context, alert.id, {
        raisedAt: max([raisedAt, alert.raisedAt ?? raisedAt]),
      });
    } else {
      await updateAlert(context, alert.id, {
        raisedAt,
        alertedAt: now,
        alertedIds: [],
      });
      await setActive(context, alert, true);
      await resetLinks(context, alert.id);
      await prepareLinks(context, alert.id, rider.userId);
      await notifyOfSos(context, rider);
    }
  });
  await announceSos(context, rider);
  // After the commit, so that this and a contact being saved cannot miss each other.
  await tellNewContacts(context, rider.userId);
  return getSos(context, rider);
}

export async function clearSos(
  context: Context,
  rider: RiderOnRide,
  at?: string
): Promise<Sos> {
  const now = context.clock.now();
  const pressedAt = clampPressTime(context.clock, at);
  await inTransaction(context, async context => {
    const alert = await lockAlert(context, rider);
    if (pressedAt && alert.raisedAt && pressedAt < alert.raisedAt) return;

    // Never in the future, where it would swallow the next SOS.
    const clearedAt = min([pressedAt ?? now, now]);
    await updateAlert(context, alert.id, {
      clearedAt: max([clearedAt, alert.clearedAt ?? clearedAt]),
    });
    if (!alert.active) return;
    await setActive(context, alert, false);
    await notifyOfSos(context, rider);
  });
  await announceSos(context, rider);
  return getSos(context, rider);
}
