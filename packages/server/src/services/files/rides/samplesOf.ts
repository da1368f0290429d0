// Turns a file's recording into samples, as a phone would have sent them.

import { kmhBetween, roundTo, SECOND_MS, type Sample } from '@softpedal/shared';
import { withBelievableTimes } from '../../tracks/times';
import { withoutFalseZeros } from '../cleanPiece';
import { toSpeedKmh, type FileLine, type Piece } from '../read/contents';

/** Closer than a phone records. More would only cost time and space. */
const SAMPLE_EVERY_MS = 3 * SECOND_MS;

/** Keeps both ends. */
function spacedOut(piece: Piece): Piece {
  let keptT = 0;
  return piece.filter(({ t = 0 }, index) => {
    const isDue = t > 0 && Math.abs(t - keptT) >= SAMPLE_EVERY_MS;
    if (isDue) keptT = t;
    return isDue || index === piece.length - 1;
  });
}

/** In order of time. Empty unless the lines were ridden. */
export function samplesOf(lines: FileLine[], now: Date): Sample[] {
  const samples: Sample[] = [];
  const pieces = lines
    .flatMap(line => line.pieces)
    .map(withoutFalseZeros)
    .map(spacedOut);
  for (const [segment, piece] of pieces.entries()) {
    let previous: Sample | undefined;
    for (const { t, lat, lng, ele, powerW, speedKmh } of piece) {
      if (!t) continue;
      const sinceLastKmh = previous && kmhBetween(previous, { t, lat, lng });
      const kmh = speedKmh ?? toSpeedKmh(sinceLastKmh) ?? 0;
      previous = {
        t,
        lat: roundTo(lat, 7),
        lng: roundTo(lng, 7),
        ele: ele && roundTo(ele, 1),
        speedKmh: roundTo(kmh, 1),
        powerW,
        segment,
        hidden: false,
      };
      samples.push(previous);
    }
  }
  // Planners date a course's points from the moment of its export on.
  const ridden = withBelievableTimes(samples, now).filter(
    ({ t }) => t <= now.getTime()
  );
  return ridden.length > 1 ? ridden : [];
}
