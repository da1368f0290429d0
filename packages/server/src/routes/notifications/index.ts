import type { Area } from '..';
import { notificationRoutes } from './notifications';
import { stopMailRoutes } from './stopMail';

export const notificationArea: Area = {
  open: [stopMailRoutes],
  signedIn: [notificationRoutes],
};
