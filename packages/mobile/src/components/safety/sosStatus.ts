// How far the rider's SOS has got, in words that claim no more than is known.

import type { Sos } from '@softpedal/shared';
import type { TFunction } from 'i18next';

function openedCount({ links }: Sos): number {
  return links.filter(link => link.openedAt).length;
}

export function sosHeadline(t: TFunction, receipt: Sos | null): string {
  if (!receipt) return t('safety.sos.notSent');
  const hasReachedAnyone = receipt.alertedCount + openedCount(receipt) > 0;
  return t(hasReachedAnyone ? 'safety.sos.sent' : 'safety.sos.unseen');
}

export function sosReach(t: TFunction, receipt: Sos | null): string {
  if (!receipt) return t('safety.sos.trying');
  const opened = openedCount(receipt);
  if (opened > 0) return t('safety.sos.linksOpened', { count: opened });
  const count = receipt.alertedCount;
  if (count > 0) return t('safety.sos.ridersAlerted', { count });
  return t('safety.sos.reachOut');
}
