// Decodes a Garmin Varia's packet: a header byte, then three bytes for each
// vehicle. Garmin publishes no layout, so this is what riders have observed.

export interface Vehicle {
  id: number;
  distanceM: number;
}

const VEHICLE_BYTES = 3;
/** The header's low nibble: more of this frame follows, or this ends it. */
const FRAME_PARTS = [0, 2];
const NO_DISTANCE = 0xff;
const STATUS_ID = 0xfd;

/** Null for a diagnostic or damaged packet, which says nothing about the road. */
export function decodeRadar(bytes: Uint8Array): Vehicle[] | null {
  const [header, ...body] = bytes;
  if (header === undefined || !FRAME_PARTS.includes(header & 0x0f)) return null;
  if (body.length % VEHICLE_BYTES !== 0) return null;

  const vehicles: Vehicle[] = [];
  for (let at = 0; at < body.length; at += VEHICLE_BYTES) {
    const [id = 0, distanceM = 0, speed = 0] = body.slice(
      at,
      at + VEHICLE_BYTES
    );
    // Anything else counts, since a false warning is safer than a missed car.
    const isFiller =
      distanceM === 0 &&
      speed === 0 &&
      (id === 0 || (id === STATUS_ID && at === 0));
    if (!isFiller && distanceM !== NO_DISTANCE)
      vehicles.push({ id, distanceM });
  }
  return vehicles;
}
