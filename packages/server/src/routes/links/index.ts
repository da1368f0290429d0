import type { Area } from '..';
import { calendarFeedRoutes, calendarLinkRoutes } from './calendar';
import { followLinkRoutes, followPageRoutes } from './followMe';
import { profilePageRoutes } from './profileLink';
import { rideLinkRoutes, ridePageRoutes } from './rideLink';
import { sosPageRoutes } from './sosLink';

export const linkArea: Area = {
  open: [
    calendarFeedRoutes,
    followPageRoutes,
    profilePageRoutes,
    ridePageRoutes,
    sosPageRoutes,
  ],
  signedIn: [calendarLinkRoutes, followLinkRoutes, rideLinkRoutes],
};
