// Reads a FIT, TCX or GPX file, telling them apart by their contents.

import { ApiError } from '../../../helpers/errors';
import type { FileContents, FileLine } from './contents';
import { isFit } from './decodeFit';
import { parseFit } from './fit';
import { gpxReader } from './gpx';
import { tcxReader } from './tcx';
import { parseXml } from './xml';

const READERS_BY_ROOT = new Map([
  ['gpx', gpxReader],
  ['TrainingCenterDatabase', tcxReader],
]);

export function noLineInFile(): ApiError {
  return new ApiError('gpx_empty', 'The file holds no track or route.');
}

/** A device with no fix may write (0, 0). */
function withRealPoints(line: FileLine): FileLine {
  const pieces = line.pieces
    .map(piece => piece.filter(({ lat, lng }) => lat !== 0 || lng !== 0))
    .filter(piece => piece.length > 0);
  return { ...line, pieces };
}

/** It gives at least one line, each of two points or more. */
export async function parseFile(
  file: Buffer<ArrayBuffer>
): Promise<FileContents> {
  const { name, ...contents } = isFit(file)
    ? await parseFit(file)
    : parseXml(file, READERS_BY_ROOT);
  const lines = contents.lines
    .map(withRealPoints)
    .filter(({ pieces }) => pieces.length > 1 || pieces[0]?.[1]);
  if (lines.length === 0) throw noLineInFile();
  // Where a file has both, its route is the track's few planning points.
  const tracks = lines.filter(line => !line.isGpxRoute);
  return { name, lines: tracks.length > 0 ? tracks : lines };
}
