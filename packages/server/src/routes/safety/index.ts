import type { Area } from '..';

export const safetyArea: Area = { open: [], signedIn: [] };
