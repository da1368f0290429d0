// One rider in a room: their marker, and its JSON for each sharing scope.

import {
  HOUR_MS,
  isClosedPhase,
  isDatedAhead,
  isInsideZone,
  LIMITS,
  type LiveRider,
  type Sample,
  type Scope,
} from '@softpedal/shared';
import type { RiderUpdate } from '../db/busEvents';
import type { LiveWriter } from '../services/live/liveWriter';
import {
  CONTACT_LAG_MS,
  newMarker,
  updateMarker,
  type Marker,
} from '../services/live/markers';
import type { RosterRider } from '../services/live/roster';
import { viewRider } from '../services/live/views';

export interface SerializedRider {
  status: LiveRider['status'];
  json: string;
}

/** The same number for scopes that allow the same. */
export function scopeKey({ location, speed, power }: Scope): number {
  return Number(location) + 2 * Number(speed) + 4 * Number(power);
}

export class RoomRider {
  private texts: (SerializedRider | null)[] = [];
  private stored = { heardAt: 0, stopped: false };

  constructor(
    public facts: RosterRider,
    private marker: Marker
  ) {}

  hear({
    heardAt,
    sample,
    stopped,
  }: Omit<RiderUpdate, 'rideId' | 'userId'>): void {
    const { marker } = this;
    if (heardAt >= (marker.heardAt ?? 0)) {
      marker.heardAt = heardAt;
      marker.stopped = stopped ?? marker.stopped;
    }
    if (sample) updateMarker(marker, sample, heardAt);
  }

  /** Takes newly loaded facts, and says whether they change how the rider looks. */
  update(facts: RosterRider): boolean {
    const before = this.facts;
    this.facts = facts;
    if (isClosedPhase(before.phase) && !isClosedPhase(facts.phase)) {
      this.marker = newMarker();
    }
    if (facts.phase !== before.phase && facts.heardAt) {
      this.hear({ heardAt: facts.heardAt.getTime() });
      this.marker.stopped = false;
    }
    const { fix } = this.marker;
    const entersZone = fix && !fix.hidden && isInsideZone(fix, facts.zones);
    if (entersZone) this.marker.fix = { ...fix, hidden: true };
    return (
      entersZone ||
      facts.phase !== before.phase ||
      facts.signal !== before.signal ||
      facts.sosActive !== before.sosActive
    );
  }

  /** For an update that came on this instance's own socket. */
  store(writer: LiveWriter, update: RiderUpdate): void {
    const { rideId, userId, heardAt, sample } = update;
    if (sample && isTimely(sample, heardAt)) {
      const recorded = this.facts.phase !== 'paused';
      writer.addSample({ rideId, userId, sample, recorded });
    }
    const { stopped } = this.marker;
    const isImplied =
      sample &&
      stopped === this.stored.stopped &&
      heardAt - this.stored.heardAt < CONTACT_LAG_MS;
    if (isImplied) return;
    this.stored = { heardAt, stopped };
    writer.setLastHeard({ rideId, userId, heardAt, stopped });
  }

  /** Worked out once for each scope in a tick, however many viewers have it. */
  textFor(scope: Scope, now: number): SerializedRider | null {
    return (this.texts[scopeKey(scope)] ??= this.write(scope, now));
  }

  forgetTexts(): void {
    if (this.texts.length > 0) this.texts = [];
  }

  private write(scope: Scope, now: number): SerializedRider | null {
    const view = viewRider(this.facts, this.marker, scope, now);
    return view && { status: view.status, json: JSON.stringify(view) };
  }
}

/** A fix from a wrong clock would make its track seem too long. */
function isTimely(sample: Sample, now: number): boolean {
  const earliest = now - (LIMITS.trackHours / 2) * HOUR_MS;
  return sample.t > earliest && !isDatedAhead(sample, now);
}
