// Who sees a ride, which group it belongs to, and at which of its paces.

import { RIDE_VISIBILITIES, type RideVisibility } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GroupChoice, RideForm } from '../../../helpers/rideForm';
import { usePaceLabel } from '../../../hooks/rides/usePaceLabel';
import Chips from '../../controls/Chips';
import Segmented from '../../controls/Segmented';
import FieldGroup from './FieldGroup';

interface AudienceFieldsProps {
  control: Control<RideForm>;
  groups: GroupChoice[];
}

/** No group has this id, and no band this name. */
const NONE = '';

export default function AudienceFields({
  control,
  groups,
}: AudienceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const paceLabel = usePaceLabel();
  const visibility = useController({ control, name: 'visibility' }).field;
  const paceBand = useController({ control, name: 'paceBand' }).field;
  const { field: groupId, fieldState } = useController({
    control,
    name: 'groupId',
  });
  const bands = groups.find(({ id }) => id === groupId.value)?.paceBands ?? [];
  const needsGroup = visibility.value === 'group';

  function chooseGroup(id: string): void {
    if (id !== groupId.value) paceBand.onChange(null);
    groupId.onChange(id || null);
  }

  function chooseVisibility(next: RideVisibility): void {
    visibility.onChange(next);
    if (next === 'group' && !groupId.value && groups[0])
      chooseGroup(groups[0].id);
  }

  return (
    <>
      <FieldGroup
        label={t('rides.editor.visibility')}
        hint={t(`rides.visibilities.${visibility.value}.hint`)}
        error={needsGroup && groups.length === 0 && t('rides.editor.noGroups')}
      >
        <Segmented
          options={RIDE_VISIBILITIES.map(value => ({
            value,
            label: t(`rides.visibilities.${value}.label`),
          }))}
          value={visibility.value}
          onChange={chooseVisibility}
        />
      </FieldGroup>
      {groups.length > 0 && (
        <FieldGroup
          label={t('rides.editor.group')}
          error={
            needsGroup && fieldState.invalid && t('rides.editor.chooseGroup')
          }
        >
          <Chips
            options={[
              ...(needsGroup
                ? []
                : [{ value: NONE, label: t('rides.editor.noGroup') }]),
              ...groups.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={groupId.value ?? NONE}
            onChange={chooseGroup}
          />
        </FieldGroup>
      )}
      {bands.length > 0 && (
        <FieldGroup label={t('rides.editor.pace')}>
          <Chips
            options={[
              { value: NONE, label: t('rides.editor.anyPace') },
              ...bands.map(band => ({
                value: band.name,
                label: paceLabel(band),
              })),
            ]}
            value={paceBand.value ?? NONE}
            onChange={name => paceBand.onChange(name || null)}
          />
        </FieldGroup>
      )}
    </>
  );
}
