// A choice between many options, as a row of pills that scrolls sideways.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gutter, spacing } from '../../theme/tokens';
import Chip from './Chip';
import type { ChoiceProps } from './Segmented';

export default function Chips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isDark={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  row: { gap: spacing.s, paddingHorizontal: gutter },
});
