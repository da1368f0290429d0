// A slider under its label and its value in words.

import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { target } from '../../theme/tokens';
import AppText from '../basics/AppText';

interface SliderFieldProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export default function SliderField({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderFieldProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label" color="quiet">
          {label}
        </AppText>
        <AppText variant="strong">{valueText}</AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.handle}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { height: target.thumb },
});
