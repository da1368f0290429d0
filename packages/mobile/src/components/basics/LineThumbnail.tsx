// The shape of a route or track, drawn small on a grey tile.

import { decodeLine, offsetBetween } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { radius } from '../../theme/tokens';

interface LineThumbnailProps {
  /** An encoded line, or several with gaps between them. */
  lines: string | string[];
  size?: number;
}

function fitPath(encoded: string[], size: number): string {
  const lines = encoded
    .map(line => decodeLine(line))
    .filter(line => line.length > 0);
  const origin = lines[0]?.[0];
  if (!origin) return '';
  const flat = lines.map(line =>
    line.map(point => offsetBetween(origin, point))
  );
  const easts = flat.flat().map(({ eastM }) => eastM);
  const norths = flat.flat().map(({ northM }) => northM);
  const [west, east] = [Math.min(...easts), Math.max(...easts)];
  const [south, north] = [Math.min(...norths), Math.max(...norths)];
  const scale = (size * 0.72) / Math.max(east - west, north - south, 1);
  const x = (eastM: number): number =>
    size / 2 + (eastM - (west + east) / 2) * scale;
  const y = (northM: number): number =>
    size / 2 - (northM - (south + north) / 2) * scale;
  return flat
    .map(
      line =>
        `M${line.map(({ eastM, northM }) => `${x(eastM).toFixed(1)} ${y(northM).toFixed(1)}`).join('L')}`
    )
    .join('');
}

export default function LineThumbnail({
  lines,
  size = 52,
}: LineThumbnailProps): ReactElement {
  const { colors } = useAppearance();
  const path = useMemo(() => fitPath([lines].flat(), size), [lines, size]);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.tile }]}>
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.m } });
