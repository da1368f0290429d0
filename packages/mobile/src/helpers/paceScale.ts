// Pace bands are stored in km/h but set in whole km/h or mph. 24 km/h shows as
// 15 mph, which is 24.14 km/h, so converting back would move a band's edge and
// make touching bands overlap. A notch that a saved edge shows as stands for
// that edge instead.

import type { PaceBand, Units } from '@softpedal/shared';
import { fromKm, toKm } from './units';

export const BAND_EDGES = ['minKmh', 'maxKmh'] as const;
export type BandEdge = (typeof BAND_EDGES)[number];

export interface PaceScale {
  lastNotch: number;
  notchOf(kmh: number): number;
  speedAt(notch: number, edge: BandEdge): number;
  /** The speeds of a new band, just above the fastest of these. */
  nextBand(bands: PaceBand[]): Pick<PaceBand, BandEdge>;
}

const USUAL_TOP_KMH = 50;
const FIRST_BAND_KMH = 18;
const BAND_WIDTH = { km: 4, mi: 2 };

export function paceScale(saved: PaceBand[], units: Units): PaceScale {
  const savedEdges = saved.flatMap(band => [band.minKmh, band.maxKmh]);
  const notchOf = (kmh: number): number => Math.round(fromKm(kmh, units));
  const lastNotch = notchOf(Math.max(USUAL_TOP_KMH, ...savedEdges));

  function speedAt(notch: number, edge: BandEdge): number {
    const alike = savedEdges.filter(kmh => notchOf(kmh) === notch);
    if (alike.length === 0) return toKm(notch, units);
    return edge === 'minKmh' ? Math.max(...alike) : Math.min(...alike);
  }

  return {
    lastNotch,
    notchOf,
    speedAt,
    nextBand(bands) {
      const topKmh = Math.max(
        FIRST_BAND_KMH,
        ...bands.map(band => band.maxKmh)
      );
      const from = Math.min(notchOf(topKmh), lastNotch - 1);
      const to = Math.min(from + BAND_WIDTH[units], lastNotch);
      return { minKmh: speedAt(from, 'minKmh'), maxKmh: speedAt(to, 'maxKmh') };
    },
  };
}
