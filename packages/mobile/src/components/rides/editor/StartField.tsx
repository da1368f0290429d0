// A ride's date and time, through the phone's own pickers.

import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RideForm } from '../../../helpers/rides/rideForm';
import { useFormat } from '../../../hooks/useFormat';
import DateTimeFields from '../../forms/DateTimeFields';
import FieldGroup from '../../forms/FieldGroup';

interface StartFieldProps {
  /** A saved ride's. The pickers always work in the phone's. */
  timeZone: string | undefined;
}

export default function StartField({
  timeZone,
}: StartFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<RideForm>();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const { value, onChange } = field;
  const time = format.time(value, timeZone);

  return (
    <FieldGroup
      label={t('rides.editor.start')}
      hint={
        time !== format.time(value) && t('rides.editor.timeThere', { time })
      }
      error={fieldState.invalid && t('rides.editor.startPassed')}
    >
      <DateTimeFields value={value} onChange={onChange} />
    </FieldGroup>
  );
}
