// Raising and clearing an SOS. Presses can arrive late, twice or out of order,
// from a phone whose clock is wrong. In doubt the SOS stays on.

import { SECOND_MS, type Sos } from '@softpedal/shared';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { selectValue } from '../../db/selectValue';
import { fromNow } from '../../helpers/clock';
import { clampPressTime } from '../rides/pressTime';
import {
  getSos,
  lockAlert,
  openAlerts,
  setActive,
  updateAlert,
  type Alert,
  type RiderOnRide,
} from './sosAlerts';
import { prepareLinks, resetLinks } from './sosLinks';
import { announceSos, notifyOfSos, tellNewContacts } from './sosNews';
import { fellowIdsOf, forgetRecipients } from './sosRecipients';

/**
 * From a rider's second SOS on a ride, each alarm is followed by this much quiet.
 * Presses within it show at once, and fold into one notice at its end.
 */
const QUIET_MS = 30 * SECOND_MS;

function wasCleared({ raisedAt, clearedAt }: Alert, pressedAt: Date): boolean {
  if (!clearedAt) return false;
  return pressedAt < clearedAt || pressedAt.getTime() === raisedAt?.getTime();
}

/** Null unless the ride is in the quiet that follows an alarm. */
function endOfQuiet({ quietUntil }: Alert, now: Date): Date | null {
  return quietUntil && quietUntil > now ? quietUntil : null;
}

/** Having seen an earlier SOS is not having seen this one. */
async function startAfresh(
  context: Context,
  alert: Alert,
  raisedAt: Date
): Promise<void> {
  await updateAlert(context, alert.id, {
    raisedAt,
    alertedAt: context.clock.now(),
    quietUntil: alert.alertedAt && fromNow(context.clock, QUIET_MS),
  });
  if (!alert.alertedAt) return;
  await forgetRecipients(context, alert.id);
  await resetLinks(context, alert.id);
}

export async function raiseSos(
  context: Context,
  rider: RiderOnRide,
  at?: string
): Promise<Sos> {
  const now = context.clock.now();
  const pressedAt = clampPressTime(context.clock, at);
  const toldIds = await inTransaction(context, async transaction => {
    const alert = await lockAlert(transaction, rider);
    if (!alert.active && pressedAt && wasCleared(alert, pressedAt)) return [];

    const raisedAt = pressedAt ?? now;
    if (alert.active) {
      await updateAlert(transaction, alert.id, {
        raisedAt: max([raisedAt, alert.raisedAt ?? raisedAt]),
      });
      return [];
    }
    const heldUntil = endOfQuiet(alert, now);
    if (heldUntil) await updateAlert(transaction, alert.id, { raisedAt });
    else await startAfresh(transaction, alert, raisedAt);
    await setActive(transaction, alert, true);
    await prepareLinks(transaction, alert.id, rider.userId);
    return notifyOfSos(transaction, rider, heldUntil);
  });
  await announceSos(context, toldIds, { ...rider, active: true });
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
  const toldIds = await inTransaction(context, async transaction => {
    const alert = await lockAlert(transaction, rider);
    if (pressedAt && alert.raisedAt && pressedAt < alert.raisedAt) return [];

    // Never in the future, where it would swallow the next SOS.
    const clearedAt = min([pressedAt ?? now, now]);
    await updateAlert(transaction, alert.id, {
      clearedAt: max([clearedAt, alert.clearedAt ?? clearedAt]),
    });
    if (!alert.active) return [];
    await setActive(transaction, alert, false);
    return notifyOfSos(transaction, rider, endOfQuiet(alert, now));
  });
  await announceSos(context, toldIds, { ...rider, active: false });
  return getSos(context, rider);
}

/** For an account that is being deleted. No notice says that its rider is OK. */
export async function withdrawEverySos(
  context: Context,
  userId: string
): Promise<void> {
  for (const { rideId } of await openAlerts(context, userId)) {
    const rider = { rideId, userId };
    await setActive(context, rider, false);
    const fellowIds = await selectValue(context.db, fellowIdsOf(rider));
    await announceSos(context, fellowIds, { ...rider, active: false });
  }
}
