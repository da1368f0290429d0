// What can go wrong with a ride.

export const RIDE_ERRORS = {
  pace_group_limit: 409,
  regroup_limit: 409,
  ride_full: 409,
  ride_in_sos: 409,
  ride_over: 409,
  ride_started: 409,
  rider_declined: 409,
  route_not_shared: 403,
  track_too_long: 422,
} as const;
