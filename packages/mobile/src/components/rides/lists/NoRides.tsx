// What an empty list of rides says, with a way to plan one.

import { useNavigation } from '@react-navigation/native';
import { NEARBY_RIDES_M } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import EmptyState from '../../states/EmptyState';

export const RIDE_TABS = ['mine', 'invited', 'nearby'] as const;
export type RideTab = (typeof RIDE_TABS)[number];

interface NoRidesProps {
  tab: RideTab;
}

export default function NoRides({ tab }: NoRidesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useFormat().wholeDistance(NEARBY_RIDES_M);
  return (
    <EmptyState
      glyph={Bike}
      title={t('rides.empty.title')}
      message={t(`rides.empty.${tab}`, { distance })}
      action={{
        label: t('rides.create'),
        onPress: () => navigation.navigate('RideEditor', {}),
      }}
    />
  );
}
