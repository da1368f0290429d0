import type { Area } from '..';

export const mediaArea: Area = { open: [], signedIn: [] };
