// The live map as it stands, read from the database, so on any instance.

import type { LatLng, LiveRider } from '@softpedal/shared';
import type { Context } from '../../context';
import { listZones } from '../safety/zones';
import { isInVehicle, loadMarkers } from './markers';
import { loadRoster, scopeBetween } from './roster';
import { showableFix, viewRider } from './views';

/** A viewer who is not going sees nobody else. */
export async function liveSnapshot(
  context: Context,
  viewerId: string,
  rideId: string
): Promise<LiveRider[]> {
  const roster = await loadRoster(context, rideId);
  const viewer = roster.get(viewerId);
  if (!viewer) return [];
  const markers = await loadMarkers(context, rideId, [...roster.keys()]);
  const now = context.clock.now().getTime();
  return [...roster.values()].flatMap(rider => {
    const scope = scopeBetween(viewer, rider, now);
    const marker = markers.get(rider.userId);
    return (scope && marker && viewRider(rider, marker, scope, now)) ?? [];
  });
}

export type LatestFix =
  | ({ hidden: false; inVehicle: boolean; t: number } & LatLng)
  | { hidden: true; t: number };

/** The rider's newest good fix, whatever their sharing. Null with none yet. */
export async function latestFix(
  context: Context,
  rideId: string,
  userId: string
): Promise<LatestFix | null> {
  const marker = (await loadMarkers(context, rideId, [userId])).get(userId);
  if (!marker?.fix) return null;
  const shown = showableFix(marker.fix, await listZones(context, userId));
  if (!shown) return { hidden: true, t: marker.fix.t };
  const { t, lat, lng } = shown;
  return { hidden: false, inVehicle: isInVehicle(marker), t, lat, lng };
}
