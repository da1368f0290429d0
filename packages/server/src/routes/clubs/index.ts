import type { Area } from '..';
import { groupRoutes } from './groups';
import { memberRoutes } from './members';

export const clubArea: Area = {
  open: [],
  signedIn: [groupRoutes, memberRoutes],
};
