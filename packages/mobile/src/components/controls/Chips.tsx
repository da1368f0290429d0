// A choice between many options, as a row of pills that scrolls sideways.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useAppearance } from '../../context/AppearanceContext';
import { gutter, radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import type { ChoiceProps } from './Segmented';
import Touchable from './Touchable';

export default function Chips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppearance();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: isChosen ? colors.text : colors.tile },
              ]}
            >
              <AppText
                variant="label"
                color={isChosen ? 'ground' : 'text'}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  row: { gap: spacing.s, paddingHorizontal: gutter },
  target: {
    justifyContent: 'center',
    minHeight: target.thumb,
    minWidth: target.thumb,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
    borderRadius: radius.round,
  },
});
