// One socket in a room: what it may see of each rider, and who is left to send.

import { liveStateOf, type LiveRider, type Scope } from '@softpedal/shared';
import { scopeBetween, type RosterRider } from '../services/live/roster';
import type { Connection } from './connection';
import { scopeKey, type SerializedRider, type RoomRider } from './roomRider';

export class Viewer {
  private scopes = new Map<RoomRider, Scope>();
  /** Riders to send at the next tick even if they were not heard from. */
  private readonly owed = new Set<RoomRider>();
  private readonly shown = new Map<RoomRider, SerializedRider['status']>();

  constructor(
    private readonly rideId: string,
    private readonly connection: Connection
  ) {}

  /** Without `self` the viewer is no longer going, and loses every marker. */
  rescope(
    self: RosterRider | undefined,
    riders: Iterable<RoomRider>,
    now: number
  ): void {
    const before = this.scopes;
    this.scopes = new Map();
    for (const rider of riders) {
      const scope = self && scopeBetween(self, rider.facts, now);
      if (!scope) continue;
      this.scopes.set(rider, scope);
      const old = before.get(rider);
      if (!old || scopeKey(old) !== scopeKey(scope)) this.owed.add(rider);
    }
    this.withdrawMarkers(now);
  }

  sendTick(heard: Set<RoomRider>, now: number): void {
    let due = heard;
    if (this.owed.size > 0) {
      due = new Set([...heard, ...this.owed]);
      this.owed.clear();
    }
    const texts: string[] = [];
    for (const rider of due) {
      const scope = this.scopes.get(rider);
      const text = scope && rider.textFor(scope, now);
      if (!text) continue;
      texts.push(text.json);
      this.noteStatus(rider, text.status);
    }
    if (texts.length === 0) return;
    this.connection.sendText(
      `{"type":"location","rideId":"${this.rideId}","riders":[${texts.join()}]}`
    );
  }

  private withdrawMarkers(now: number): void {
    const riders: LiveRider[] = [];
    for (const rider of this.shown.keys()) {
      if (this.scopes.has(rider)) continue;
      this.shown.delete(rider);
      const { userId } = rider.facts;
      riders.push({ userId, status: 'notSharing', ageMs: 0, t: now });
    }
    if (riders.length === 0) return;
    this.connection.send({ type: 'location', rideId: this.rideId, riders });
  }

  /** Presses announce themselves. A stop or an SOS is told as this viewer sees it. */
  private noteStatus(
    rider: RoomRider,
    status: SerializedRider['status']
  ): void {
    const before = this.shown.get(rider);
    if (status === before) return;
    this.shown.set(rider, status);
    const either = [before, status];
    if (!either.includes('stopped') && !either.includes('sos')) return;
    const { facts } = rider;
    this.connection.send({
      type: 'liveState',
      rideId: this.rideId,
      userId: facts.userId,
      phase: facts.phase,
      liveState: liveStateOf({ ...facts, stopped: status === 'stopped' }),
    });
  }
}
