// One ride. One with no plan to show leads to its summary.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/controls/Button';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import StartButton from '../../components/recording/StartButton';
import RideHeading from '../../components/rides/detail/RideHeading';
import RidePage from '../../components/rides/detail/RidePage';
import { previewOfSibling } from '../../helpers/rides/paceGroups';
import { hasPlan, isOver } from '../../helpers/rides/rides';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides/rides';

export default function RideScreen({
  navigation,
  route,
}: ScreenProps<'Ride'>): ReactElement {
  const { t } = useTranslation();
  const { rideId } = route.params;
  const query = useGetRideQuery(rideId);
  // The page stays up, with its map, while another pace group loads.
  const preview =
    query.isFetching && query.data
      ? previewOfSibling(query.data, rideId)
      : undefined;
  return (
    <LoadedScreen
      query={{ ...query, currentData: query.currentData ?? preview }}
    >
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
