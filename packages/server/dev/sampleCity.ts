// Gridley: an invented city with no villages and no coast, to try routing on. It
// has one-way streets, main roads, a cobbled old town, and a river with a gravel
// towpath, a ferry and few bridges.

import type { LatLng, Region } from '@softpedal/shared';
import type { DatabaseHolder } from '../src/db/database';
import {
  newDrawing,
  positionOf,
  type Drawing,
  type Spot,
  type Tags,
} from './sampleRegion/drawing';
import { importDrawnMap } from './sampleRegion/mapFiles';

const ORIGIN = { lat: 45.5, lng: -20.5 };
const BLOCK_M = 250;
/** In blocks from the middle. The river runs just north of its row. */
const RIVER_ROW = 6;
const OLD_TOWN = 4;
const FERRY_COLUMN = 5;
const MAIN_ROAD = { highway: 'primary', maxspeed: '50', cycleway: 'lane' };
const HOURS = ['Mo-Su 08:00-18:00', 'Mo-Fr 07:00-15:00', 'Mo-Su 15:00-23:00'];

/** The streets wander a little, so that no two ways round are equally long. */
function crossing(column: number, row: number): Spot {
  return [
    column * BLOCK_M + 45 * Math.sin(row * 0.7 + column * 1.3),
    row * BLOCK_M + 45 * Math.sin(column * 0.6 + row * 1.7),
  ];
}

export function cityCrossing(column: number, row: number): LatLng {
  return positionOf(ORIGIN, crossing(column, row));
}

/** Of street number `street`, for the block that starts at `along`. */
function streetTags(street: number, along: number): Tags {
  if (street % 12 === 0) return MAIN_ROAD;
  if (street % 4 === 0) return { highway: 'tertiary' };
  const isOld = Math.max(Math.abs(street), Math.abs(along)) <= OLD_TOWN;
  return {
    highway: 'residential',
    surface: isOld ? 'sett' : 'asphalt',
    oneway: ['no', 'yes', 'no', '-1'].at(street % 4) ?? 'no',
  };
}

function drawBlock(map: Drawing, column: number, row: number): void {
  const here = crossing(column, row);
  const eastward = [here, crossing(column + 1, row)];
  const northward = [here, crossing(column, row + 1)];
  const street = `${row < 0 ? 'South' : 'North'} ${Math.abs(row)} Street`;
  const avenue = `${column < 0 ? 'West' : 'East'} ${Math.abs(column)} Avenue`;
  if (row === RIVER_ROW) {
    map.way(eastward, { highway: 'cycleway', surface: 'gravel' });
  } else {
    map.way(eastward, { ...streetTags(row, column), name: street });
  }
  if (row !== RIVER_ROW || column % 8 === 0) {
    map.way(northward, { ...streetTags(column, row), name: avenue });
  } else if (column === FERRY_COLUMN) {
    map.way(northward, { route: 'ferry', bicycle: 'yes', duration: '00:02' });
  }
}

/** Boulevards cut across the grid, so that the shortest way is often a main road. */
function drawBoulevards(map: Drawing, column: number, row: number): void {
  for (const slant of [-1, 1]) {
    if (row === RIVER_ROW || (column - slant * row) % 24 !== 0) continue;
    map.way(
      [crossing(column, row), crossing(column + slant, row + 1)],
      MAIN_ROAD
    );
  }
}

function drawPlaces(map: Drawing, column: number, row: number): void {
  const [east, north] = crossing(column, row);
  if (column % 7 === 0 && row % 5 === 0) {
    const hours = HOURS[Math.abs(column + row) % 5];
    map.node([east + 80, north + 25], {
      amenity: 'cafe',
      name: `Café ${column}/${row}`,
      ...(hours && { opening_hours: hours }),
    });
  }
  if (column % 9 === 0 && row % 9 === 0) {
    map.node([east + 120, north + 120], {
      place: 'suburb',
      name: `Ward ${column}/${row}`,
    });
  }
}

export function importSampleCity(
  store: DatabaseHolder,
  widthM = 32_000
): Promise<Region> {
  const map = newDrawing(ORIGIN);
  const edge = Math.round(widthM / BLOCK_M / 2);
  map.node([100, 100], { place: 'city', name: 'Gridley' });
  for (let column = -edge; column < edge; column++) {
    for (let row = -edge; row < edge; row++) {
      drawBlock(map, column, row);
      drawBoulevards(map, column, row);
      drawPlaces(map, column, row);
    }
  }
  return importDrawnMap(store, {
    name: 'gridley',
    drawing: map,
    // Flat in the west, and ever hillier towards the east.
    terrain: ([east, north]) =>
      100 +
      (Math.max(0, east) / 300) * Math.sin(east / 800) * Math.sin(north / 700),
  });
}
