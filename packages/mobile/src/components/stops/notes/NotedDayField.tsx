// One weekday in a group's note: not known, closed, or open between two times.

import type { NotedDay } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useDevice } from '../../../context/RuntimeContext';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Segmented from '../../controls/Segmented';

export type OpenDay = Exclude<NotedDay, 'closed'>;

interface NotedDayFieldProps {
  /** Monday is 0. */
  index: number;
  value: NotedDay | undefined;
  /** What the day gets when it is switched to open. */
  usual: OpenDay;
  onChange(value: NotedDay | undefined): void;
}

const STATES = ['unknown', 'closed', 'open'] as const;

/** In a week that begins on a Monday, and in which no clocks change. */
function momentOf(index: number, clockTime = '12:00'): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(2024, 0, 1 + index, hours, minutes);
}

function clockTimeOf(moment: Date): string {
  return [moment.getHours(), moment.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export default function NotedDayField({
  index,
  value,
  usual,
  onChange,
}: NotedDayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { dark } = useAppearance();
  const format = useFormat();
  const day = format.weekday(momentOf(index));
  const choices = {
    unknown: undefined,
    closed: 'closed',
    open: usual,
  } as const;
  const state = typeof value === 'object' ? 'open' : (value ?? 'unknown');

  function picker(times: OpenDay, end: keyof OpenDay): ReactElement {
    const moment = momentOf(index, times[end]);
    return (
      <DateTimeInput
        mode="time"
        dark={dark}
        locale={format.locale}
        value={moment}
        valueText={format.time(moment)}
        accessibilityLabel={t(`stops.notes.${end}`, { day })}
        onChange={picked => onChange({ ...times, [end]: clockTimeOf(picked) })}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="strong" aria-label={day} style={styles.day}>
          {format.shortWeekday(momentOf(index))}
        </AppText>
        <View style={styles.states}>
          <Segmented<(typeof STATES)[number]>
            options={STATES.map(each => ({
              value: each,
              label: t(`stops.notes.days.${each}`),
            }))}
            value={state}
            onChange={chosen => chosen !== state && onChange(choices[chosen])}
          />
        </View>
      </View>
      {typeof value === 'object' && (
        <View style={styles.times}>
          {picker(value, 'from')}
          <AppText aria-hidden>–</AppText>
          {picker(value, 'to')}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  day: { minWidth: 44 },
  states: { flex: 1 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
