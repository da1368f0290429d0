// The cafés that a loop may stop at, and which of them riders would rather have.

import type { LatLng, Opening, Poi } from '@softpedal/shared';
import { sql } from 'kysely';
import type { TaskContext } from '../../context';
import { liesAround } from '../places/spatial';
import { arrivalAfter } from '../stops/outing';
import { mayBeOpenForBreak } from '../stops/recommend';
import { selectStops, toPoi, type StopRow } from '../stops/stops';
import type { Tally, Wish } from './wish';

/** Shares of the way, between which the stop comes. */
const HALFWAY = { from: 0.4, to: 0.7 };
/** Before there is a loop, a café's hours are tried at these shares of the way. */
const LIKELY_SHARES = [0.45, 0.65];

type Ridden = Pick<Tally, 'distanceM' | 'gainM'>;

/** What a café takes off its loop's score. Each 0.1 outweighs 5% of main road. */
export function appealOf(
  { name, savedCount, notes }: StopRow,
  state: Opening['state']
): number {
  return (
    (state === 'open' ? 0.2 : 0) +
    (notes.length > 0 ? 0.3 : 0) +
    (savedCount ? 0.1 : 0) +
    (name ? 0.1 : 0)
  );
}

/** The café as the riders will find it, or null if it will not do. */
export function stopAt(
  cafe: StopRow,
  ridden: Ridden,
  loopM: number,
  { outing }: Wish
): Poi | null {
  const share = ridden.distanceM / loopM;
  if (share < HALFWAY.from || share > HALFWAY.to) return null;
  const stop = toPoi(cafe, arrivalAfter(outing, ridden));
  return stop.suitsGroup && mayBeOpenForBreak(stop.opening) ? stop : null;
}

export function mayBeOpen(cafe: StopRow, wish: Wish): boolean {
  return LIKELY_SHARES.some(share => {
    const ridden = { distanceM: share * wish.distanceM, gainM: 0 };
    return stopAt(cafe, ridden, wish.distanceM, wish) !== null;
  });
}

/** The most promising first. Reading hours is slow, so any hours count as open. */
export async function cafesAround(
  { db }: TaskContext,
  centre: LatLng,
  reachM: number,
  { userId, seed }: Wish
): Promise<StopRow[]> {
  const cafes = await selectStops(db, userId)
    .where('category', '=', 'cafe')
    .where('onMap', '=', true)
    .where(liesAround(centre, reachM))
    .orderBy(sql`md5(source_id || ${seed})`)
    .execute();
  const promiseOf = (cafe: StopRow): number =>
    appealOf(cafe, cafe.hours ? 'open' : 'unknown');
  return cafes.sort((a, b) => promiseOf(b) - promiseOf(a));
}
