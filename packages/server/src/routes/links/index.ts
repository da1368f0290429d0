import type { Area } from '..';
import { calendarFeedRoutes, calendarLinkRoutes } from './calendar';
import { followLinkRoutes, followPageRoutes } from './followMe';
import { rideLinkRoutes, ridePageRoutes } from './rideLink';

export const linkArea: Area = {
  open: [calendarFeedRoutes, followPageRoutes, ridePageRoutes],
  signedIn: [calendarLinkRoutes, followLinkRoutes, rideLinkRoutes],
};
