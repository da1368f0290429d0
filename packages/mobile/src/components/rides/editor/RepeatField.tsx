// Whether a ride comes round again.

import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RideForm } from '../../../helpers/rides/rideForm';
import { REPEATS, type Repeat } from '../../../helpers/rides/rides';
import Segmented from '../../controls/Segmented';
import FieldGroup from '../../forms/FieldGroup';

interface RepeatFieldProps {
  /** A series can be ended, but its rhythm cannot change. */
  saved: Repeat;
}

export default function RepeatField({ saved }: RepeatFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<RideForm>();
  const { field } = useController({ control, name: 'repeat' });
  const isSeries = saved !== 'never';
  const choices: readonly Repeat[] = isSeries ? ['never', saved] : REPEATS;
  return (
    <FieldGroup
      label={t('planning.repeat.title')}
      hint={
        field.value === 'never'
          ? isSeries && t('planning.repeat.ends')
          : t('planning.repeat.hint')
      }
    >
      <Segmented
        options={choices.map(value => ({
          value,
          label: t(`planning.repeat.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}
