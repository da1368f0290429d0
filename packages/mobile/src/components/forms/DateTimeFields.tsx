// A day from today on and a time, through the phone's own pickers.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/RuntimeContext';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

interface DateTimeFieldsProps {
  /** An ISO date. The pickers work in the phone's time zone. */
  value: string;
  onChange(value: string): void;
}

export default function DateTimeFields({
  value,
  onChange,
}: DateTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DateTimeInput } = useDevice();
  const { dark } = useAppearance();
  const format = useFormat();
  const firstDay = new Date(Math.min(clock.now(), Date.parse(value)));
  firstDay.setHours(0, 0, 0, 0);
  const picker = {
    dark,
    value: new Date(value),
    locale: format.locale,
    onChange: (next: Date) => onChange(next.toISOString()),
  };

  return (
    <View style={styles.pickers}>
      <DateTimeInput
        {...picker}
        mode="date"
        minimum={firstDay}
        valueText={format.day(value)}
        accessibilityLabel={t('rides.editor.date')}
      />
      <DateTimeInput
        {...picker}
        mode="time"
        valueText={format.time(value)}
        accessibilityLabel={t('rides.editor.time')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
