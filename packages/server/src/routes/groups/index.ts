import type { Area } from '..';
import { goalRoutes } from './goals';
import { groupRoutes } from './groups';
import { inviteRoutes, openInviteRoutes } from './invites';
import { memberRoutes } from './members';
import { postRoutes } from './posts';
import { reportRoutes } from './reports';

export const groupArea: Area = {
  open: [openInviteRoutes],
  signedIn: [
    goalRoutes,
    groupRoutes,
    inviteRoutes,
    memberRoutes,
    postRoutes,
    reportRoutes,
  ],
};
