// The other riders' markers on the map: those within 30 m of one another share one.

import {
  moveBy,
  offsetBetween,
  type LatLng,
  type Offset,
} from '../../geometry/distance';
import { asksToWait, isExcused } from '../../rides/signals';
import type { RiderView } from './riderViews';

const CLUSTER_M = 30;
/** In drawing order, so that trouble lies on top. */
const KINDS = [
  'outOfDate',
  'signalLost',
  'noGps',
  'goingHome',
  'late',
  'riders',
  'offRoute',
  'waiting',
  'stopped',
  'help',
  'sos',
] as const;

export type RiderMarkerKind = (typeof KINDS)[number];

export interface RiderMarker extends LatLng {
  kind: RiderMarkerKind;
  /** Sorted, so the first makes a steady key. `sos` and `help` always have one. */
  userIds: string[];
}

interface Dot extends Offset {
  userId: string;
}

export function markerKindOf(rider: RiderView): RiderMarkerKind {
  if (rider.status === 'sos') return 'sos';
  if (rider.mayNeedHelp) return 'help';
  if (rider.isOutOfDate) return 'outOfDate';
  if (isExcused(rider.signal)) return rider.signal;
  if (rider.isSignalLost) return 'signalLost';
  if (rider.hasNoGps) return 'noGps';
  return rider.trouble ?? (asksToWait(rider.signal) ? 'waiting' : 'riders');
}

function areClose(a: Dot, b: Dot, withinM: number): boolean {
  const eastM = a.eastM - b.eastM;
  const northM = a.northM - b.northM;
  return eastM * eastM + northM * northM <= withinM * withinM;
}

/** A line of riders, each close to the next, is one cluster. */
function clustersOf(dots: Dot[], withinM: number): Dot[][] {
  const clusters: Dot[][] = [];
  const free = new Set(dots);
  for (const first of free) {
    const cluster = [first];
    free.delete(first);
    for (const member of cluster) {
      for (const dot of free) {
        if (!areClose(member, dot, withinM)) continue;
        cluster.push(dot);
        free.delete(dot);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

function centreOf(dots: Dot[]): Offset {
  return {
    eastM: dots.reduce((sum, dot) => sum + dot.eastM, 0) / dots.length,
    northM: dots.reduce((sum, dot) => sum + dot.northM, 0) / dots.length,
  };
}

/** `markerM` is how much ground a marker covers. Those that would touch join too. */
export function riderMarkers(riders: RiderView[], markerM = 0): RiderMarker[] {
  const withinM = Math.max(CLUSTER_M, markerM);
  const origin = riders.find(({ point }) => point)?.point;
  if (!origin) return [];
  const allDots = riders.flatMap(rider => {
    const { userId, isMe, point } = rider;
    if (isMe || !point) return [];
    const { eastM, northM } = offsetBetween(origin, point);
    return { eastM, northM, userId, kind: markerKindOf(rider) };
  });
  return KINDS.flatMap(kind => {
    const dots = allDots.filter(dot => dot.kind === kind);
    const standsAlone = kind === 'sos' || kind === 'help';
    const clusters = standsAlone
      ? dots.map(dot => [dot])
      : clustersOf(dots, withinM);
    return clusters.map(cluster => ({
      ...moveBy(origin, centreOf(cluster)),
      kind,
      userIds: cluster.map(({ userId }) => userId).sort(),
    }));
  });
}
