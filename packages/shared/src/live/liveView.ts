// Everything that the dashboard shows of the group and the route, as data.

import { guidanceFor, type Guidance } from './guidance';
import type { LiveGroup } from './liveGroup';
import { riderMarkers, type RiderMarker } from './markers';
import { riderViews, type RiderView } from './riderViews';
import { rollCallAt, type RegroupSpot, type RollCall } from './rollCall';
import { groupStrip, type GroupStrip } from './strip';

export interface LiveView {
  isOnline: boolean;
  riders: RiderView[];
  markers: RiderMarker[];
  strip: GroupStrip;
  /** One for each regroup point, in the order given. */
  rollCalls: RollCall[];
  /** Null on a ride with no route. */
  guidance: Guidance | null;
}

export function viewLiveGroup(
  group: LiveGroup,
  now: number,
  regroupPoints: RegroupSpot[] = []
): LiveView {
  const { route, myId, progress, isOnline } = group;
  const riders = riderViews(group, now);
  const rollCalls = regroupPoints.map(point => rollCallAt(group, point, now));
  const myMatch = group.riders.get(myId)?.match ?? null;
  return {
    isOnline,
    riders,
    markers: riderMarkers(riders),
    strip: groupStrip(group, riders, rollCalls),
    rollCalls,
    guidance: route && guidanceFor(route, myMatch, progress),
  };
}
