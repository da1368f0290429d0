// A track on the map. No line crosses a pause, and hidden stretches are grey.

import {
  simplifyLine,
  trackLines,
  visibleSamples,
  type Sample,
} from '@softpedal/shared';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/tokens';
import MapCanvas, { type Line, type Pin } from '../map/MapCanvas';

const TOLERANCE_M = 3;

function linesOf(samples: Sample[], color: ColorName, width: number): Line[] {
  return trackLines(samples)
    .filter(line => line.length > 1)
    .map((line, index) => ({
      id: `${color}-${index}`,
      points: simplifyLine(line, TOLERANCE_M),
      color,
      width,
    }));
}

interface TrackMapProps {
  samples: Sample[];
}

export default function TrackMap({ samples }: TrackMapProps): ReactElement {
  const { t } = useTranslation();
  const { camera, lines } = useMemo(() => {
    const visible = visibleSamples(samples, []);
    const whole = visible.length < samples.length ? samples : [];
    return {
      camera: samples.length > 0 ? { fit: samples } : null,
      lines: [...linesOf(whole, 'quiet', 4), ...linesOf(visible, 'accent', 5)],
    };
  }, [samples]);

  const ends = [
    { id: 'startPin', position: samples[0], glyph: Play, fill: 'goodFill' },
    { id: 'endPin', position: samples.at(-1), glyph: Flag, fill: 'inkFill' },
  ] as const;
  const pins = ends.flatMap(({ position, ...pin }): Pin[] =>
    position
      ? [
          {
            ...pin,
            position,
            accessibilityLabel: t(`recording.summary.${pin.id}`),
          },
        ]
      : []
  );

  return <MapCanvas camera={camera} lines={lines} pins={pins} />;
}
