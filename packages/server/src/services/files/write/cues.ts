// A route's turns, stops and gaps as a bike computer shows them.

import {
  distancesAlong,
  metresBetween,
  turnsOf,
  type LatLng,
  type Manoeuvre,
  type Poi,
  type PoiCategory,
  type Route,
  type Turn,
} from '@softpedal/shared';
import type { Translate } from '../../../i18n';

/** Older units draw the finer kinds of turn wrongly, so we use none of them. */
export type CueIcon =
  'Generic' | 'Left' | 'Right' | 'Straight' | 'Food' | 'Water';

export interface DeviceCue {
  alongM: number;
  icon: CueIcon;
  /** "Left", or a stop's name. */
  label: string;
  /** "Left: Mill Lane". */
  text: string;
}

export type CourseStop = Pick<Poi, 'id' | 'name' | 'category' | 'lat' | 'lng'>;

const TURN_ICONS: Partial<Record<Manoeuvre, CueIcon>> = {
  straight: 'Straight',
  slightLeft: 'Left',
  left: 'Left',
  sharpLeft: 'Left',
  keepLeft: 'Left',
  slightRight: 'Right',
  right: 'Right',
  sharpRight: 'Right',
  keepRight: 'Right',
};

const STOP_ICONS: Partial<Record<PoiCategory, CueIcon>> = {
  cafe: 'Food',
  restaurant: 'Food',
  water: 'Water',
};

function turnCue(t: Translate, turn: Turn): DeviceCue {
  const { manoeuvre, roadName, exit, stop, alongM } = turn;
  const label =
    stop?.name ||
    (exit ? t('course.exit', { exit }) : t(`course.turns.${manoeuvre}`));
  const text =
    roadName && !stop
      ? t('course.onto', { turn: label, road: roadName })
      : label;
  return { alongM, icon: TURN_ICONS[manoeuvre] ?? 'Generic', label, text };
}

function stopCue({ name, category }: CourseStop, alongM: number): DeviceCue {
  return {
    alongM,
    icon: STOP_ICONS[category] ?? 'Generic',
    label: name,
    text: name,
  };
}

function nearestAlongM(points: LatLng[], place: LatLng): number {
  const away = points.map(point => metresBetween(point, place));
  const least = away.reduce((least, awayM) => Math.min(least, awayM));
  return distancesAlong(points)[away.indexOf(least)] ?? 0;
}

/** In riding order. The second of two close turns is a cue of its own. */
export function cuesOf(
  t: Translate,
  { steps, notes }: Route,
  points: LatLng[],
  stops: CourseStop[]
): DeviceCue[] {
  const turns = steps.flatMap(turnsOf);
  const ofSteps = turns.map(turn => {
    const stop = stops.find(({ id }) => id === turn.stop?.poiId);
    return stop ? stopCue(stop, turn.alongM) : turnCue(t, turn);
  });
  // A route that was saved before stops were steps has them only as waypoints.
  const ofWaypoints = stops
    .filter(({ id }) => !turns.some(turn => turn.stop?.poiId === id))
    .map(stop => stopCue(stop, nearestAlongM(points, stop)));
  const ofGaps = notes
    .filter(({ kind }) => kind === 'gap')
    .map(({ alongM }): DeviceCue => {
      const label = t('course.gap');
      return { alongM, icon: 'Generic', label, text: label };
    });
  return [...ofSteps, ...ofWaypoints, ...ofGaps].sort(
    (a, b) => a.alongM - b.alongM
  );
}
