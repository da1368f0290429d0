import type { Area } from '..';
import { gpxRoutes } from './gpx';
import { regionRoutes } from './region';
import { routeRoutes } from './routes';

export const mapArea: Area = {
  open: [],
  signedIn: [regionRoutes, routeRoutes, gpxRoutes],
};
