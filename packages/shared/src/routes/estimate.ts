// How long a ride takes.

const DEFAULT_KMH = 20;
const SECONDS_PER_METRE_CLIMBED = 6;
/** What each planned stop is taken to last. */
export const STOP_SECONDS = 30 * 60;

export interface SpeedRange {
  minKmh: number;
  maxKmh: number;
}

export function averageKmh(band?: SpeedRange | null): number {
  return band ? (band.minKmh + band.maxKmh) / 2 : DEFAULT_KMH;
}

export function estimateSeconds(
  { distanceM, gainM }: { distanceM: number; gainM: number | null },
  speedKmh = DEFAULT_KMH
): number {
  const flatSeconds = (distanceM / 1000 / speedKmh) * 3600;
  return Math.round(flatSeconds + (gainM ?? 0) * SECONDS_PER_METRE_CLIMBED);
}
