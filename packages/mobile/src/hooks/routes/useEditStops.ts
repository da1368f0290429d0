// Adds stops to the draft and takes them out. An imported line keeps its shape,
// unless it passes too far from the stop.

import { withoutStop, withStop, type Poi } from '@softpedal/shared';
import { useRuntime } from '../../context/RuntimeContext';
import { removeWaypoint } from '../../helpers/routes/waypoints';
import {
  importedStopsChanged,
  selectImportedLine,
} from '../../store/routeDraft';
import { useEditWaypoints, type WaypointEdit } from './useEditWaypoints';

interface StopEdits {
  /** `asWaypoint` is how the stop joins a route of waypoints. */
  add(
    stop: Pick<Poi, 'id' | 'name' | 'lat' | 'lng'>,
    asWaypoint: WaypointEdit
  ): Promise<boolean>;
  remove(poiId: string): Promise<boolean>;
}

export function useEditStops(): StopEdits {
  const { store } = useRuntime();
  const edit = useEditWaypoints();
  return {
    async add(stop, asWaypoint) {
      const imported = selectImportedLine(store.getState());
      const calling = imported && withStop(imported, stop);
      if (!calling) return edit(asWaypoint);
      store.dispatch(importedStopsChanged(calling));
      return true;
    },
    async remove(poiId) {
      const imported = selectImportedLine(store.getState());
      if (!imported) {
        return edit(before =>
          removeWaypoint(
            before,
            before.findIndex(waypoint => waypoint.poiId === poiId)
          )
        );
      }
      store.dispatch(importedStopsChanged(withoutStop(imported, poiId)));
      return true;
    },
  };
}
