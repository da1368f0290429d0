// A banner for each ride on which other riders have sent an SOS. It opens the
// live map.

import { useNavigation } from '@react-navigation/native';
import type { SosAlert } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { sosOpened } from '../../store/safety/sosAlerts';
import SosBanner from './SosBanner';

interface OthersSosProps {
  alerts: SosAlert[];
}

export default function OthersSos({ alerts }: OthersSosProps): ReactElement[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function namesOn(rideId: string): string {
    return alerts
      .filter(alert => alert.rideId === rideId)
      .map(alert => alert.displayName || t('safety.view.unnamed'))
      .join(', ');
  }

  function open(rideId: string): void {
    dispatch(sosOpened(rideId));
    navigation.navigate('Dashboard', { rideId }, { pop: true });
  }

  return [...new Set(alerts.map(alert => alert.rideId))].map(rideId => (
    <SosBanner
      key={rideId}
      title={t('safety.sos.other.title', { name: namesOn(rideId) })}
      message={t('safety.sos.other.hint')}
      onPress={() => open(rideId)}
    />
  ));
}
