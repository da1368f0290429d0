import type { Area } from '..';
import { contactRoutes } from './contacts';
import { followRoutes } from './follows';
import { riderRoutes } from './riders';
import { sosRoutes } from './sos';
import { zoneRoutes } from './zones';

export const safetyArea: Area = {
  open: [],
  signedIn: [riderRoutes, followRoutes, zoneRoutes, contactRoutes, sosRoutes],
};
