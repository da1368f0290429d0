// What can go wrong in a group.

export const GROUP_ERRORS = {
  removed_from_group: 403,
  group_owner: 403,
  invite_unknown: 404,
  last_admin: 409,
  too_many_groups: 409,
  invite_expired: 410,
} as const;
