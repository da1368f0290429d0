// One ride on this instance. Each tick sends every viewer one frame. From the
// moment its roster may be stale until it is loaded again, it sends nothing.

import {
  isInsideZone,
  isRecordingPhase,
  MINUTE_MS,
  STRANGER_WATCH_MS,
} from '@softpedal/shared';
import type { Context } from '../context';
import type { RiderUpdate } from '../db/busEvents';
import { loadMarkers, newMarker, type Marker } from '../services/live/markers';
import { loadRoster, type Roster } from '../services/live/roster';
import { isOnRoad } from '../services/live/views';
import type { Connection } from './connection';
import type { Connections } from './connections';
import { RoomRider } from './roomRider';
import { Viewer } from './viewer';

const MAX_HELD_UPDATES = 1000;

export class Room {
  /** The latest load. Updates that it held are stored once it is done. */
  loading = Promise.resolve();
  private readonly riders = new Map<string, RoomRider>();
  private readonly viewers = new Map<Connection, Viewer>();
  private readonly heard = new Set<RoomRider>();
  private isStale = true;
  private isAbandoned = false;
  /** While a load runs: what has changed since it began. */
  private missed: { ride: boolean; userIds: string[] } | null = null;
  /** Updates that came while the roster was stale. */
  private readonly held: { update: RiderUpdate; isOwn: boolean }[] = [];
  private lastUpdateAt = 0;
  /** When strangers who are not out lose their view, if that is still to come. */
  private scopesExpireAt = Infinity;

  constructor(
    private readonly context: Context,
    private readonly rideId: string,
    private readonly connections: Connections,
    private readonly relay: (update: RiderUpdate) => void
  ) {}

  /** Nobody here watches, or there is nothing to watch. */
  isIdle(): boolean {
    if (this.isStale) return false;
    if (this.viewers.size === 0) return true;
    if (this.now() - this.lastUpdateAt < MINUTE_MS) return false;
    return ![...this.riders.values()].some(({ facts }) =>
      isRecordingPhase(facts.phase)
    );
  }

  rideChanged(): void {
    this.isStale = true;
    if (this.missed) this.missed.ride = true;
    else this.loading = this.load();
  }

  privacyChanged(userIds: string[]): void {
    if (this.missed) this.missed.userIds.push(...userIds);
    else if (userIds.some(id => this.riders.has(id))) this.rideChanged();
  }

  /** It will hear of no more changes, so a load under way must send nothing. */
  abandon(): void {
    this.isAbandoned = true;
  }

  admit(connection: Connection): void {
    const self = this.riders.get(connection.userId);
    if (!self || this.viewers.has(connection)) return;
    const viewer = new Viewer(this.rideId, connection);
    viewer.rescope(self.facts, this.riders.values(), this.now());
    this.viewers.set(connection, viewer);
  }

  /** `isOwn`: it came on our socket, so we store it and pass it on. */
  hear(update: RiderUpdate, isOwn: boolean): void {
    if (this.isStale) {
      if (this.held.length === MAX_HELD_UPDATES) this.held.shift();
      this.held.push({ update, isOwn });
      return;
    }
    const rider = this.riders.get(update.userId);
    if (!rider || !isOnRoad(rider.facts)) return;
    if (update.sample) {
      update.sample.hidden ||= isInsideZone(update.sample, rider.facts.zones);
    }
    rider.hear(update);
    this.heard.add(rider);
    this.lastUpdateAt = update.heardAt;
    if (!isOwn) return;
    rider.store(this.context.liveWriter, update);
    this.relay(update);
  }

  tick(): void {
    if (this.now() >= this.scopesExpireAt) this.isStale = true;
    if (this.isStale) {
      if (!this.missed) this.loading = this.load();
      return;
    }
    const now = this.now();
    for (const [connection, viewer] of this.viewers) {
      if (connection.isOpen()) viewer.sendTick(this.heard, now);
      else this.viewers.delete(connection);
    }
    this.heard.clear();
    for (const rider of this.riders.values()) rider.forgetTexts();
  }

  private now(): number {
    return this.context.clock.now().getTime();
  }

  /** If it fails, the room stays silent and the next tick tries again. */
  private async load(): Promise<void> {
    const { context, rideId } = this;
    try {
      while (this.isStale) {
        const missed: Room['missed'] = { ride: false, userIds: [] };
        this.missed = missed;
        const roster = await loadRoster(context, rideId);
        const newIds = [...roster.keys()].filter(id => !this.riders.has(id));
        const markers = await loadMarkers(context, rideId, newIds);
        if (this.isAbandoned) return;
        if (missed.ride || missed.userIds.some(id => roster.has(id))) continue;
        this.apply(roster, markers);
      }
    } catch (err) {
      context.log.warn({ err }, 'A ride could not be loaded');
    }
    this.missed = null;
  }

  private apply(roster: Roster, markers: Map<string, Marker>): void {
    const { riders } = this;
    const [anyRider] = roster.values();
    const watchEndsAt = (anyRider?.startsAt.getTime() ?? 0) + STRANGER_WATCH_MS;
    this.scopesExpireAt = watchEndsAt > this.now() ? watchEndsAt : Infinity;
    for (const id of riders.keys()) if (!roster.has(id)) riders.delete(id);
    for (const [id, facts] of roster) {
      const rider = riders.get(id);
      if (!rider) {
        riders.set(id, new RoomRider(facts, markers.get(id) ?? newMarker()));
      } else if (rider.update(facts)) {
        this.heard.add(rider);
      }
    }
    for (const [connection, viewer] of this.viewers) {
      const self = roster.get(connection.userId);
      viewer.rescope(self, riders.values(), this.now());
      if (!self) this.viewers.delete(connection);
    }
    for (const id of roster.keys()) {
      this.connections.of(id).forEach(connection => this.admit(connection));
    }

    this.isStale = false;
    for (const { update, isOwn } of this.held.splice(0)) {
      this.hear(update, isOwn);
    }
    // An SOS or a vanishing marker does not wait for the tick.
    this.tick();
  }
}
