// Routes and places on the Isle of Wight, and GPX files as other apps write
// them. They share this file because importing the island is slow.

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeLine, turnsOf } from '@softpedal/shared';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { newRider } from '../../../../dev/testing/riders';
import {
  exportRoute,
  importRoute,
  savedRoute,
} from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { importRegion } from '../../../services/maps/import/importRegion';
import { labelAt } from '../../../services/places/label';

const { REAL_DATA_DIR } = process.env;
const SLOW_MS = 600_000;

// When every test is skipped no hook runs, so nothing would drop its database.
const server = REAL_DATA_DIR && (await startTestServer());
const rider = server && (await newRider(server));

const errorOf = (value, expected) => Math.abs(value / expected - 1);

async function importFile(name) {
  const file = await readFile(path.join(REAL_DATA_DIR, 'gpx', `${name}.gpx`));
  return (await importRoute(rider, file)).body;
}

async function loopLengths(distanceM) {
  const { body } = await rider.api.post('/routes/loops').send({
    start: { lat: 50.7003, lng: -1.2945 },
    distanceM,
    startsAt: '2027-01-09T09:00:00Z',
  });
  return body.items.map(loop => loop.distanceM);
}

describe.skipIf(!REAL_DATA_DIR)('with REAL_DATA_DIR', () => {
  beforeAll(
    () =>
      importRegion(
        server.context,
        path.join(REAL_DATA_DIR, 'map'),
        () => undefined
      ),
    SLOW_MS
  );

  describe('routes', () => {
    test('Newport to Ventnor by Godshill is about 17 km with 250 m of climb', async () => {
      const { distanceM, gainM } = await server.context.maps.plan({
        roads: 'direct',
        waypoints: [
          { lat: 50.7003, lng: -1.2925 },
          { lat: 50.634, lng: -1.254 },
          { lat: 50.595, lng: -1.206 },
        ],
      });
      expect(errorOf(distanceM, 17_000)).toBeLessThan(0.1);
      expect(errorOf(gainM, 250)).toBeLessThan(0.1);
    });

    test(
      '99% of 200 seeded pairs of road points route',
      async () => {
        const roads = await server.context.db
          .selectFrom('streets')
          .select('polyline')
          .execute();
        const points = roads
          .map(road => road.polyline)
          .sort()
          .map(line => decodeLine(line)[0]);
        const point = fc
          .noBias(fc.nat(points.length - 1))
          .map(index => points[index]);
        const refused = [];
        for (const waypoints of fc.sample(fc.tuple(point, point), {
          seed: 1,
          numRuns: 200,
        })) {
          const { body } = await rider.api
            .post('/routes/plan')
            .send({ waypoints });
          if (body.error) refused.push({ waypoints, ...body.error });
        }
        expect(refused.length, JSON.stringify(refused)).toBeLessThanOrEqual(2);
      },
      SLOW_MS
    );

    test.each([
      ['Ryde', 'Havenstreet', 'Newport'],
      ['Niton', 'Chale', 'Shorwell'],
      ['Shorwell', 'Brighstone', 'Freshwater'],
      ['Brighstone', 'Yarmouth', 'Newport'],
    ])('%s by %s to %s never turns back', async (...names) => {
      const found = await Promise.all(
        names.map(q => rider.api.get('/places').query({ q }))
      );
      const waypoints = found.map(({ body }) => body.items[0]);
      const { body } = await rider.api.post('/routes/plan').send({ waypoints });
      expect(
        body.steps.flatMap(turnsOf).map(turn => turn.manoeuvre)
      ).not.toContain('uTurn');
    });

    test('a turn 8 m after a waypoint is cued', async () => {
      const waypoints = [
        { lat: 50.6527634, lng: -1.3540855 },
        { lat: 50.6722013, lng: -1.3025142 },
        { lat: 50.6746147, lng: -1.2899398 },
        { lat: 50.7003707, lng: -1.2952039 },
      ];
      const { body } = await rider.api.post('/routes/plan').send({ waypoints });
      expect(body.steps.map(step => step.instruction)).toContain(
        'Turn left onto Sandy Lane'
      );
    });

    test(
      'asked for 120 km, no loop is far shorter',
      async () => {
        const [first, ...others] = await loopLengths(120_000);
        expect(Math.min(first, ...others)).toBeGreaterThan(108_000);
      },
      SLOW_MS
    );

    test(
      'asked for a loop longer than the island allows, a long one is offered',
      async () => {
        const [bestM] = await loopLengths(200_000);
        expect(bestM).toBeGreaterThan(130_000);
      },
      SLOW_MS
    );

    test('a gated drive that is private only to cars is ridden', async () => {
      const waypoints = [
        { lat: 50.656584, lng: -1.254626 },
        { lat: 50.657297, lng: -1.256027 },
      ];
      const { body } = await rider.api.post('/routes/plan').send({ waypoints });
      expect(body.distanceM).toBeCloseTo(152, -1);
    });
  });

  describe('files', () => {
    test.each([
      ['round-the-island', 105_387],
      ['garmin-connect-123km-stops', 123_107],
      ['opentracks-stop', 14_167],
      ['gpsvisualizer-bom', 33_636],
      ['ridewithgps-48km-waypoints', 48_251],
      ['osmand-planned-trk-and-rte-no-ele', 11_971],
      ['gpx10-rte-only-no-ele', 6683],
      ['brouter-bikerouter', 3655],
    ])('%s imports within a hundredth of %d m', async (name, lengthM) => {
      expect(errorOf((await importFile(name)).distanceM, lengthM)).toBeLessThan(
        0.01
      );
    });

    test('a file with two separate routes says so', async () => {
      expect((await importFile('gaia-two-rte-only')).error).toMatchObject({
        code: 'gpx_separate_routes',
        details: { count: 2 },
      });
    });

    test('the island’s loop gains cues, its ferry and its climb', async () => {
      const { steps, notes, gainM } = await importFile('round-the-island');
      expect(steps.map(step => step.roadName)).toContain('Military Road');
      expect(notes.filter(note => note.kind === 'ferry')).toHaveLength(1);
      expect(errorOf(gainM, 1435)).toBeLessThan(0.1);
    });

    test('the island’s loop is the same after an export and an import', async () => {
      const plan = await importFile('round-the-island');
      const file = await exportRoute(rider, (await savedRoute(rider, plan)).id);
      expect((await importRoute(rider, file.body)).body).toEqual(plan);
    });
  });

  describe('places', () => {
    test.each([
      ['5 albert rd sandown', '5 Albert Road, Sandown'],
      ['PO36 8AN', 'PO36 8AN, Sandown'],
      ['ventor', 'Ventnor'],
      ['EastCowes', 'East Cowes'],
      ['Alumbay', expect.stringMatching(/^Alum Bay(,|$)/)],
      ['Freshwaterbay', expect.stringMatching(/^Freshwater Bay(,|$)/)],
      ['Ryde IOW', 'Ryde'],
    ])('"%s" finds %s first', async (q, label) => {
      const { body } = await rider.api.get('/places').query({ q }).expect(200);
      expect(body.items[0].label).toEqual(label);
    });

    test('no village centre is labelled with another town', async () => {
      const villages = await server.context.db
        .selectFrom('places')
        .select(['label', 'lat', 'lng'])
        .where('kind', '=', 'village')
        .execute();
      const wrong = [];
      for (const { label: name, ...centre } of villages) {
        const label = await labelAt(server.context, centre);
        if (label && !label.endsWith(name)) wrong.push(`${name}: ${label}`);
      }
      expect(wrong).toEqual([]);
    });

    test('Pedallers, which is drawn as a building, is listed where it stands', async () => {
      const { body } = await rider.api
        .get('/pois?lat=50.6698&lng=-1.2109')
        .expect(200);
      expect(body.items[0]).toMatchObject({
        name: 'Pedallers',
        category: 'cafe',
      });
    });
  });
});
