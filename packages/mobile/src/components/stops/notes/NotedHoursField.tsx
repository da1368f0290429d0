// The week of opening hours in a group's note on a stop.

import {
  WEEKDAYS,
  type NotedDay,
  type NotedHours,
  type Weekday,
} from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import NotedDayField, { type OpenDay } from './NotedDayField';

interface NotedHoursFieldProps {
  value: NotedHours;
  onChange(value: NotedHours): void;
}

const USUAL_DAY: OpenDay = { from: '09:00', to: '16:00' };

export default function NotedHoursField({
  value,
  onChange,
}: NotedHoursFieldProps): ReactElement {
  const { t } = useTranslation();
  // Most days are alike, so each begins as the one that was set last.
  const openDays = Object.values(value).filter(day => day !== 'closed');

  function change(weekday: Weekday, day: NotedDay | undefined): void {
    const { [weekday]: _replaced, ...others } = value;
    onChange(day ? { ...others, [weekday]: day } : others);
  }

  return (
    <View style={styles.week}>
      <View>
        <AppText variant="label" color="quiet">
          {t('stops.page.hours')}
        </AppText>
        <AppText variant="small" color="quiet">
          {t('stops.notes.hoursHint')}
        </AppText>
      </View>
      {WEEKDAYS.map((weekday, index) => (
        <NotedDayField
          key={weekday}
          index={index}
          value={value[weekday]}
          usual={openDays.at(-1) ?? USUAL_DAY}
          onChange={day => change(weekday, day)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { gap: spacing.s } });
