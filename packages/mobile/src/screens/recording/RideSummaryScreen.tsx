// A ride as it was ridden: the rider's own, or another's that they shared.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import LoadedScreen from '../../components/layout/LoadedScreen';
import MapLayout from '../../components/map/MapLayout';
import OwnSummary from '../../components/summary/OwnSummary';
import TrackFigures from '../../components/summary/TrackFigures';
import TrackMap from '../../components/summary/TrackMap';
import TrackTimes from '../../components/summary/TrackTimes';
import { useTrack } from '../../hooks/recording/useTrack';
import { useMe } from '../../hooks/useMe';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides/rides';
import { selectFinishedTrack } from '../../store/riding/recording';

export default function RideSummaryScreen({
  route,
}: ScreenProps<'RideSummary'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { rideId, userId = me.id, title, riderName } = route.params;
  const isMine = userId === me.id;
  const stored = useAppSelector(state =>
    isMine ? selectFinishedTrack(state, rideId) : undefined
  );
  const ride = useGetRideQuery(rideId, { skip: !isMine }).currentData;

  return (
    <LoadedScreen query={useTrack({ rideId, userId }, stored)}>
      {track =>
        isMine ? (
          <OwnSummary
            rideId={rideId}
            track={track}
            ride={ride}
            stored={stored}
          />
        ) : (
          <MapLayout
            sheetShare={0.45}
            map={<TrackMap samples={track.samples} />}
          >
            <View>
              <AppText role="heading" variant="heading">
                {title ?? t('recording.summary.sharedRide')}
              </AppText>
              <TrackTimes samples={track.samples} riderName={riderName} />
            </View>
            <TrackFigures track={track} />
          </MapLayout>
        )
      }
    </LoadedScreen>
  );
}
