// Streams the tagged elements of an OpenStreetMap extract, with their positions.

import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import type { LatLng } from '@softpedal/shared';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../../helpers/errors';
import { boundsOf } from '../bounds';
import { PointTable } from './pointTable';

export type Tags = Partial<Record<string, string>>;

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

export interface Feature {
  type: Element['type'];
  id: number;
  tags: Tags;
  /** A node's point, a way's line, or the corners of a relation's ways. */
  points: LatLng[];
}

/** Must be handed every element in turn: later ones refer to earlier ones. */
function createLocator(): (element: Element) => LatLng[] {
  const nodes = new PointTable();
  const southWests = new PointTable();
  const northEasts = new PointTable();

  return element => {
    switch (element.type) {
      case 'node': {
        const point = { lat: element.lat, lng: element.lon };
        nodes.add(element.id, point);
        return [point];
      }
      case 'way': {
        const points = nodes.findAll(element.refs);
        if (points.length === 0) return [];
        const { south, west, north, east } = boundsOf(points);
        southWests.add(element.id, { lat: south, lng: west });
        northEasts.add(element.id, { lat: north, lng: east });
        return points;
      }
      case 'relation': {
        const wayIds = element.members
          .filter(member => member.type === 'way')
          .map(member => member.ref);
        return [...southWests.findAll(wayIds), ...northEasts.findAll(wayIds)];
      }
      default:
        // The file's header.
        return [];
    }
  };
}

/** Yields one block of the file at a time: some thousands of features. */
export async function* readFeatures(
  pbfPath: string
): AsyncGenerator<Feature[]> {
  const locate = createLocator();
  // The parser throws on bad bytes. Fed from an iterator, and not piped, that
  // reaches the loop below and does not end the process.
  const blocks: AsyncIterable<Element[]> = pipeline(
    createReadStream(pbfPath).iterator(),
    new OSMTransform({}, { readableHighWaterMark: 1 }),
    () => undefined
  );
  try {
    for await (const block of blocks) {
      const features: Feature[] = [];
      for (const element of block) {
        const { type, id, tags } = element;
        const points = locate(element);
        if (tags && points.length > 0)
          features.push({ type, id, tags, points });
      }
      yield features;
    }
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${path.basename(pbfPath)} as an OpenStreetMap extract (${(error as Error).message}).`
    );
  }
}
