import type { Area } from '..';
import { attendeeRoutes } from './attendees';
import { rideRoutes } from './rides';
import { ridingRoutes } from './riding';
import { trackRoutes } from './tracks';

export const rideArea: Area = {
  open: [],
  signedIn: [rideRoutes, attendeeRoutes, ridingRoutes, trackRoutes],
};
