// Opens a room for each ride that someone here may be watching, ticks it, and
// passes this instance's updates on to the others.

import { SECOND_MS, type LocationUpdate } from '@softpedal/shared';
import type { Context } from '../context';
import type { BusEvent, RiderUpdate } from '../db/busEvents';
import { underwayRideIds } from '../services/live/roster';
import type { Connection } from './connection';
import type { Connections } from './connections';
import { Room } from './room';

/** Rooms are spread over the slots of a second, so they never all tick at once. */
const SLOTS = 10;
/** Another instance may not have stored an update that is younger than this. */
const UNSTORED_MS = 3 * SECOND_MS;

export interface Rooms {
  join(connection: Connection): Promise<void>;
  update(connection: Connection, frame: LocationUpdate): void;
  hear(event: BusEvent): void;
  close(): Promise<void>;
}

export function startRooms(context: Context, connections: Connections): Rooms {
  const rooms = new Map<string, { room: Room; slot: number }>();
  const outgoing: RiderUpdate[] = [];
  let recent: { at: number; updates: RiderUpdate[] }[] = [];
  let opened = 0;
  let beat = 0;
  let isClosed = false;

  function roomFor(rideId: string): Room {
    const open = rooms.get(rideId);
    if (open) return open.room;
    const room = new Room(context, rideId, connections, update =>
      outgoing.push(update)
    );
    rooms.set(rideId, { room, slot: opened++ % SLOTS });
    room.rideChanged();
    for (const { updates } of recent) {
      for (const update of updates) {
        if (update.rideId === rideId) room.hear(update, false);
      }
    }
    return room;
  }

  function hearUpdates(updates: RiderUpdate[]): void {
    const at = performance.now();
    recent = recent.filter(batch => at - batch.at < UNSTORED_MS);
    recent.push({ at, updates });
    for (const update of updates) {
      rooms.get(update.rideId)?.room.hear(update, false);
    }
  }

  function relay(): void {
    if (outgoing.length === 0) return;
    context.bus
      .tellOthers({ kind: 'updates', updates: outgoing.splice(0) })
      .catch(err => context.log.warn({ err }, 'Positions were not passed on'));
  }

  const timer = setInterval(() => {
    beat = (beat + 1) % SLOTS;
    for (const [rideId, { room, slot }] of rooms) {
      if (slot !== beat) continue;
      room.tick();
      if (room.isIdle()) rooms.delete(rideId);
    }
  }, SECOND_MS / SLOTS);
  const relayTimer = setInterval(relay, SECOND_MS / 4);

  return {
    async join(connection) {
      const rideIds = await underwayRideIds(context, connection.userId);
      if (!connection.isOpen()) return;
      for (const rideId of rideIds) roomFor(rideId).admit(connection);
    },
    update({ userId }, { rideId, sample, stopped }) {
      const heardAt = context.clock.now().getTime();
      // A sample with no flag means moving. A bare heartbeat says neither.
      if (sample) stopped ??= false;
      roomFor(rideId).hear({ rideId, userId, heardAt, sample, stopped }, true);
    },
    hear(event) {
      if (event.kind === 'busLost') {
        rooms.forEach(({ room }) => room.abandon());
        rooms.clear();
      }
      // A room opened while the bus is down would miss what makes it stale.
      if (isClosed || !context.bus.isListening()) return;
      if (event.kind === 'updates') {
        hearUpdates(event.updates);
      } else if (event.kind === 'privacyChanged') {
        rooms.forEach(({ room }) => room.privacyChanged(event.userIds));
      } else if (event.kind === 'rideChanged') {
        const open = rooms.get(event.rideId);
        if (open) open.room.rideChanged();
        else roomFor(event.rideId);
      }
    },
    async close() {
      isClosed = true;
      clearInterval(timer);
      clearInterval(relayTimer);
      await Promise.all([...rooms.values()].map(({ room }) => room.loading));
      relay();
    },
  };
}
