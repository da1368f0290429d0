// A planned ride in full: its map under a sheet with the plan and the people.

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Ride } from '@softpedal/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import {
  isFarAhead,
  isOver,
  isUnderWay,
  meetingPointOf,
} from '../../../helpers/rides/rides';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { useRideStops } from '../../../hooks/stops/useRideStops';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { useGetRouteQuery } from '../../../services/routes/routes';
import {
  selectRecording,
  selectUnsentTracks,
} from '../../../store/riding/recording';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import SendToComputerRow from '../../files/SendToComputerRow';
import CalendarRow from '../../links/CalendarRow';
import RideLinkButton from '../../links/RideLinkButton';
import MapLayout from '../../map/MapLayout';
import RouteFigures from '../../routes/details/RouteFigures';
import Notice from '../../states/Notice';
import RideStopRow from '../../stops/RideStopRow';
import AttendeeStrip from '../attendees/AttendeeStrip';
import LeadersRow from '../attendees/LeadersRow';
import PlaceNotice from '../attendees/PlaceNotice';
import RunningLate from '../attendees/RunningLate';
import EveryoneHome from '../everyoneHome/EveryoneHome';
import AddRouteRow from './AddRouteRow';
import MeetingRow from './MeetingRow';
import RideActions from './RideActions';
import RideHeading from './RideHeading';
import RideLinks from './RideLinks';
import RideMap from './RideMap';
import RideMenu from './RideMenu';

interface RidePageProps {
  ride: Ride;
}

export default function RidePage({ ride }: RidePageProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: rideId, routeId, myDistanceM } = ride;
  const may = useRidePermissions(ride);
  const isRecording = useAppSelector(selectRecording)?.rideId === rideId;
  // Until its Finish arrives, the ride may seem under way only for this rider.
  const isFinishUnsent = useAppSelector(state =>
    selectUnsentTracks(state).some(track => track.rideId === rideId)
  );
  const route = useGetRouteQuery(routeId ?? skipToken).currentData;
  const { stops, openStop } = useRideStops(ride);
  const meeting = meetingPointOf(ride);
  const hasBegun = isUnderWay(ride) || ride.state === 'finished';
  const watchLive = {
    label: t('rides.watchLive'),
    onPress: () => navigation.navigate('Dashboard', { rideId }, { pop: true }),
  };

  return (
    <MapLayout
      sheetShare={0.7}
      map={
        <RideMap
          ride={ride}
          route={route}
          stops={stops}
          onStopPress={openStop}
        />
      }
      header={
        <View style={styles.buttons}>
          {may.manage && <RideLinkButton ride={ride} />}
          <RideMenu ride={ride} isRecording={isRecording} />
        </View>
      }
      footer={<RideActions ride={ride} isRecording={isRecording} />}
    >
      <RideHeading ride={ride} />
      <PlaceNotice ride={ride} />
      {isUnderWay(ride) && !isRecording && !isFinishUnsent && (
        <Notice
          tone="accent"
          glyph={Radio}
          message={t(
            isFarAhead(ride, clock.now())
              ? 'rides.startedEarly'
              : 'rides.isUnderWay'
          )}
          action={may.watch ? watchLive : undefined}
        />
      )}
      {myDistanceM !== null && !isRecording && (
        <Notice
          tone="good"
          glyph={ChartLine}
          message={t('rides.youRode', {
            distance: format.distance(myDistanceM),
          })}
          action={{
            label: t('rides.mySummary'),
            onPress: () =>
              navigation.navigate('RideSummary', { rideId }, { pop: true }),
          }}
        />
      )}
      {may.manage && hasBegun && <EveryoneHome rideId={rideId} />}
      {ride.route && <RouteFigures route={ride.route} />}
      <View>
        {ride.notes !== '' && <AppText selectable>{ride.notes}</AppText>}
        {may.manage && ride.state === 'planned' && !routeId && (
          <AddRouteRow rideId={rideId} />
        )}
        {meeting && <MeetingRow point={meeting} label={ride.meetLabel} />}
        <LeadersRow ride={ride} />
      </View>
      <AttendeeStrip ride={ride} />
      {!isRecording && <RunningLate ride={ride} />}
      <View>
        {stops.map(stop => (
          <RideStopRow
            key={stop.id}
            stop={stop}
            onPress={() => openStop(stop)}
          />
        ))}
        {ride.route && <SendToComputerRow route={ride.route} />}
        {ride.myRsvp === 'going' && !isOver(ride) && <CalendarRow />}
        <RideLinks ride={ride} />
      </View>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.s },
});
