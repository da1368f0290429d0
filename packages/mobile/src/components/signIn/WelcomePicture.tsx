// The first screen's picture: a bunch of riders, and a café over the hill. It
// takes the room that is left, and gives way to a small screen or the keyboard.

import Bike from 'lucide-react-native/icons/bike';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { gutter } from '../../theme/tokens';
import PinDisc from '../map/PinDisc';

const LEAST_HEIGHT = 110;
const DISC_SIZE = 38;
const ROAD_STEPS = 60;

/** `across` runs from 0 at the left edge to 1 at the right. */
const DISCS = [
  { across: 0.13, glyph: Bike, fill: 'accentFill' },
  { across: 0.225, glyph: Bike, fill: 'accentFill' },
  { across: 0.32, glyph: Bike, fill: 'accentFill' },
  { across: 0.85, glyph: Coffee, fill: 'coffeeFill' },
] as const;

interface Size {
  width: number;
  height: number;
}

/** One smooth hill, with its top a little right of the middle. */
function roadAt(across: number, { width, height }: Size): [number, number] {
  const rise = Math.exp(-(((across - 0.58) / 0.3) ** 2));
  return [across * width, (0.72 - 0.52 * rise) * height];
}

function Hill(size: Size): ReactElement {
  const { colors } = useAppearance();
  const road = Array.from({ length: ROAD_STEPS + 1 }, (_, step) =>
    roadAt(step / ROAD_STEPS, size).join(' ')
  ).join('L');
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id="hillside" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={colors.accentTint} />
            <Stop offset="1" stopColor={colors.ground} />
          </LinearGradient>
        </Defs>
        <Path d={`M${road}V${size.height}H0Z`} fill="url(#hillside)" />
        <Path
          d={`M${road}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
        />
      </Svg>
      {DISCS.map(({ across, ...look }) => {
        const [left, top] = roadAt(across, size);
        return (
          <View key={across} style={[styles.disc, { left, top }]}>
            <PinDisc {...look} size={DISC_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

export default function WelcomePicture(): ReactElement {
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.room}
    >
      {height >= LEAST_HEIGHT && <Hill width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, marginHorizontal: -gutter },
  disc: { position: 'absolute', margin: -DISC_SIZE / 2 },
});
