import type { Area } from '..';

export const notificationArea: Area = { open: [], signedIn: [] };
