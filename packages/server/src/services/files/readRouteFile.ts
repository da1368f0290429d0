// Finds the route that a file describes. This is a task for a worker.

import { readFile } from 'node:fs/promises';
import {
  decodeLine,
  LIMITS,
  type FilePart,
  type ImportedRoute,
  type ImportQuery,
  type LatLng,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { ApiError } from '../../helpers/errors';
import { lengthOf } from '../maps/lines/length';
import type { GivenLine } from '../maps/lines/givenLine';
import { thin } from '../maps/lines/points';
import { thumbnailOf } from '../routes/thumbnail';
import { lineFromPieces } from './lineFromPieces';
import { joinParts, partAt, partsOf, type Part } from './parts';
import { placeTurns } from './placeTurns';
import { noLineInFile, parseFile } from './read/parseFile';
import { samplesOf } from './rides/samplesOf';

const MOST_PARTS_LISTED = 50;
/** Points that lie further apart than this on average do not trace a road. */
const SPARSE_M = 500;

/** The path of an uploaded file, and what to take from it. */
export interface FileToImport extends ImportQuery {
  file: string;
}

interface RouteInFile extends Pick<
  ImportedRoute,
  'name' | 'waypoints' | 'riddenAt'
> {
  line: GivenLine;
}

function describePart({ lines, pieces }: Part): FilePart {
  const distanceM = pieces.reduce((sum, piece) => sum + lengthOf(piece), 0);
  return {
    name: lines[0]?.name,
    distanceM: Math.round(distanceM),
    thumbnail: thumbnailOf(pieces.flat()),
  };
}

function choosePart(parts: Part[], { part }: ImportQuery): Part {
  if (typeof part === 'number') return partAt(parts, part);
  const count = parts.length;
  if (part === 'all' || count < 2) return joinParts(parts);
  throw new ApiError(
    'gpx_separate_routes',
    `The file holds ${count} separate routes. Choose with ?part=0 and so on, or ?part=all.`,
    { count, parts: parts.slice(0, MOST_PARTS_LISTED).map(describePart) }
  );
}

function waypointsOf({ lines }: Part, points: LatLng[]): LatLng[] | undefined {
  const lengthM = lengthOf(points);
  const isSparse = lengthM / (points.length - 1) > SPARSE_M;
  const isBare = lines.every(line => line.isGpxRoute && !line.hasShape);
  if (!isSparse || !isBare) return undefined;
  if (points.length <= LIMITS.waypoints) return points;
  // Thinning keeps both ends as well.
  return thin(points, lengthM / (LIMITS.waypoints - 2));
}

export async function readRouteFile(
  { clock }: TaskContext,
  { file, ...query }: FileToImport
): Promise<RouteInFile> {
  const contents = await parseFile(await readFile(file));
  const part = choosePart(partsOf(contents.lines), query);
  const line = lineFromPieces(part.pieces);
  if (!line.polyline) throw noLineInFile();

  const points = decodeLine(line.polyline);
  const turns = part.lines.flatMap(({ turns }) => turns);
  const [first, second] = part.lines;
  const [firstSample] = samplesOf(part.lines, clock.now());
  return {
    name: second
      ? (contents.name ?? first?.name)
      : (first?.name ?? contents.name),
    line: { ...line, steps: placeTurns(turns, points) },
    waypoints: waypointsOf(part, points),
    riddenAt: firstSample && new Date(firstSample.t).toISOString(),
  };
}
