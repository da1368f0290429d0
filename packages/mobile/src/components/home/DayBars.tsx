// The week's seven days as bars, for the dark card.

import type { DayTotals } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../basics/AppText';

interface DayBarsProps {
  days: DayTotals[];
  today: DayTotals | undefined;
}

const TALLEST = 38;
const SHORTEST = 6;
const REST_DAY = 3;

export default function DayBars({ days, today }: DayBarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const longestM = Math.max(...days.map(day => day.distanceM));

  return (
    <View style={styles.week}>
      {days.map(day => (
        <View
          key={day.date}
          accessible
          aria-label={t('home.dayDistance', {
            day: format.weekday(day.date, 'UTC'),
            distance: format.wholeDistance(day.distanceM),
          })}
          style={styles.day}
        >
          <View style={styles.column}>
            <View
              style={[
                styles.bar,
                day.distanceM > 0
                  ? {
                      height: Math.max(
                        (TALLEST * day.distanceM) / longestM,
                        SHORTEST
                      ),
                      backgroundColor: colors.onFill,
                    }
                  : { height: REST_DAY, backgroundColor: colors.onFillTrack },
              ]}
            />
          </View>
          <AppText
            variant="tiny"
            color={day === today ? 'onFillAccent' : 'onFillQuiet'}
          >
            {format.weekdayInitial(day.date, 'UTC')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its height while empty, so that Start never moves under a thumb.
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 58,
  },
  day: { alignItems: 'center', gap: 6 },
  column: { height: TALLEST, justifyContent: 'flex-end' },
  bar: { width: 26, borderRadius: 6 },
});
