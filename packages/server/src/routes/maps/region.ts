// The area that this server's map covers.

import { Router } from 'express';
import type { Context } from '../../context';
import {
  currentRegion,
  refuseWithoutMap,
  toRegion,
} from '../../services/maps/region';

export function regionRoutes(context: Context): Router {
  return Router().get('/region', async (_request, response) => {
    const region = (await currentRegion(context)) ?? refuseWithoutMap();
    response.json(toRegion(region));
  });
}
