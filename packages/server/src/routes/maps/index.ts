import type { Area } from '..';
import { fileRoutes } from './files';
import { placeRoutes } from './places';
import { regionRoutes } from './region';
import { routeRoutes } from './routes';
import { stopRoutes } from './stops';
import { wayRoutes } from './ways';

export const mapArea: Area = {
  open: [],
  signedIn: [
    regionRoutes,
    routeRoutes,
    fileRoutes,
    placeRoutes,
    stopRoutes,
    wayRoutes,
  ],
};
