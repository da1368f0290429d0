// The sockets that are open on this instance, by rider.

import type { Connection } from './connection';

/** More than a rider has phones, with room for some that died unnoticed. */
const MAX_PER_RIDER = 20;

export class Connections {
  private readonly byUser = new Map<string, Connection[]>();

  of(userId: string): Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }

  add(connection: Connection): void {
    const own = [...this.of(connection.userId), connection];
    if (own.length > MAX_PER_RIDER) own.shift()?.socket.terminate();
    this.byUser.set(connection.userId, own);
  }

  remove(connection: Connection): void {
    const rest = this.of(connection.userId).filter(own => own !== connection);
    if (rest.length > 0) this.byUser.set(connection.userId, rest);
    else this.byUser.delete(connection.userId);
  }
}
