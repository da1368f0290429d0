// My speed, distance and moving time, large enough to read on the bars.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useIsShort } from '../../../hooks/dashboard/useIsShort';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectReadings } from '../../../store/readings';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';

/** Tiles are equal until a figure, such as "1:17:05", needs more room. */
const USUAL_CHARACTERS = 5;

export default function OwnFigures(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const isShort = useIsShort();
  const { speedKmh, totals } = useAppSelector(selectReadings);
  const time = format.stopwatch(totals.movingSeconds);

  const figures = [
    {
      value: format.speedFigure(speedKmh),
      caption: format.speedUnit,
      spoken: t('dashboard.figures.speed', { speed: format.speed(speedKmh) }),
    },
    {
      value: format.distanceFigure(totals.distanceM),
      caption: format.distanceUnit,
      spoken: t('dashboard.figures.distance', {
        distance: format.distance(totals.distanceM),
      }),
    },
    {
      value: time,
      caption: t('dashboard.figures.moving'),
      spoken: t('dashboard.figures.movingTime', { time }),
    },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ value, caption, spoken }) => (
        <View
          key={caption}
          accessible
          aria-label={spoken}
          style={[
            styles.tile,
            {
              flex: Math.max(value.length, USUAL_CHARACTERS),
              backgroundColor: colors.tile,
            },
          ]}
        >
          <AppText
            variant={isShort ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText variant="tiny" color="quiet" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.s,
    borderRadius: radius.m,
  },
  value: { fontVariant: ['tabular-nums'] },
});
