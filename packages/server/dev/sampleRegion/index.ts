// The Isle of Merrow: an invented island, about 20 by 12 km, in open sea west
// of Cornwall. It lets the first run work with nothing downloaded.

import type { LatLng, Region } from '@softpedal/shared';
import type { DatabaseHolder } from '../../src/db/database';
import { newDrawing, positionOf, type Drawing } from './drawing';
import { drawLand, islandHeight } from './land';
import { importDrawnMap } from './mapFiles';
import { drawRoads, VILLAGES } from './roads';
import { drawStops } from './stops';
import { drawTown, TOWN_GATES } from './town';
import { drawVillages } from './villages';

const ORIGIN = { lat: 49.55, lng: -7.5 };
const PLACES = { 'Port Merrow': TOWN_GATES.southGate, ...VILLAGES };

/** A point on the road in the town or in one of the villages. */
export function samplePlace(name: keyof typeof PLACES): LatLng {
  return positionOf(ORIGIN, PLACES[name]);
}

function drawSampleIsland(): Drawing {
  const map = newDrawing(ORIGIN);
  drawLand(map);
  drawTown(map);
  drawVillages(map, drawRoads(map));
  drawStops(map);
  return map;
}

export function importSampleRegion(store: DatabaseHolder): Promise<Region> {
  return importDrawnMap(store, {
    name: 'isle-of-merrow',
    drawing: drawSampleIsland(),
    terrain: islandHeight,
  });
}
