// Inputs that are cheap to send and could be dear to handle, for tests and for
// the `neighbours` benchmark.

import { crc32, deflateSync } from 'node:zlib';
import {
  encodeLine,
  LIMITS,
  MINUTE_MS,
  SAMPLE_INTERVAL_MS,
  SECOND_MS,
  type LatLng,
  type Sample,
} from '@softpedal/shared';
import { wavBytes } from '../media';

export const SPOT: LatLng = { lat: 50.7, lng: -1.29 };

/** A line that goes to and fro between two spots a metre apart. */
export function alternatingLine(count: number, { lat, lng } = SPOT): string {
  return encodeLine(
    Array.from({ length: count }, (_, index) => ({
      lat: lat + (index % 2) * 1e-5,
      lng,
    }))
  );
}

/** They begin on a full minute, and the last is in the past. */
export function samplesEvery(
  ms: number,
  count: number,
  placeOf: (index: number) => LatLng = () => SPOT
): Sample[] {
  const from = Math.floor((Date.now() - count * ms) / MINUTE_MS) * MINUTE_MS;
  return Array.from({ length: count }, (_, index) => ({
    t: from + index * ms,
    speedKmh: 0,
    hidden: false,
    ...placeOf(index),
  }));
}

/** Twelve hours of a fix that jumps between two sides of a road. */
export function zigzagSamples(): Sample[] {
  return samplesEvery(SAMPLE_INTERVAL_MS, 8640, index => ({
    lat: SPOT.lat + (index % 2) * 4e-5,
    lng: SPOT.lng + index * 1e-9,
  }));
}

/** One a second for as long as a track may last, northwards at 20 km/h. */
export function longestTrack(): Sample[] {
  return samplesEvery(SECOND_MS, LIMITS.trackHours * 3600, index => ({
    lat: SPOT.lat + index * 5e-5,
    lng: SPOT.lng,
  }));
}

/** A second of sound, and then 15 MB of chunks that hold nothing. */
export function wavOfEmptyChunks(): Buffer {
  const chunks = Buffer.alloc(14_800_000, 'JUNK\0\0\0\0');
  const wav = Buffer.concat([wavBytes(1), chunks]);
  wav.writeUInt32LE(wav.length - 8, 4);
  return wav;
}

export function nestedGpx(levels: number): Buffer {
  return Buffer.from(`<gpx>${'<a>'.repeat(levels)}`);
}

function pngChunk(name: string, content: Buffer): Buffer {
  const chunk = Buffer.alloc(content.length + 12);
  chunk.writeUInt32BE(content.length);
  chunk.write(name, 4);
  content.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A black square in 16-bit colour. `side` is a multiple of eight. */
export function interlacedPng(side: number): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(side, 0);
  header.writeUInt32BE(side, 4);
  header.writeUInt8(16, 8); // Bits a channel
  header.writeUInt8(2, 9); // Red, green and blue
  header.writeUInt8(1, 12); // Interlaced
  const rowsOfAllPasses = (side * 15) / 8;
  const pixels = Buffer.alloc(side * side * 6 + rowsOfAllPasses);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(pixels, { level: 1 })),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}
