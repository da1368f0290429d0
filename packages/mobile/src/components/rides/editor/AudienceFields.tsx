// Who sees a ride, and which group it belongs to.

import { RIDE_VISIBILITIES, type RideVisibility } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GroupChoice, RideForm } from '../../../helpers/rides/rideForm';
import Chips from '../../controls/Chips';
import Segmented from '../../controls/Segmented';
import FieldGroup from '../../forms/FieldGroup';

interface AudienceFieldsProps {
  groups: GroupChoice[];
  /** False while my groups have not loaded. */
  areGroupsKnown: boolean;
}

/** No group has this id. */
const NONE = '';

export default function AudienceFields({
  groups,
  areGroupsKnown,
}: AudienceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<RideForm>();
  const visibility = useController({ control, name: 'visibility' }).field;
  const { field: groupId, fieldState } = useController({
    control,
    name: 'groupId',
  });
  const needsGroup = visibility.value === 'group';

  function chooseGroup(id: string): void {
    if (id === (groupId.value ?? NONE)) return;
    // The bands belong to the group.
    for (const index of getValues('paceGroups').keys())
      setValue(`paceGroups.${index}.paceBand`, null, { shouldDirty: true });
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
        error={
          needsGroup &&
          areGroupsKnown &&
          groups.length === 0 &&
          t('rides.editor.noGroups')
        }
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
    </>
  );
}
