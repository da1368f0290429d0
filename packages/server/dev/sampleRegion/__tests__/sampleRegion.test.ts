import { metresBetween, POI_CATEGORIES } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { importSampleRegion, samplePlace } from '..';
import { newRider } from '../../testing/riders';
import { startTestServer } from '../../testing/servers/testServer';

const server = await startTestServer();
const { db, maps } = server.context;
await importSampleRegion(server.context);
const stops = await db.selectFrom('pois').selectAll().execute();

test('the app is told where the island is', async () => {
  const { body } = await (await newRider(server)).api.get('/region');
  expect(body.name).toBe('Isle of Merrow');
  expect(metresBetween(body.centre, samplePlace('Ashmoor'))).toBeLessThan(2000);
});

test('it has forty stops, of every category', () => {
  expect(stops).toHaveLength(40);
  expect(new Set(stops.map(stop => stop.category))).toEqual(
    new Set(POI_CATEGORIES)
  );
});

test('one route can visit every stop, by ferry where it must', async () => {
  const { notes } = await maps.plan({ waypoints: stops, roads: 'quiet' });
  expect(notes.map(note => note.kind)).toContain('ferry');
});

test('its roundabout is one cue, with the exit and the road beyond', async () => {
  const { steps } = await maps.plan({
    roads: 'direct',
    waypoints: [samplePlace('Port Merrow'), samplePlace('Ashmoor')],
  });
  expect(steps.slice(1, -1)).toMatchObject([
    { manoeuvre: 'roundabout', exit: 2, roadName: 'Ashmoor Road' },
  ]);
});
