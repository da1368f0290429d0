// Decodes Bluetooth's Cycling Power Measurement. It is little-endian, and its
// flags say which fields follow the watts.

export interface Revolutions {
  count: number;
  /** In ticks of the sensor's own clock, which wraps at 65,536. */
  lastAt: number;
}

export interface PowerPacket {
  /** Below zero when the rider pedals backwards. */
  powerW: number;
  crank?: Revolutions;
}

const HEADER_BYTES = 4;

/** In the order in which they follow the header. */
const OPTIONAL_FIELDS = [
  { name: 'balance', flag: 1 << 0, bytes: 1 },
  { name: 'torque', flag: 1 << 2, bytes: 2 },
  { name: 'wheel', flag: 1 << 4, bytes: 6 },
  { name: 'crank', flag: 1 << 5, bytes: 4 },
  { name: 'extremeForces', flag: 1 << 6, bytes: 4 },
  { name: 'extremeTorques', flag: 1 << 7, bytes: 4 },
  { name: 'extremeAngles', flag: 1 << 8, bytes: 3 },
  { name: 'topDeadSpot', flag: 1 << 9, bytes: 2 },
  { name: 'bottomDeadSpot', flag: 1 << 10, bytes: 2 },
  { name: 'energy', flag: 1 << 11, bytes: 2 },
] as const;

/** Null for a packet that is shorter than its flags promise. */
export function decodePower(bytes: Uint8Array): PowerPacket | null {
  if (bytes.length < HEADER_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (offset: number): number => view.getUint16(offset, true);
  const flags = u16(0);
  const packet: PowerPacket = { powerW: view.getInt16(2, true) };

  let at = HEADER_BYTES;
  for (const field of OPTIONAL_FIELDS.filter(({ flag }) => flags & flag)) {
    if (at + field.bytes > bytes.length) return null;
    if (field.name === 'crank')
      packet.crank = { count: u16(at), lastAt: u16(at + 2) };
    at += field.bytes;
  }
  return packet;
}
