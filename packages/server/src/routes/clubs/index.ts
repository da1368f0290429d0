import type { Area } from '..';

export const clubArea: Area = { open: [], signedIn: [] };
