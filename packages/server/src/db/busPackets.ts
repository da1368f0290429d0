// NOTIFY refuses 8,000 bytes, so a batch of events travels in numbered packets.
// The database's own `publish` function writes such packets too.

import type { BusEvent } from './busEvents';

export const BUS_CHANNEL = 'softpedal';

const PIECE_LENGTH = 7800;

/** Each packet is the sender, how many more follow, and a piece of the batch. */
export function toPackets(senderId: string, events: BusEvent[]): string[] {
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from({ length: count }, (_, index) => {
    const piece = text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
    return `${senderId} ${count - index - 1} ${piece}`;
  });
}

/**
 * Gives another instance's events when their last packet comes. A batch is
 * one transaction, so its packets arrive together and in order.
 */
export function createPacketReader(
  ownId: string
): (packet: string) => BusEvent[] {
  const pieces: string[] = [];
  return packet => {
    if (packet.startsWith(ownId)) return [];
    const [, following, piece = ''] = packet.split(' ');
    pieces.push(piece);
    if (following !== '0') return [];
    const text = pieces.splice(0).join('');
    return JSON.parse(Buffer.from(text, 'base64').toString());
  };
}
