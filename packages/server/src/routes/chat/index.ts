import type { Area } from '..';

export const chatArea: Area = { open: [], signedIn: [] };
