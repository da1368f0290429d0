// A choice between a few options, side by side.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radius, raisedShadow, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Touchable from './Touchable';

export interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

const RIM = 3;

export default function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppearance();
  const isNarrow = useIsNarrow();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.tile }]}
    >
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            hitSlop={{ top: RIM, bottom: RIM }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isNarrow ? styles.fitted : styles.even,
              isChosen && [raisedShadow, { backgroundColor: colors.raised }],
            ]}
          >
            <AppText
              variant={isChosen ? 'label' : 'small'}
              centered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: RIM,
    borderRadius: radius.m,
  },
  even: { flex: 1 },
  // As wide as its words need, so that none is broken in two.
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: {
    justifyContent: 'center',
    minHeight: target.thumb - 2 * RIM,
    minWidth: target.thumb,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.m - RIM,
  },
  label: { fontSize: 14 },
});
