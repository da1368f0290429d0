// Who is to lead a new ride or pace group.

import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RideForm } from '../../../helpers/rides/rideForm';
import Avatar from '../../basics/Avatar';
import IconDisc from '../../basics/IconDisc';
import Row from '../../lists/Row';
import LeaderPickerSheet from '../attendees/LeaderPickerSheet';

interface LeaderFieldProps {
  /** Of its pace group. */
  index: number;
}

export default function LeaderField({ index }: LeaderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<RideForm>();
  const { value: leader, onChange } = useController({
    control,
    name: `paceGroups.${index}.leader`,
  }).field;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        chevron
        leading={leader ? <Avatar {...leader} /> : <IconDisc glyph={Star} />}
        title={leader?.displayName ?? t('attendance.nameLeader')}
        detail={t(leader ? 'dashboard.roles.leader' : 'planning.leader.nobody')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LeaderPickerSheet
          excludedIds={getValues('paceGroups').flatMap(
            group => group.leader?.id ?? []
          )}
          onPick={onChange}
          onPickNobody={() => onChange(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
