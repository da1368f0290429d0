// What each pace group has of its own: a band, a leader and a number of places.

import type { PaceBand } from '@softpedal/shared';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RideForm } from '../../../helpers/rides/rideForm';
import { usePaceLabel } from '../../../hooks/groups/usePaceLabel';
import Chips from '../../controls/Chips';
import FieldGroup from '../../forms/FieldGroup';
import FormField from '../../forms/FormField';
import LeaderField from './LeaderField';

interface PaceGroupFieldsProps {
  index: number;
  bands: PaceBand[];
  /** A simple ride has its route further up, by the meeting point. */
  route?: ReactNode;
}

/** No band has this name. */
const ANY_PACE = '';

export default function PaceGroupFields({
  index,
  bands,
  route,
}: PaceGroupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const paceLabel = usePaceLabel();
  const { control, getValues } = useFormContext<RideForm>();
  const paceBand = useController({
    control,
    name: `paceGroups.${index}.paceBand`,
  }).field;
  const chosen = bands.find(({ name }) => name === paceBand.value);
  return (
    <>
      {bands.length > 0 && (
        <FieldGroup
          label={t('rides.editor.pace')}
          hint={chosen && paceLabel(chosen)}
        >
          <Chips
            options={[
              ...bands.map(({ name }) => ({ value: name, label: name })),
              { value: ANY_PACE, label: t('rides.editor.anyPace') },
            ]}
            value={paceBand.value ?? ANY_PACE}
            onChange={name => paceBand.onChange(name || null)}
          />
        </FieldGroup>
      )}
      <View>
        {route}
        {!getValues(`paceGroups.${index}.isSaved`) && (
          <LeaderField index={index} />
        )}
      </View>
      <FormField
        control={control}
        name={`paceGroups.${index}.places`}
        label={t('planning.places')}
        placeholder={t('planning.noLimit')}
        inputMode="numeric"
        enterKeyHint="done"
      />
    </>
  );
}
