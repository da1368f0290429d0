// A stop's opening hours for seven days, the day of the visit first.

import { MINUTE_MS, type DayHours } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SectionHeader from '../basics/SectionHeader';

interface WeekHoursProps {
  week: DayHours[];
}

// The hours are already those on the stop's door, so no zone may shift them.
const AS_WRITTEN = 'UTC';

export default function WeekHours({ week }: WeekHoursProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function spansText({ spans }: DayHours): string {
    const texts = spans.map(({ fromMinute, toMinute, isCertain }) => {
      if (toMinute - fromMinute === 24 * 60)
        return t(isCertain ? 'stops.page.allDay' : 'stops.states.unknown');
      return t(isCertain ? 'stops.page.span' : 'stops.page.unsureSpan', {
        from: format.time(fromMinute * MINUTE_MS, AS_WRITTEN),
        to: format.time(toMinute * MINUTE_MS, AS_WRITTEN),
      });
    });
    return texts.join('\n') || t('stops.states.closed');
  }

  return (
    <View>
      <SectionHeader title={t('stops.page.hours')} />
      {week.map((day, index) => {
        const variant = index === 0 ? 'strong' : 'plain';
        return (
          <View key={day.date} accessible style={styles.day}>
            <AppText variant={variant}>
              {format.weekday(day.date, AS_WRITTEN)}
            </AppText>
            <AppText variant={variant} style={styles.spans}>
              {spansText(day)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: spacing.m, paddingVertical: spacing.xs },
  spans: { flex: 1, textAlign: 'right' },
});
