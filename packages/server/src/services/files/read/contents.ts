// What a FIT, TCX or GPX file holds, in one form for all three.

import { LIMITS, type LatLng, type Turn } from '@softpedal/shared';

export interface FilePoint extends LatLng {
  ele?: number;
  /** Epoch milliseconds. Only a recording has times: a course's are made up. */
  t?: number;
  speedKmh?: number;
  powerW?: number;
}

/** Points with no pause or break between them. */
export type Piece = FilePoint[];

export type FileTurn = LatLng & Pick<Turn, 'manoeuvre' | 'roadName'>;

/** One track, route, course or activity. */
export interface FileLine {
  name?: string;
  pieces: Piece[];
  turns: FileTurn[];
  /** A GPX route may list only the places to plan through. */
  isGpxRoute?: boolean;
  /** Of a GPX route: it also gives the roads between those places. */
  hasShape?: boolean;
}

export interface FileContents {
  name?: string;
  lines: FileLine[];
}

/** Devices write all sorts for a reading that they do not have. */
function within(
  min: number,
  max: number
): (value?: number) => number | undefined {
  return value =>
    typeof value === 'number' && value >= min && value <= max
      ? value
      : undefined;
}

export const toHeight = within(-500, 9000);
export const toPowerW = within(0, 3000);
export const toSpeedKmh = within(0, 1000);

/** A name whose letters could not be decoded counts as none. */
export function toName(text = ''): string | undefined {
  const name = text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, LIMITS.nameCharacters)
    .replace(/\p{Surrogate}/gu, '');
  return name && !name.includes('\uFFFD') ? name : undefined;
}
