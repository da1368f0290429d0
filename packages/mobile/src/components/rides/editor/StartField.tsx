// A ride's date and time, through the phone's own pickers.

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { useAppearance } from '../../../context/AppearanceContext';
import type { RideForm } from '../../../helpers/rideForm';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import FieldGroup from './FieldGroup';

interface StartFieldProps {
  control: Control<RideForm>;
  /** A saved ride's. The pickers always work in the phone's. */
  timeZone: string | undefined;
}

export default function StartField({
  control,
  timeZone,
}: StartFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DateTimeInput } = useDevice();
  const { dark } = useAppearance();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const value = new Date(field.value);
  const firstDay = new Date(Math.min(clock.now(), value.getTime()));
  firstDay.setHours(0, 0, 0, 0);
  const time = format.time(value, timeZone);
  const picker = {
    value,
    dark,
    locale: format.locale,
    onChange: (next: Date) => field.onChange(next.toISOString()),
  };

  return (
    <FieldGroup
      label={t('rides.editor.start')}
      hint={
        time !== format.time(value) && t('rides.editor.timeThere', { time })
      }
      error={fieldState.invalid && t('rides.editor.startPassed')}
    >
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
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
