import {
  mkdtemp,
  readdir,
  rename,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  encodeHgt,
  writeMapFiles,
} from '../../../../dev/sampleRegion/mapFiles';
import { startStandInServer } from '../../../../dev/standInServer';
import {
  at,
  importTinyMap,
  tinyMap,
} from '../../../../dev/testing/maps/tinyMaps';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { importRegion } from '../import/importRegion';
import { FINE_SIDE } from '../import/terrain';
import { openMaps } from '../maps';
import { currentRegion } from '../region';

const server = await startTestServer();
const { DATABASE_URL, DATA_DIR } = server.context.settings;
const EXTRACT = 'tiny-vale.osm.pbf';
const TILE = 'N50E008.hgt';
const ENDS = [at(0, 0), at(1000, 0)];
const END_TO_END = { waypoints: ENDS, roads: 'quiet' };

const roadVia =
  (...spots) =>
  map =>
    map.way([[0, 0], ...spots, [1000, 0]], { highway: 'residential' });

async function importAltered(
  alter,
  draw = roadVia(),
  report = () => undefined
) {
  const folder = await mkdtemp(path.join(tmpdir(), 'softpedal-'));
  try {
    await writeMapFiles(folder, tinyMap(draw));
    await alter(name => path.join(folder, name));
    return await importRegion(server.context, folder, report);
  } finally {
    await rm(folder, { recursive: true });
  }
}

beforeAll(() => importTinyMap(server, roadVia()));

describe('with a region in use', () => {
  const stateOfRegion = async () => ({
    region: await currentRegion(server.context),
    files: await readdir(DATA_DIR, { recursive: true }),
    streets: await server.context.db
      .selectFrom('streets')
      .selectAll()
      .execute(),
  });

  test.each([
    ['a missing tile', file => rm(file(TILE)), TILE],
    ['a tile cut short', file => truncate(file(TILE), 1000), TILE],
    ['an extract cut short', file => truncate(file(EXTRACT), 100), EXTRACT],
    ['an empty extract', file => truncate(file(EXTRACT)), EXTRACT],
    [
      'a web page saved as an extract',
      file => writeFile(file(EXTRACT), '<html>Not found</html>'),
      EXTRACT,
    ],
    ['a missing extract', file => rm(file(EXTRACT)), '.osm.pbf'],
    [
      'a second extract',
      file => writeFile(file('old.osm.pbf'), ''),
      'old.osm.pbf',
    ],
  ])('%s is named and changes nothing', async (_, alter, name) => {
    const before = await stateOfRegion();
    await expect(importAltered(alter)).rejects.toThrow(name);
    expect(await stateOfRegion()).toEqual(before);
  });

  test('a failure in the last stage changes nothing', async () => {
    const before = await stateOfRegion();
    const failLate = progress => {
      if (progress.startsWith('Loaded')) throw new Error('The disk is full');
    };
    await expect(
      importAltered(() => undefined, roadVia([500, 500]), failLate)
    ).rejects.toThrow('The disk is full');
    expect(await stateOfRegion()).toEqual(before);
  });

  test('another running instance picks up a new region', async () => {
    const other = await startStandInServer({
      DATABASE_URL,
      DATA_DIR,
      PORT: '0',
    });
    onTestFinished(other.stop);
    expect((await other.context.maps.plan(END_TO_END)).distanceM).toBeCloseTo(
      1000,
      -1
    );
    await importTinyMap(server, roadVia([0, 200], [1000, 200]));
    expect((await other.context.maps.plan(END_TO_END)).distanceM).toBeCloseTo(
      1400,
      -1
    );
  });

  test('a region of release 1.0 gains what it lacks at the next start', async () => {
    const before = await server.context.maps.plan(END_TO_END);
    const { folder } = await currentRegion(server.context);
    await rm(path.join(folder, 'quiet.tar'));
    await rm(path.join(folder, 'mini-roundabouts.json'));
    await rename(
      path.join(folder, 'direct.tar'),
      path.join(folder, 'tiles.tar')
    );
    const maps = await openMaps(server.context);
    onTestFinished(maps.close);
    expect(await maps.plan(END_TO_END)).toEqual(before);
  });
});

describe('once a map with a long ferry and a gzipped fine tile has replaced it', () => {
  let region;
  beforeAll(async () => {
    const withVoid = ([east]) => (east > 300 && east < 600 ? null : 321);
    const gzipFineTile = async file => {
      const tile = encodeHgt(at(0, 0), withVoid, FINE_SIDE);
      await rm(file(TILE));
      await writeFile(file('n50e008.hgt.gz'), gzipSync(tile));
    };
    region = await importAltered(gzipFineTile, map => {
      roadVia()(map);
      map.way(
        [
          [1000, 0],
          [150_000, 0],
        ],
        { route: 'ferry' }
      );
    });
  });

  test('the tile gives heights, also across its void', async () => {
    const { elevations } = await server.context.maps.plan(END_TO_END);
    expect(new Set(elevations)).toEqual(new Set([321]));
  });

  test('no tile was demanded for the far end of the ferry', () => {
    expect(region.bounds.east).toBeCloseTo(ENDS[1].lng, 4);
  });

  test('the files of the replaced region are removed', async () => {
    expect(await readdir(path.join(DATA_DIR, 'regions'))).toHaveLength(1);
  });
});

test('a region whose files are gone counts as none', async () => {
  await rm(path.join(DATA_DIR, 'regions'), { recursive: true });
  expect(await currentRegion(server.context)).toBeNull();
});
