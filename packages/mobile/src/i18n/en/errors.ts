export const errors = {
  unreachable: "Can't connect",
  not_written: 'Your phone could not save the file. It may be full.',
  unexpected: 'Something went wrong. Try again.',
  invalid_input: 'Something here is not valid. Check it and try again.',
  unauthorized: 'Sign in again to continue.',
  tier_limit: 'Your plan has no room for more.',
  forbidden: 'You may not do that.',
  not_found: 'This is no longer available.',
  id_taken: 'That could not be saved. Try again.',
  too_large: 'That is too large to send.',
  rate_limited: 'Too many tries. Try again in {{minutes}} min.',
  server_error: 'The server had a problem. Try again.',
  unavailable: 'The server is not available right now. Try again shortly.',

  wrong_code: 'That code is wrong or has expired.',
  account_suspended:
    'This account is suspended. To ask about it, write to {{supportEmail}}.',
  invitation_needed:
    'New riders need an invitation here. Ask someone in your group for one.',
  wrong_passkey: 'That passkey was not accepted. Sign in by e-mail instead.',
  passkey_not_added: 'The passkey could not be added. Try again.',
  too_many_passkeys: 'Remove a passkey before you add another.',
  too_many_sensors: 'Forget a sensor before you pair another.',
  receipt_refused: 'The store did not confirm this purchase.',
  purchase_taken: 'This purchase belongs to another Softpedal account.',
  store_unavailable: 'The store cannot be reached. Your plan is unchanged.',
  mail_unavailable: 'The e-mail could not be sent. Try again shortly.',

  cannot_message: 'You cannot message this rider.',
  last_channel: 'A group needs at least one channel.',
  too_many_channels: 'Delete a channel before you add another.',

  removed_from_group:
    'You were removed from this group. Ask an admin for a new invite.',
  group_owner: "Only the group's owner can do that.",
  invite_unknown:
    'This invite is mistyped or was reset. Check it, or ask for a new one.',
  invite_expired: 'This invite has expired. Ask for a new one.',
  last_admin: 'Make someone else an admin first.',
  too_many_groups: 'You own 20 groups already. Delete one or hand it on first.',

  photo_too_large: 'A photo can be up to 15 MB and 110 megapixels.',
  voice_too_long: 'A voice message can be up to 2 minutes long.',
  unsupported_media: 'This kind of file cannot be sent.',
  bad_range: 'The file could not be loaded. Try again.',

  regroup_limit: 'Remove a regroup point before you drop another.',
  ride_in_sos: 'A rider on this ride has an SOS that is not cleared yet.',
  ride_full: 'This ride is full.',
  ride_over: 'This ride is over.',
  ride_started: 'This ride has already started.',
  rider_declined: 'They have said that they cannot go.',
  route_not_shared: 'Its owner has not shared this route. Choose another.',
  pace_group_limit: 'A ride can have up to six pace groups.',
  track_too_long: 'A recording can be up to 48 hours long.',

  waypoint_off_map:
    'Waypoint {{waypoint}} is too far from a road we know. The map covers {{area}}.',
  no_route: 'There is no way to ride to waypoint {{waypoint}}. Move it.',
  route_too_long: 'This route is too long. Split it in two.',
  gpx_empty:
    'This file holds no route or track. An indoor ride has no positions.',
  gpx_broken:
    'This file is damaged, or is not a FIT, TCX or GPX file. If it is a zip, unpack it first.',
  gpx_separate_routes: 'This file holds {{count}} separate routes.',
  gpx_too_large: 'A file can be up to 25 MB.',
  gpx_only_waypoints:
    'This file holds only a few waypoints, and our map has no way through them. Export it as a track instead.',
  gpx_no_recording: 'This file holds a route, but no recorded ride.',
  no_map: 'This server has no map yet. You can still import a GPX file.',
  routing_unavailable: 'Routing is restarting. Try again in a moment.',

  unblock_first: 'Unblock this rider first.',
  zone_limit: 'Maximum five zones',
  contact_limit: 'You can have up to ten emergency contacts.',
  link_expired: 'This link has expired.',
};
