// A saved route: its line, hills, stops and turns, and the way to ride it.

import { prepareRoute, type Poi, type Route } from '@softpedal/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import SendToComputerRow from '../../components/files/SendToComputerRow';
import LoadedScreen from '../../components/layout/LoadedScreen';
import MapLayout from '../../components/map/MapLayout';
import { plannedStopPins } from '../../components/map/plannedStopPins';
import StartButton from '../../components/recording/StartButton';
import CueList from '../../components/routes/details/CueList';
import RouteDetails from '../../components/routes/details/RouteDetails';
import DraftNotice from '../../components/routes/DraftNotice';
import RouteMap from '../../components/routes/RouteMap';
import RouteMenu from '../../components/routes/RouteMenu';
import { stopPins } from '../../components/stops/stopPins';
import StopsAlong from '../../components/stops/StopsAlong';
import { RouteCursorProvider } from '../../context/RouteCursorContext';
import { filterStops, type StopFilter } from '../../helpers/routes/stops';
import { useLine } from '../../hooks/routes/useLine';
import { useRouteByline } from '../../hooks/routes/useRouteByline';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useGetRouteQuery } from '../../services/routes/routes';
import { useListStopsQuery } from '../../services/routes/stops';

/** Seeing a route on someone's ride is enough to ride it alone, not to share it. */
function mayPlanOn(route: Route, userId: string): boolean {
  const isShared = route.visibility === 'public' || route.group !== null;
  return route.ownerId === userId || (isShared && !route.deleted);
}

export default function RouteScreen({
  navigation,
  route: { params },
}: ScreenProps<'Route'>): ReactElement {
  const { routeId } = params;
  const { t } = useTranslation();
  const me = useMe();
  const bylineOf = useRouteByline();
  const query = useGetRouteQuery(routeId);
  const stops = useListStopsQuery({ routeId });
  const [filter, setFilter] = useState<StopFilter>('cafe');
  const line = useLine(query.currentData?.polyline);
  const camera = useMemo(() => ({ fit: line }), [line]);
  const prepared = useMemo(
    () => query.currentData && prepareRoute(query.currentData),
    [query.currentData]
  );
  // With no signal there is no list of stops, but the route knows its own.
  const pins = stops.data
    ? stopPins(t, filterStops(stops.data, filter), openStop)
    : prepared && plannedStopPins(t, prepared);

  function openStop({ id }: Poi): void {
    navigation.navigate('Stop', { poiId: id, routeId });
  }

  function openCoffee(): void {
    navigation.popTo('Tabs', { screen: 'Coffee', params: { routeId } });
  }

  return (
    <RouteCursorProvider>
      <LoadedScreen query={query}>
        {route => (
          <MapLayout
            sheetShare={0.52}
            map={
              <RouteMap
                camera={camera}
                line={line}
                stretches={route.stretches}
                notes={route.notes}
                pins={pins}
              />
            }
            header={<RouteMenu route={route} />}
            footer={
              <StartButton
                route={route}
                beside={
                  mayPlanOn(route, me.id) && (
                    <Button
                      look="secondary"
                      label={t('routes.page.planRide')}
                      onPress={() =>
                        navigation.navigate('RideEditor', { routeId })
                      }
                      style={styles.plan}
                    />
                  )
                }
              />
            }
          >
            <View>
              <AppText role="heading" variant="heading">
                {route.name}
              </AppText>
              <AppText variant="small" color="quiet">
                {bylineOf(route)}
              </AppText>
            </View>
            <DraftNotice routeId={routeId} />
            <RouteDetails
              plan={route}
              belowFigures={<SendToComputerRow route={route} />}
              line={line}
              stops={
                <>
                  {stops.isError && !stops.data && (
                    <CueList steps={route.steps.filter(step => step.stop)} />
                  )}
                  <StopsAlong
                    query={stops}
                    filter={filter}
                    onFilter={setFilter}
                    onOpen={openStop}
                  />
                  {!route.deleted && (
                    <Button
                      look="secondary"
                      glyph={Clock}
                      label={t('routes.page.openingTimes')}
                      onPress={openCoffee}
                    />
                  )}
                </>
              }
            />
          </MapLayout>
        )}
      </LoadedScreen>
    </RouteCursorProvider>
  );
}

const styles = StyleSheet.create({ plan: { flex: 2 } });
