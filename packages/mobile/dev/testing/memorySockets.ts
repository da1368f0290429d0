// A small in-memory WebSocket server for the app's tests. It answers pings and
// keeps what phones send.

import type { LocationUpdate, ServerFrame } from '@softpedal/shared';
import type { Network, SocketListener } from '../../src/device/network';

export interface MemorySockets {
  open: Network['openSocket'];
  reports: LocationUpdate[];
  /** How many sockets have been opened in all. */
  handshakes: number;
  /** Set to false for a connection that looks open and carries nothing. */
  isAlive: boolean;
  broadcast(frame: ServerFrame): void;
  dropAll(): void;
}

export function createMemorySockets(): MemorySockets {
  const phones = new Set<SocketListener>();
  const sockets: MemorySockets = {
    reports: [],
    handshakes: 0,
    isAlive: true,
    open(_url, _protocols, phone) {
      sockets.handshakes++;
      phones.add(phone);
      Promise.resolve().then(() => phones.has(phone) && phone.onOpen());
      return {
        close: () => phones.delete(phone),
        send(text) {
          if (!sockets.isAlive) return;
          const frame = JSON.parse(text);
          if (frame.type === 'ping') phone.onMessage('{"type":"pong"}');
          else sockets.reports.push(frame);
        },
      };
    },
    broadcast: frame =>
      phones.forEach(phone => phone.onMessage(JSON.stringify(frame))),
    dropAll: () => [...phones].forEach(phone => phone.onClose()),
  };
  return sockets;
}
