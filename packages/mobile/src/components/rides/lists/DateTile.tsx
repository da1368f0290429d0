// A ride's day as a leaf of a calendar.

import type { RideSummary } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useFormat } from '../../../hooks/useFormat';
import { fonts, radius } from '../../../theme/tokens';
import AppText from '../../basics/AppText';

interface DateTileProps {
  ride: RideSummary;
  fill?: 'tile' | 'ground';
}

const SIZE = 52;

export default function DateTile({
  ride: { startsAt, timeZone },
  fill = 'tile',
}: DateTileProps): ReactElement {
  const { colors } = useAppearance();
  const format = useFormat();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <AppText
        variant="tiny"
        color="danger"
        allowFontScaling={false}
        style={styles.weekday}
      >
        {format.shortWeekday(startsAt, timeZone)}
      </AppText>
      <AppText variant="heading" allowFontScaling={false}>
        {format.dayOfMonth(startsAt, timeZone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.m,
  },
  weekday: { fontFamily: fonts.bold, textTransform: 'uppercase' },
});
