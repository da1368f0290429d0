// Lays a profile out on a canvas, side on or as a ribbon, and gives the few SVG
// paths that draw it.

import type { Offset } from '@softpedal/shared';
import { effortOf, type Effort, type Profile } from './elevation';

export interface Canvas {
  width: number;
  height: number;
}

export interface CanvasPoint {
  x: number;
  y: number;
}

/** One sample on the canvas: it stands on `y` and reaches up to `top`. */
export interface ProfileColumn extends CanvasPoint {
  top: number;
  effort: Effort;
}

export interface Ribbon {
  columns: ProfileColumn[];
  /** The disc that the ribbon stands on. */
  ground: { cx: number; cy: number; rx: number; ry: number };
}

const LOWEST_COLUMN = 4;
const HEADROOM = 6;
/** How much the ground is foreshortened. */
const TILT = 0.42;
const RIBBON_HEIGHT = 44;

export function sideOn(
  { samples }: Profile,
  { width, height }: Canvas
): ProfileColumn[] {
  return samples.map(({ rise, gradient }, index) => ({
    x: (width * index) / (samples.length - 1),
    y: height,
    top: height - LOWEST_COLUMN - rise * (height - LOWEST_COLUMN - HEADROOM),
    effort: effortOf(gradient),
  }));
}

function middleOf(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Seen from the south, then turned anticlockwise by `radians`. */
export function asRibbon(
  { samples }: Profile,
  { width, height }: Canvas,
  radians: number
): Ribbon {
  const middleEastM = middleOf(samples.map(({ eastM }) => eastM));
  const middleNorthM = middleOf(samples.map(({ northM }) => northM));
  const fromMiddle = ({ eastM, northM }: Offset): [number, number] => [
    eastM - middleEastM,
    northM - middleNorthM,
  ];
  const radiusM =
    1.08 * Math.max(1, ...samples.map(each => Math.hypot(...fromMiddle(each))));

  const depth = height - RIBBON_HEIGHT - HEADROOM;
  const rx = Math.min(width / 2 - HEADROOM, depth / 2 / TILT);
  const ry = rx * TILT;
  const ground = { cx: width / 2, cy: height - HEADROOM - ry, rx, ry };
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  const onGround = (eastM: number, northM: number): CanvasPoint => ({
    x: ground.cx + (rx * (eastM * cos - northM * sin)) / radiusM,
    y: ground.cy - (ry * (eastM * sin + northM * cos)) / radiusM,
  });

  const columns = samples.map(sample => {
    const { x, y } = onGround(...fromMiddle(sample));
    const top =
      y - LOWEST_COLUMN - sample.rise * (RIBBON_HEIGHT - LOWEST_COLUMN);
    return { x, y, top, effort: effortOf(sample.gradient) };
  });
  return { columns, ground };
}

const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** The walls between the columns of one effort, and the line along their tops. */
export function wallPaths(
  columns: ProfileColumn[],
  effort: Effort
): { wall: string; crest: string } {
  let wall = '';
  let crest = '';
  columns.forEach((to, index) => {
    const from = columns[index - 1];
    if (!from || to.effort !== effort) return;
    // Walls drawn in opposite directions would cancel where they overlap.
    const [left, right] = from.x < to.x ? [from, to] : [to, from];
    const tops = `M${at(left.x, left.top)}L${at(right.x, right.top)}`;
    crest += tops;
    wall += `${tops}L${at(right.x, right.y)}L${at(left.x, left.y)}Z`;
  });
  return { wall, crest };
}

export function footPath(columns: ProfileColumn[]): string {
  return `M${columns.map(({ x, y }) => at(x, y)).join('L')}`;
}
