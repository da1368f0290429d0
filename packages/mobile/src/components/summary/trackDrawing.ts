// A track as lines and pins for a map.

import { simplifyLine, trackLines, type Sample } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import type { Line, Pin } from '../map/MapCanvas';

const TOLERANCE_M = 3;
const WIDTHS = { accent: 5, quiet: 4 };

/** No line crosses a pause. */
export function outlinesOf(samples: Sample[]): Sample[][] {
  return trackLines(samples).map(line => simplifyLine(line, TOLERANCE_M));
}

export function asLines(
  outlines: Sample[][],
  color: keyof typeof WIDTHS
): Line[] {
  return outlines
    .filter(points => points.length > 1)
    .map((points, index) => ({
      id: `${color}-${index}`,
      points,
      color,
      width: WIDTHS[color],
    }));
}

export function endPins(t: TFunction, first?: Sample, last?: Sample): Pin[] {
  if (!first || !last) return [];
  const ends = [
    { id: 'startPin', position: first, glyph: Play, fill: 'goodFill' },
    { id: 'endPin', position: last, glyph: Flag, fill: 'inkFill' },
  ] as const;
  return ends.map(pin => ({
    ...pin,
    accessibilityLabel: t(`recording.summary.${pin.id}`),
  }));
}
