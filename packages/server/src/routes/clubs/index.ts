import type { Area } from '..';
import { groupRoutes } from './groups';
import { inviteRoutes, openInviteRoutes } from './invites';
import { memberRoutes } from './members';

export const clubArea: Area = {
  open: [openInviteRoutes],
  signedIn: [groupRoutes, inviteRoutes, memberRoutes],
};
