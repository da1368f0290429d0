// From a clean recording to the part that counts: trimmed, and without the
// stretches on which the rider was carried.

import { SECOND_MS } from '../common/time';
import { metresBetween } from '../geometry/distance';
import { distancesAlong, indexAlong } from '../geometry/lines';
import {
  setDown,
  watchCarried,
  type CarriedWatch,
  type Journey,
} from './carried';
import type {
  CarriedStretch,
  EditedTrack,
  Sample,
  TrackEdits,
} from './contracts';
import { RIDDEN_OFF_M } from './fixCluster';
import { kmhBetween } from './fixes';
import { asSeparateSegments } from './samples';

const PARKED_AFTER_MS = 20 * SECOND_MS;
const TOWN_DRIVING_KMH = 35;

/** Finish is often pressed in the car, with no stop of a minute before it. */
function endsInVehicle({ journeys, arrival, last }: CarriedWatch): boolean {
  const lastFast = journeys.at(-1)?.to ?? last;
  return (
    last.t - arrival.t >= PARKED_AFTER_MS ||
    lastFast === last ||
    kmhBetween(lastFast, last) > TOWN_DRIVING_KMH
  );
}

function findJourneys(clean: Sample[]): Journey<Sample>[] {
  const watch = clean.reduce<CarriedWatch | null>(watchCarried, null);
  const last = clean.at(-1);
  if (!watch || !last) return [];
  return (endsInVehicle(watch) ? setDown({ ...watch, last }) : watch).journeys;
}

/** The whole recording is judged, so a trim into a drive counts none of it. */
export function applyEdits(clean: Sample[], edits: TrackEdits): EditedTrack {
  const samples = clean.filter(
    ({ t }) => t >= (edits.fromT ?? t) && t <= (edits.toT ?? t)
  );
  const times = samples.map(({ t }) => t);
  const carried = findJourneys(clean).flatMap(
    ({ kind, from, to }): CarriedStretch[] => {
      const part = samples.slice(
        indexAlong(times, from.t),
        indexAlong(times, to.t) + 1
      );
      const [first, last] = [part[0], part.at(-1)];
      if (!first || !last || first === last) return [];
      const distanceM = Math.round(distancesAlong(part).at(-1) ?? 0);
      return [{ kind, fromT: first.t, toT: last.t, distanceM }];
    }
  );
  return { ...edits, samples, carried };
}

/** Standing about before or after a drive would only show where the rider lives. */
function goesSomewhere(piece: Sample[]): boolean {
  return piece.some(
    sample => metresBetween(piece[0] ?? sample, sample) > RIDDEN_OFF_M
  );
}

/** Nothing is counted or drawn across a stretch that is left out. */
export function riddenSamples({
  samples,
  carried,
  countsCarried,
}: EditedTrack): Sample[] {
  if (countsCarried || carried.length === 0) return samples;
  const times = samples.map(({ t }) => t);
  const pieces = [-Infinity, ...carried.map(({ toT }) => toT)].map(
    (fromT, index) =>
      samples.slice(
        indexAlong(times, fromT),
        indexAlong(times, carried[index]?.fromT ?? Infinity) + 1
      )
  );
  return asSeparateSegments(pieces.filter(goesSomewhere));
}
