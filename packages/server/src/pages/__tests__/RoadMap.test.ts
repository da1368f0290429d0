import { moveBy } from '@softpedal/shared';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, test } from 'vitest';
import RoadMap from '../parts/RoadMap';

const RIDER = { lat: 50, lng: 8 };

const street = (name, northM) => ({
  name,
  roadClass: 'street',
  points: [-200, 200].map(eastM => moveBy(RIDER, { eastM, northM })),
});
const draw = (...roads) =>
  renderToStaticMarkup(createElement(RoadMap, { centre: RIDER, roads }));
const namesOn = map =>
  [...map.matchAll(/>([^>]+)<\/text>/g)].map(([, name]) => name);

test('north is up', () => {
  expect(draw(street(null, 100))).toContain('M-200,-100 200,-100');
});

test('a road in several pieces is named once', () => {
  const map = draw(street('Mill Lane', 100), street('Mill Lane', -100));
  expect(namesOn(map)).toEqual(['Mill Lane']);
});

test('a name covers neither the marker nor another name', () => {
  const map = draw(
    street('Quay', 0),
    street('Mill Lane', 100),
    street('Back Lane', 110)
  );
  expect(namesOn(map)).toEqual(['Mill Lane']);
});

test("a road's name stays text", () => {
  expect(namesOn(draw(street('<a> & b', 100)))).toEqual(['&lt;a&gt; &amp; b']);
});
