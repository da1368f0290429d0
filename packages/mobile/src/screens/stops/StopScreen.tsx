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
import { stopPins } from '../../components/stops/stopPins';
import StopSummary from '../../components/stops/StopSummary';
import WeekHours from '../../components/stops/WeekHours';
import { useDevice } from '../../context/RuntimeContext';
import { streetCamera } from '../../device/mapCameras';
import { stopName } from '../../helpers/stops';
import { useLine } from '../../hooks/routes/useLine';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import { useGetRouteQuery } from '../../services/routes';
import { useGetStopQuery, useListStopsQuery } from '../../services/stops';

export default function StopScreen({
  route: { params },
}: ScreenProps<'Stop'>): ReactElement {
  const { poiId, routeId, rideId, fromBuilder } = params;
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  const route = useGetRouteQuery(routeId ?? skipToken).data;
  const line = useLine(route?.polyline);

  // The ride's list of stops says when the group gets here.
  const onRide = useListStopsQuery(rideId ? { rideId } : skipToken);
  const arrival = onRide.data?.find(({ id }) => id === poiId);
  const { at, timeZone } = arrival?.opening ?? {};
  const query = useGetStopQuery({ id: poiId, at, timeZone });
  // With no signal, that list is all the phone knows.
  const currentData =
    query.currentData ?? (arrival && { ...arrival, week: null });

  const { lat = 0, lng = 0 } = currentData ?? {};
  const camera = useMemo(() => streetCamera({ lat, lng }), [lat, lng]);
  const chosenRoute = routeId ? { routeId } : null;

  return (
    <LoadedScreen query={{ ...query, currentData }}>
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
            <AddStopButton
              stop={stop}
              target={fromBuilder ? 'draft' : chosenRoute}
            />
          }
        >
          <StopSummary stop={stop} arrival={arrival} />
          <StopActions stop={stop} />
          {stop.week && <WeekHours week={stop.week} />}
        </MapLayout>
      )}
    </LoadedScreen>
  );
}
