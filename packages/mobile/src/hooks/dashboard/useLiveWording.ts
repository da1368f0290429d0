// The dashboard's words for the group and the way, in the rider's language and units.

import {
  summarizeStrip,
  type GroupStrip,
  type RiderCard,
  type RollCall,
} from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../helpers/facts';
import { useFormat } from '../useFormat';

const AT_TURN_M = 15;

interface LiveWording {
  /** "9 together · 2 at 1 min · 1 may need help" */
  strip(strip: GroupStrip): string;
  /** "450 m behind" */
  whereabouts(card: RiderCard): string | null;
  pointName(point: RollCall['point']): string;
  /** "10 of 12 here, last due in 4 min" */
  rollCall(call: RollCall): string;
  /** "4 min", and never "0 min" for someone who is not there yet. */
  wait(seconds: number): string;
  /** "250 m", and then "Now". */
  toTurn(metres: number): string;
}

export function useLiveWording(): LiveWording {
  const { t } = useTranslation();
  const format = useFormat();

  function gap(exactSeconds: number): string {
    const seconds = Math.ceil(exactSeconds / 10) * 10;
    return seconds < 60
      ? t('dashboard.strip.seconds', { seconds })
      : format.duration(exactSeconds);
  }

  const wait = (seconds: number): string =>
    format.duration(Math.max(seconds, 60));

  function rollCall(call: RollCall): string {
    const figures = { here: call.here.length, total: call.total };
    return joinFacts([
      call.lastDueSeconds === null
        ? t('dashboard.regroup.count', figures)
        : t('dashboard.regroup.countWithDue', {
            ...figures,
            time: wait(call.lastDueSeconds),
          }),
      call.passed.length > 0 &&
        t('dashboard.regroup.passed', { count: call.passed.length }),
      // Otherwise "last due" would promise that everyone is coming.
      call.unknown.length > 0 &&
        t('dashboard.regroup.unknown', { count: call.unknown.length }),
    ]);
  }

  return {
    wait,
    rollCall,
    toTurn: metres =>
      metres < AT_TURN_M ? t('dashboard.turns.now') : format.distance(metres),
    strip: strip =>
      joinFacts(
        summarizeStrip(strip).map(({ kind, count, gapSeconds }) =>
          t(`dashboard.strip.${kind}`, { count, time: gap(gapSeconds) })
            // A count stays on the line of its words.
            .replace(' ', '\u00a0')
        )
      ),
    whereabouts: ({ side, distanceM }) =>
      side &&
      t(`dashboard.whereabouts.${side}`, {
        distance: format.distance(distanceM),
      }),
    pointName: ({ note }) =>
      note
        ? t('dashboard.regroup.pointWithNote', { note })
        : t('dashboard.regroup.point'),
  };
}
