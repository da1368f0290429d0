// A first pass over an extract, for what the rest of an import needs: the
// region's extent, its name, its towns and its mini-roundabouts.

import path from 'node:path';
import type { Bounds, LatLng } from '@softpedal/shared';
import { OperatorError } from '../../../helpers/errors';
import { boundsOf, centreOf, cornersOf } from '../bounds';
import { readFeatures, type Feature } from './readFeatures';
import { roadClassOf } from './tags';
import { createTownFinder, largestTown, type TownFinder } from './towns';

const REGION_PLACES = /^(island|county|region|province|state|country)$/;
const MIN_OVERLAP = 0.5;

export interface Survey {
  pbfPath: string;
  name: string;
  bounds: Bounds;
  /** A point in each square degree that has a road. */
  roadSquares: LatLng[];
  miniRoundabouts: LatLng[];
  findTown: TownFinder;
}

function squareOf({ lat, lng }: LatLng): number {
  return Math.floor(lat) * 360 + Math.floor(lng);
}

function sizeOf({ south, west, north, east }: Bounds): number {
  return Math.max(0, north - south) * Math.max(0, east - west);
}

/** From 0 for rectangles that lie apart to 1 for two that are the same. */
function overlapOf(a: Bounds, b: Bounds): number {
  const shared = sizeOf({
    south: Math.max(a.south, b.south),
    west: Math.max(a.west, b.west),
    north: Math.min(a.north, b.north),
    east: Math.min(a.east, b.east),
  });
  return shared && shared / (sizeOf(a) + sizeOf(b) - shared);
}

function outlineThatFits(areas: Feature[], roads: Bounds): Feature | undefined {
  return areas
    .map(area => ({ area, overlap: overlapOf(boundsOf(area.points), roads) }))
    .filter(({ overlap }) => overlap >= MIN_OVERLAP)
    .sort((a, b) => b.overlap - a.overlap)[0]?.area;
}

function regionAtMiddle(areas: Feature[], roads: Bounds): Feature | undefined {
  const middle = centreOf(roads);
  return areas.find(({ type, tags, points }) => {
    const { lat, lng } = centreOf(boundsOf(points));
    return (
      type === 'node' &&
      REGION_PLACES.test(tags.place ?? '') &&
      Math.abs(lat - middle.lat) <= (roads.north - roads.south) / 4 &&
      Math.abs(lng - middle.lng) <= (roads.east - roads.west) / 4
    );
  });
}

export async function surveyExtract(pbfPath: string): Promise<Survey> {
  const areas: Feature[] = [];
  // Only roads count, since ferry lines reach far beyond an extract.
  let bounds: Bounds | null = null;
  const roadSquares = new Map<number, LatLng>();
  const miniRoundabouts: LatLng[] = [];
  for await (const features of readFeatures(pbfPath)) {
    for (const feature of features) {
      const { type, tags, points } = feature;
      if (type === 'way' && roadClassOf(tags)) {
        bounds = boundsOf(bounds ? [...points, ...cornersOf(bounds)] : points);
        for (const point of points) roadSquares.set(squareOf(point), point);
      }
      if (tags.highway === 'mini_roundabout') miniRoundabouts.push(...points);
      if (tags.name && (tags.place || tags.boundary === 'administrative')) {
        areas.push(feature);
      }
    }
  }
  if (!bounds) {
    throw new OperatorError(`${path.basename(pbfPath)} holds no roads.`);
  }

  const namesake =
    outlineThatFits(areas, bounds) ??
    regionAtMiddle(areas, bounds) ??
    largestTown(areas);
  return {
    pbfPath,
    name: namesake?.tags.name ?? path.basename(pbfPath, '.osm.pbf'),
    bounds,
    roadSquares: [...roadSquares.values()],
    miniRoundabouts,
    findTown: createTownFinder(areas, centreOf(bounds)),
  };
}
