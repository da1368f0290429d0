import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { loadExtract } from '../../../../dev/testing/features';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/testServer';
import { labelAt } from '../label';

const { REAL_DATA_DIR = '' } = process.env;
const server = await startTestServer();
const { api } = await newRider(server);

describe.skipIf(!REAL_DATA_DIR)('the Isle of Wight, from REAL_DATA_DIR', () => {
  beforeAll(async () => {
    const { name, bounds } = await loadExtract(
      server.context,
      path.resolve(REAL_DATA_DIR, 'map/isle-of-wight.osm.pbf')
    );
    await server.context.db
      .insertInto('region')
      .values({ id: randomUUID(), name, bounds: JSON.stringify(bounds) })
      .execute();
  });

  test.each([
    ['5 albert rd sandown', '5 Albert Road, Sandown'],
    ['PO36 8AN', 'PO36 8AN, Sandown'],
    ['ventor', 'Ventnor'],
    ['EastCowes', 'East Cowes'],
    ['Alumbay', expect.stringMatching(/^Alum Bay(,|$)/)],
    ['Freshwaterbay', expect.stringMatching(/^Freshwater Bay(,|$)/)],
    ['Ryde IOW', 'Ryde'],
  ])('"%s" finds %s first', async (q, label) => {
    const { body } = await api.get('/places').query({ q }).expect(200);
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
    const { body } = await api.get('/pois?lat=50.6698&lng=-1.2109').expect(200);
    expect(body.items[0]).toMatchObject({
      name: 'Pedallers',
      category: 'cafe',
    });
  });
});
