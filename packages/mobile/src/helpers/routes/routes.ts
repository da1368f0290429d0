// What a route's record says, for a list or a map.

import type { RouteFigures, RouteNote } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import type { Format } from '../format';

/** "25.1 km · 276 m climb · 1 h 43" */
export function figuresText(
  t: TFunction,
  format: Format,
  { distanceM, gainM, estSeconds }: RouteFigures
): string {
  return t('routes.figures', {
    distance: format.distance(distanceM),
    climb: format.height(gainM),
    time: format.duration(estSeconds),
  });
}

/** Whether a place on the route lies within a gap, a ferry or the like. */
export function isWithinNote(
  notes: RouteNote[],
  kind: RouteNote['kind'],
  atM: number
): boolean {
  return notes.some(
    note =>
      note.kind === kind &&
      atM > note.alongM &&
      atM < note.alongM + note.distanceM
  );
}
