// The sentence for each of the announcer's calls, in the rider's language and
// units. Units are spelt out, since voices stumble over "m" and "ft".

import type { Call, RiderCall, TurnCall, Whereabouts } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { cueText, midSentence } from '../routes/cues';
import { destinationName } from './destinations';
import type { Format } from '../format';
import { METRES_PER_UNIT, SHORT_UNIT } from '../units';

export interface CallWording {
  t: TFunction;
  format: Format;
  nameOf(userId: string): string;
}

/** "40 metres", "150 metres" or "1.2 kilometres": no finer than the ear can use. */
function spokenDistance({ t, format }: CallWording, metres: number): string {
  const shortUnit = SHORT_UNIT[format.units];
  const exact = metres / METRES_PER_UNIT[shortUnit];
  const step = exact < 100 ? 10 : 50;
  const figure = Math.max(step, Math.round(exact / step) * step);
  if (figure < 1000) return t(`voice.distance.${shortUnit}`, { figure });

  const count = Math.round((10 * metres) / METRES_PER_UNIT[format.units]) / 10;
  return t(`voice.distance.${format.units}`, {
    count,
    figure: format.number(count, Number.isInteger(count) ? 0 : 1),
  });
}

function spokenPlace(
  wording: CallWording,
  { side, distanceM }: Whereabouts
): string {
  const { t } = wording;
  if (side === 'withMe' || side === 'withGroup') return t('voice.where.near');
  const distance = spokenDistance(wording, distanceM);
  return t(`voice.where.${side}`, { distance });
}

function spokenNames({ t, nameOf }: CallWording, userIds: string[]): string {
  if (userIds.length > 2) {
    return t('voice.manyRiders', { number: userIds.length });
  }
  const [first = '', second] = userIds.map(nameOf);
  return second ? t('voice.twoRiders', { first, second }) : first;
}

function riderText(
  wording: CallWording,
  { kind, userIds, where }: RiderCall
): string {
  const { t } = wording;
  const who = spokenNames(wording, userIds);
  const news = t(`voice.riders.${kind}`, { who, count: userIds.length });
  if (!where) return news;
  return t(kind === 'unheard' ? 'voice.newsLastAt' : 'voice.newsAt', {
    news,
    where: spokenPlace(wording, where),
  });
}

function withoutRoads(step: TurnCall['step']): TurnCall['step'] {
  const followedBy = step.followedBy && { ...step.followedBy, roadName: null };
  return { ...step, roadName: null, followedBy };
}

function turnText(
  wording: CallWording,
  { step, inM, isReminder, next }: TurnCall
): string {
  const { t } = wording;
  const first = cueText(t, isReminder || next ? withoutRoads(step) : step);
  const second = next && midSentence(cueText(t, withoutRoads(next)));
  const turn = second ? t('routes.twoCues', { first, second }) : first;
  if (inM === null) return turn;
  const distance = spokenDistance(wording, inM);
  return t('voice.turnIn', { distance, turn: midSentence(turn) });
}

export function callText(wording: CallWording, call: Call): string {
  const { t, nameOf } = wording;
  if ('userIds' in call) return riderText(wording, call);
  switch (call.kind) {
    case 'turn':
      return turnText(wording, call);
    case 'pointer':
      return t('voice.pointer', {
        place: destinationName(t, call.destination, nameOf),
        distance: spokenDistance(wording, call.distanceM),
        direction: t(`detours.directions.${call.direction}`),
      });
    case 'detour':
    case 'stopAhead':
      return t('voice.distanceTo', {
        place: destinationName(t, call.destination, nameOf),
        distance: spokenDistance(wording, call.distanceM),
      });
    case 'regroup': {
      const where = call.where && spokenPlace(wording, call.where);
      return [t('voice.regroup'), where, call.note].filter(Boolean).join(', ');
    }
    default:
      return t(`voice.plain.${call.kind}`);
  }
}
