// Lines of points: their encoding, their length and places along them.

import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import {
  metresBetween,
  offsetBetween,
  pointBetween,
  type LatLng,
} from './distance';

export function encodeLine(points: LatLng[], precision = 5): string {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    precision
  );
}

export function decodeLine(encoded: string, precision = 5): LatLng[] {
  return polyline
    .decode(encoded, precision)
    .map(([lat, lng]) => ({ lat, lng }));
}

/** Without decoding: each number ends in one of these characters. */
export function countPoints(encoded: string): number {
  return encoded.replace(/[^?-^]+/g, '').length / 2;
}

/** For each point, the metres from the start of the line. */
export function distancesAlong(points: LatLng[]): number[] {
  let total = 0;
  return points.map((point, index) => {
    total += metresBetween(points[index - 1] ?? point, point);
    return total;
  });
}

/** The index of the last point at or before `alongM`. */
export function indexAlong(distances: number[], alongM: number): number {
  let low = 0;
  let high = distances.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((distances[middle] ?? Infinity) <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The place `alongM` metres into a line, held to its two ends. */
export function pointAlong(
  points: LatLng[],
  distances: number[],
  alongM: number
): LatLng {
  const index = indexAlong(distances, alongM);
  const from = points[index];
  const to = points[index + 1];
  if (!from) throw new Error('A line needs at least one point.');
  if (!to || alongM <= 0) return from;
  const intoM = alongM - (distances[index] ?? 0);
  return pointBetween(from, to, intoM / metresBetween(from, to));
}

/** On a zigzag, simplifying costs the square of the points and recurses as deep. */
const POINTS_A_PIECE = 1000;

/** Drops the points that change the shape by less than `toleranceM`. */
export function simplifyLine<Point extends LatLng>(
  points: Point[],
  toleranceM: number
): Point[] {
  const origin = points[0];
  if (!origin) return [];
  const flat = points.map(point => {
    const { eastM, northM } = offsetBetween(origin, point);
    return { x: eastM, y: northM, point };
  });
  const kept = new Set<object>();
  for (let start = 0; start < flat.length; start += POINTS_A_PIECE) {
    const piece = flat.slice(start, start + POINTS_A_PIECE + 1);
    for (const entry of simplify(piece, toleranceM, true)) kept.add(entry);
  }
  return flat.filter(entry => kept.has(entry)).map(({ point }) => point);
}
