// What can go wrong with zones, contacts and SOS links.

export const SAFETY_ERRORS = {
  zone_limit: 409,
  contact_limit: 409,
  link_expired: 410,
} as const;
