// Turns a ride's page to another pace group of its event.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paceGroupName } from '../../../helpers/rides/paceGroups';
import type { ScreenProps } from '../../../navigation/types';
import Chips from '../../controls/Chips';
import Segmented from '../../controls/Segmented';

interface PaceGroupSwitchProps {
  ride: Ride;
}

const MOST_SIDE_BY_SIDE = 3;

export default function PaceGroupSwitch({
  ride: { id, paceGroups },
}: PaceGroupSwitchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Ride'>['navigation']>();
  const Choice = paceGroups.length > MOST_SIDE_BY_SIDE ? Chips : Segmented;
  return (
    <Choice
      options={paceGroups.map(group => ({
        value: group.id,
        label: paceGroupName(t, group, paceGroups),
      }))}
      value={id}
      onChange={rideId => navigation.setParams({ rideId })}
    />
  );
}
