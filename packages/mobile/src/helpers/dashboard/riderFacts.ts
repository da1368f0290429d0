// What a rider's card says of them, the gravest first.

import { asksToWait, type RiderCard } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { ColorName } from '../../theme/tokens';
import type { Format } from '../format';

export interface RiderFact {
  text: string;
  color?: ColorName;
}

function concernsOf(t: TFunction, card: RiderCard): RiderFact[] {
  const { status, signal, mayNeedHelp, isOffRoute } = card;
  if (status === 'sos') {
    return [{ text: t('dashboard.status.sos'), color: 'danger' }];
  }
  if (signal) {
    const color = asksToWait(signal) ? 'warning' : 'text';
    return [{ text: t(`dashboard.status.${signal}`), color }];
  }
  return [
    mayNeedHelp && t('dashboard.status.mayNeedHelp'),
    isOffRoute && t('dashboard.status.offRoute'),
  ].flatMap(text => (text ? { text, color: 'warning' } : []));
}

/** How old our news of the rider is, once that matters more than what it says. */
function ageOf(t: TFunction, format: Format, card: RiderCard): string[] | null {
  const { silentMinutes, positionMinutes } = card;
  if (silentMinutes !== null) {
    const time = format.duration(silentMinutes * 60);
    return card.isSignalLost
      ? [t('dashboard.status.signalLost'), t('dashboard.status.ago', { time })]
      : [t('dashboard.status.lastHeard', { time })];
  }
  if (positionMinutes === null) return null;
  const time = format.duration(positionMinutes * 60);
  return [
    t(card.hasNoGps ? 'dashboard.status.noGps' : 'dashboard.status.stopped'),
    t('dashboard.status.positionAge', { time }),
  ];
}

function movementOf(
  t: TFunction,
  format: Format,
  card: RiderCard,
  isBrief: boolean
): string[] {
  const { speedKmh, powerW } = card;
  const isLeftStanding = card.status === 'riding' && card.trouble === 'stopped';
  const status = isLeftStanding ? 'stopped' : card.status;
  const word = t(`dashboard.status.${status}`);
  // A resting rider's last sample may still hold the figures of when they rode.
  if (status === 'paused' || status === 'stopped') return [word];

  const figures: string[] = [];
  if (speedKmh !== null) figures.push(format.speed(speedKmh));
  if (powerW !== null) figures.push(t('sensors.watts', { watts: powerW }));
  return isBrief ? figures : [word, ...figures];
}

export function riderFacts(
  t: TFunction,
  format: Format,
  card: RiderCard
): RiderFact[] {
  const concerns = concernsOf(t, card);
  const rest =
    ageOf(t, format, card) ?? movementOf(t, format, card, concerns.length > 0);
  return [...concerns, ...rest.map(text => ({ text }))];
}
