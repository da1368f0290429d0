// Groups, which riders also call clubs.

import type { SpeedRange } from '../routes/estimate';

export type GroupRole = 'admin' | 'member';
export type GroupVisibility = 'public' | 'private';

export interface PaceBand extends SpeedRange {
  name: string;
}

export interface Group {
  id: string;
  name: string;
  description: string;
  visibility: GroupVisibility;
  ownerId: string;
  paceBands: PaceBand[];
  timeZone: string;
  memberCount: number;
  myRole: GroupRole | null;
  /** For admins only. */
  inviteCode?: string;
}
