import type { Area } from '..';

export const mapArea: Area = { open: [], signedIn: [] };
