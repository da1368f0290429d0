// One rider as one scope shows them. Every live position that leaves the
// server is checked against the rider's zones here.

import {
  isClosedPhase,
  isInsideZone,
  roundTo,
  type Circle,
  type LiveRider,
  type RiderStatus,
  type Sample,
  type Scope,
} from '@softpedal/shared';
import { isInVehicle, type Marker } from './markers';
import type { RosterRider } from './roster';

/** The fix to about a metre, or null if that must stay hidden. */
export function showableFix(
  fix: Sample | null,
  zones: Circle[]
): Sample | null {
  if (!fix || fix.hidden || isInsideZone(fix, zones)) return null;
  const shown = { ...fix, lat: roundTo(fix.lat, 5), lng: roundTo(fix.lng, 5) };
  return isInsideZone(shown, zones) ? null : shown;
}

/** Positions end at Finish. Silence ends them too, but not during an SOS. */
export function isOnRoad({ phase, sosActive }: RosterRider): boolean {
  return phase === 'goneSilent' ? sosActive : phase !== 'finished';
}

function statusOf(
  { sosActive, phase }: RosterRider,
  { stopped }: Marker,
  isSharing: boolean
): RiderStatus {
  if (sosActive) return 'sos';
  if (isClosedPhase(phase)) return 'finished';
  if (!isSharing) return 'notSharing';
  if (phase === 'paused') return 'paused';
  return stopped ? 'stopped' : 'riding';
}

/**
 * Null for a rider who has neither started nor signalled. A zone, a vehicle, not
 * sharing and no fix yet all look the same, so a viewer cannot tell them apart.
 */
export function viewRider(
  rider: RosterRider,
  marker: Marker,
  scope: Scope,
  now: number
): LiveRider | null {
  if (marker.heardAt === null && !rider.signal) return null;
  const heardAt = marker.heardAt ?? now;
  const isShown = isOnRoad(rider) && (rider.sosActive || !isInVehicle(marker));
  const fix = isShown ? showableFix(marker.fix, rider.zones) : null;
  const view: LiveRider = {
    userId: rider.userId,
    status: statusOf(rider, marker, fix !== null && scope.location),
    ageMs: Math.max(0, now - heardAt),
    t: heardAt,
  };
  if (rider.signal) view.signal = rider.signal;
  if (!fix) return view;
  if (scope.location) {
    view.t = fix.t;
    view.lat = fix.lat;
    view.lng = fix.lng;
  }
  if (scope.speed) view.speedKmh = roundTo(Math.max(0, fix.speedKmh), 1);
  if (scope.power && fix.powerW !== undefined) {
    view.powerW = Math.round(fix.powerW);
  }
  return view;
}
