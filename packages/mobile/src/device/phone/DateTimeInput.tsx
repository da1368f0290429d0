// The system's date and time pickers: inline on iOS, a dialog on Android.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { radius, spacing, target, themes, typeScale } from '../../theme/tokens';
import type { DateTimeInputProps } from '../system';
import { isAndroid } from './platform';

export default function DateTimeInput({
  mode,
  value,
  valueText,
  minimum,
  locale,
  dark,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps): ReactElement {
  const scheme = dark ? 'dark' : 'light';
  const { colors } = themes[scheme];
  const picker = {
    mode,
    value,
    minimumDate: minimum,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };

  if (!isAndroid()) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={locale}
        themeVariant={scheme}
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      android_ripple={{ color: colors.handle }}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() })
      }
      style={[styles.field, { backgroundColor: colors.tile }]}
    >
      <Text style={[typeScale.strong, { color: colors.text }]}>
        {valueText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: target.thumb,
    paddingHorizontal: spacing.m,
    borderRadius: radius.m,
    overflow: 'hidden',
  },
});
