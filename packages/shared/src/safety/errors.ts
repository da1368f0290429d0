// What can go wrong with follows, zones, contacts and SOS links.

export const SAFETY_ERRORS = {
  /** The caller has blocked this rider. The blocked one is never told. */
  unblock_first: 409,
  zone_limit: 409,
  contact_limit: 409,
  link_expired: 410,
} as const;
