// What can go wrong in a group.

export const CLUB_ERRORS = {
  last_admin: 409,
  invite_expired: 410,
} as const;
