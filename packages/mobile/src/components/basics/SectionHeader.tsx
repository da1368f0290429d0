// A small capital heading over a group of rows, with room for one control.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, target } from '../../theme/tokens';
import AppText from './AppText';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export default function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="label"
        color="quiet"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.s,
    minHeight: target.thumb - spacing.s,
  },
  title: { flexGrow: 1, flexShrink: 1, textTransform: 'uppercase' },
});
