// One stop: whether it is open now or when the group arrives, and its week.

import { skipToken } from '@reduxjs/toolkit/query';
import MapGlyph from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '../../components/controls/RoundButton';
import LoadedScreen from '../../components/layout/LoadedScreen';
import MapLayout from '../../components/map/MapLayout';
import RouteMap from '../../components/routes/RouteMap';
import AddStopButton from '../../components/stops/AddStopButton';
import StopActions from '../../components/stops/StopActions';
import StopNotes from '../../components/stops/notes/StopNotes';
import { stopPins } from '../../components/stops/stopPins';
import StopSummary from '../../components/stops/StopSummary';
import WeekHours from '../../components/stops/WeekHours';
import { useDevice } from '../../context/RuntimeContext';
import { streetCamera } from '../../device/mapCameras';
import { isOver } from '../../helpers/rides/rides';
import { stopName } from '../../helpers/routes/stops';
import { useManagesRide } from '../../hooks/rides/useRidePermissions';
import { useLine } from '../../hooks/routes/useLine';
import type { StopTarget } from '../../hooks/stops/useAddStop';
import { useStopVisit } from '../../hooks/stops/useStopVisit';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import { useGetRideQuery } from '../../services/rides/rides';
import { useGetRouteQuery } from '../../services/routes/routes';

export default function StopScreen({
  route: { params },
}: ScreenProps<'Stop'>): ReactElement {
  const { poiId, rideId, fromBuilder } = params;
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  const { currentData: ride, isLoading } = useGetRideQuery(rideId ?? skipToken);
  const managesRide = useManagesRide(ride);
  const routeId = ride?.routeId ?? params.routeId;
  const route = useGetRouteQuery(routeId ?? skipToken).data;
  const line = useLine(route?.polyline);
  const query = useStopVisit(poiId, params);
  const { lat = 0, lng = 0, planned } = query.currentData ?? {};
  const camera = useMemo(() => streetCamera({ lat, lng }), [lat, lng]);

  function knownTarget(): StopTarget | null {
    if (fromBuilder) return 'draft';
    const isRideFixed = rideId && (!ride || !managesRide || isOver(ride));
    return routeId && !planned && !isRideFixed ? { routeId, rideId } : null;
  }

  return (
    <LoadedScreen query={query}>
      {stop => (
        <MapLayout
          sheetShare={0.64}
          map={
            <RouteMap
              camera={camera}
              line={line}
              stretches={route?.stretches}
              notes={route?.notes}
              pins={stopPins(t, [stop])}
            />
          }
          header={
            <RoundButton
              look="floating"
              glyph={MapGlyph}
              label={t('stops.page.openMaps')}
              onPress={() => attempt(links.openMaps(stop, stopName(t, stop)))}
            />
          }
          footer={
            !isLoading && <AddStopButton stop={stop} target={knownTarget()} />
          }
        >
          <StopSummary stop={stop} />
          <StopActions stop={stop} />
          <StopNotes stop={stop} />
          {stop.week && <WeekHours week={stop.week} />}
        </MapLayout>
      )}
    </LoadedScreen>
  );
}
