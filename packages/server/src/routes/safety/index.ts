import type { Area } from '..';
import { contactRoutes } from './contacts';
import { followRoutes } from './follows';
import { linkRoutes } from './links';
import { riderRoutes } from './riders';
import { sosRoutes } from './sos';
import { zoneRoutes } from './zones';

export const safetyArea: Area = {
  open: [linkRoutes],
  signedIn: [riderRoutes, followRoutes, zoneRoutes, contactRoutes, sosRoutes],
};
