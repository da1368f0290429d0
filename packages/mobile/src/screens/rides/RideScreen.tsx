// One ride. One with no plan to show leads to its summary.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import StartButton from '../../components/recording/StartButton';
import RideHeading from '../../components/rides/detail/RideHeading';
import RidePage from '../../components/rides/detail/RidePage';
import { hasPlan, isOver } from '../../helpers/rides';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides';

export default function RideScreen({
  navigation,
  route,
}: ScreenProps<'Ride'>): ReactElement {
  const { t } = useTranslation();
  const { rideId } = route.params;
  return (
    <LoadedScreen query={useGetRideQuery(rideId)}>
      {ride =>
        !hasPlan(ride) ? (
          <Screen footer={!isOver(ride) && <StartButton ride={ride} />}>
            <RideHeading ride={ride} />
            <Button
              look="secondary"
              label={t('rides.mySummary')}
              onPress={() => navigation.replace('RideSummary', { rideId })}
            />
          </Screen>
        ) : (
          <RidePage ride={ride} />
        )
      }
    </LoadedScreen>
  );
}
