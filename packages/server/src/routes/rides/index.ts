import type { Area } from '..';

export const rideArea: Area = { open: [], signedIn: [] };
