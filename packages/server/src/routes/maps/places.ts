// Address search, and the name of a point on the map.

import {
  optionalPoint,
  placeQuery,
  pointQuery,
  asSinglePage,
  type PointLabel,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { takeTurn } from '../../middleware/takeTurn';
import { labelAt } from '../../services/places/label';
import { searchPlaces } from '../../services/places/search/search';

export function placeRoutes(context: Context): Router {
  const router = Router();

  router.get('/places', takeTurn, async ({ query }, response) => {
    const { q, ...near } = placeQuery.parse(query);
    const places = await searchPlaces(context, q, optionalPoint(near));
    response.json(asSinglePage(places));
  });

  router.get('/places/label', async ({ query }, response) => {
    const label = await labelAt(context, pointQuery.parse(query));
    response.json({ label } satisfies PointLabel);
  });

  return router;
}
