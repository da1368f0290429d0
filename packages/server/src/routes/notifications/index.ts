import type { Area } from '..';
import { notificationRoutes } from './notifications';

export const notificationArea: Area = {
  open: [],
  signedIn: [notificationRoutes],
};
