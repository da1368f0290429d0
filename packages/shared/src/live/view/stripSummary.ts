// The parts of the strip's sentence. A scattered field still fits on two lines.

import type { GroupStrip, StripBunch } from './strip';

const MAX_NAMED_EACH_SIDE = 2;
const COUNTED_KINDS = [
  'stopped',
  'waiting',
  'offRoute',
  'late',
  'goingHome',
  'noGps',
  'signalLost',
  'help',
  'sos',
] as const;

export interface StripPart {
  kind:
    | 'together'
    | 'ahead'
    | 'behind'
    | 'scatteredAhead'
    | 'scatteredBehind'
    | (typeof COUNTED_KINDS)[number];
  count: number;
  /** From the main bunch to the furthest of them. */
  gapSeconds: number;
}

function partOf(kind: StripPart['kind'], bunches: StripBunch[]): StripPart {
  return {
    kind,
    count: bunches.reduce((sum, { userIds }) => sum + userIds.length, 0),
    gapSeconds: Math.max(0, ...bunches.map(one => Math.abs(one.gapSeconds))),
  };
}

function sideParts(
  side: 'ahead' | 'behind',
  bunches: StripBunch[]
): StripPart[] {
  if (bunches.length <= MAX_NAMED_EACH_SIDE)
    return bunches.map(bunch => partOf(side, [bunch]));
  const kind = side === 'ahead' ? 'scatteredAhead' : 'scatteredBehind';
  return [partOf(kind, bunches)];
}

export function summarizeStrip({ bunches, offScale }: GroupStrip): StripPart[] {
  const ofKind = (wanted: StripBunch['kind']): StripBunch[] =>
    bunches.filter(({ kind }) => kind === wanted);
  const main = ofKind('riders').filter(({ isMain }) => isMain);
  const ahead = ofKind('riders').filter(({ gapM }) => gapM > 0);
  const behind = ofKind('riders').filter(({ gapM }) => gapM < 0);
  const counted = COUNTED_KINDS.map(kind => {
    const part = partOf(kind, ofKind(kind));
    const undrawn = offScale.filter(other => other === kind);
    return { ...part, count: part.count + undrawn.length };
  });
  return [
    partOf('together', main),
    ...sideParts('ahead', ahead),
    ...sideParts('behind', behind),
    ...counted,
  ].filter(({ count }) => count > 0);
}
