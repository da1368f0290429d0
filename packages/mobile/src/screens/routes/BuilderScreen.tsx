// The route builder. It works on the draft in the store, so leaving loses nothing.

import { skipToken } from '@reduxjs/toolkit/query';
import {
  plannedStopsOf,
  type Place,
  type Poi,
  type Waypoint,
} from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LocateButton from '../../components/map/LocateButton';
import MapLayout from '../../components/map/MapLayout';
import PlaceSearch from '../../components/map/PlaceSearch';
import BuilderGuide from '../../components/routes/builder/BuilderGuide';
import BuilderMap from '../../components/routes/builder/BuilderMap';
import BuilderTools from '../../components/routes/builder/BuilderTools';
import RoadsSwitch from '../../components/routes/builder/RoadsSwitch';
import SaveRoute from '../../components/routes/builder/SaveRoute';
import StopToggle from '../../components/routes/builder/StopToggle';
import UndoButton from '../../components/routes/builder/UndoButton';
import RouteDetails from '../../components/routes/details/RouteDetails';
import StopsAlong from '../../components/stops/StopsAlong';
import { RouteCursorProvider } from '../../context/RouteCursorContext';
import { filterStops, type StopFilter } from '../../helpers/routes/stops';
import { addWaypoint } from '../../helpers/routes/waypoints';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useBuilderCamera } from '../../hooks/routes/useBuilderCamera';
import { useDraftPlan } from '../../hooks/routes/useDraftPlan';
import { useEditStops } from '../../hooks/routes/useEditStops';
import { useEditWaypoints } from '../../hooks/routes/useEditWaypoints';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useListStopsAlongQuery } from '../../services/routes/stops';
import { selectDraft } from '../../store/routeDraft';
import { spacing } from '../../theme/tokens';

export default function BuilderScreen({
  navigation,
}: ScreenProps<'RouteBuilder'>): ReactElement {
  const edit = useEditWaypoints();
  const editStops = useEditStops();
  const { position } = useMyPosition();
  const { waypoints } = useAppSelector(selectDraft);
  const draftPlan = useDraftPlan();
  const { plan, line, isCurrent } = draftPlan;
  const view = useBuilderCamera(waypoints, line);

  const [filter, setFilter] = useState<StopFilter>('cafe');
  const stopsQuery = useListStopsAlongQuery(
    plan
      ? { polyline: plan.polyline, plannedStops: plannedStopsOf(plan.steps) }
      : skipToken
  );
  // The last line's stops stay until the new ones come, so the list holds still.
  const stops = plan ? stopsQuery.data : undefined;

  function openStop({ id }: Poi): void {
    navigation.navigate('Stop', { poiId: id, fromBuilder: true });
  }

  function addPlace({ lat, lng, poiId, label }: Place): void {
    const [name = ''] = label.split(', ');
    const append = (before: Waypoint[]): Waypoint[] =>
      addWaypoint(before, line, { lat, lng, poiId });
    if (poiId) void editStops.add({ id: poiId, name, lat, lng }, append);
    else void edit(append);
    view.showAll();
  }

  return (
    <RouteCursorProvider>
      <MapLayout
        map={
          <BuilderMap
            draftPlan={draftPlan}
            camera={view.camera}
            stops={stops ?? []}
            listedStops={filterStops(stops ?? [], filter)}
            onOpenStop={openStop}
            onTouched={view.holdStill}
          />
        }
        header={
          <PlaceSearch
            near={waypoints.at(-1) ?? position}
            onPick={addPlace}
            trailing={<UndoButton />}
          />
        }
        buttons={
          <>
            <BuilderTools onShowAll={view.showAll} />
            <LocateButton onFound={view.centreOn} />
          </>
        }
        footer={plan && <SaveRoute draftPlan={draftPlan} />}
      >
        <BuilderGuide draftPlan={draftPlan} />
        {waypoints.length > 1 && <RoadsSwitch />}
        {plan && (
          <View style={[styles.details, !isCurrent && styles.outdated]}>
            <RouteDetails
              plan={plan}
              line={line}
              stops={
                <StopsAlong
                  query={{ ...stopsQuery, currentData: stops }}
                  filter={filter}
                  onFilter={setFilter}
                  onOpen={openStop}
                  controlFor={stop => <StopToggle stop={stop} line={line} />}
                />
              }
            />
          </View>
        )}
      </MapLayout>
    </RouteCursorProvider>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.m },
  outdated: { opacity: 0.5 },
});
