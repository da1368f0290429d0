// The colour of each kind of road, and its share of a route in words.

import type { RoadKind } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { ColorName } from '../../theme/tokens';

export const ROAD_COLORS: Record<RoadKind, ColorName> = {
  lane: 'accent',
  cycleway: 'good',
  mainRoad: 'warning',
  rough: 'text',
};

/** "2% main roads". A little is never rounded down to none. */
export function roadShareText(
  t: TFunction,
  kind: RoadKind,
  share: number
): string {
  const percent = Math.round(share * 100);
  return t(`routes.roadShares.${kind}`, {
    percent: percent === 0 && share > 0 ? '<1' : percent,
  });
}
