// How far the rider's SOS has got, in words that claim no more than is known.

import type { Sos } from '@softpedal/shared';
import type { TFunction } from 'i18next';

/** The shared link does not tell who opened it, nor how many did. */
function openedCount({ links, sharedLink }: Sos): number {
  const ownOpened = links.filter(link => link.openedAt).length;
  return Math.max(ownOpened, sharedLink?.openedAt ? 1 : 0);
}

export function sosHeadline(t: TFunction, receipt: Sos | null): string {
  if (!receipt) return t('safety.sos.notSent');
  if (receipt.offRide) return t('safety.sos.contactsOnly');
  const hasReachedAnyone = receipt.alertedCount + openedCount(receipt) > 0;
  return t(hasReachedAnyone ? 'safety.sos.sent' : 'safety.sos.unseen');
}

/** The one line of the banner. */
export function sosReach(t: TFunction, receipt: Sos | null): string {
  if (!receipt) return t('safety.sos.trying');
  if (receipt.offRide) return t('safety.sos.contactsOnlyHint');
  const opened = openedCount(receipt);
  if (opened > 0) return t('safety.sos.linksOpened', { count: opened });
  const count = receipt.alertedCount;
  if (count > 0) return t('safety.sos.ridersAlerted', { count });
  return t('safety.sos.reachOut');
}

export function sosReachOnRide(
  t: TFunction,
  { offRide, alertedCount, unreachedCount }: Sos
): string {
  if (offRide) return t('safety.sos.offRide');
  const alerted = t('safety.sos.ridersAlerted', { count: alertedCount });
  if (unreachedCount === 0) return alerted;
  if (alertedCount === 0) return t('safety.sos.noRiderYet');
  return `${alerted} ${t('safety.sos.unreached', { count: unreachedCount })}`;
}
