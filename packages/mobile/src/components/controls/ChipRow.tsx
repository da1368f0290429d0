// A row of pills that scrolls sideways, from one edge of the screen to the other.

import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gutter, spacing } from '../../theme/tokens';

export default function ChipRow(
  props: Pick<ViewProps, 'role' | 'children'>
): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  row: { gap: spacing.s, paddingHorizontal: gutter },
});
