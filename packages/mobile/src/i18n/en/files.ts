export const files = {
  import: 'Import a file',
  reading: 'Reading the file…',
  pickAnother: 'Choose another file',
  ridden: 'Ridden {{date}}, {{time}}',
  rideHint:
    'As a ride it counts once, in the week you rode it, even if your phone recorded it too. Stretches by car or train are left out.',
  planFull:
    'Your plan has no room for another ride. A new one stays “Not saved”, and does not count towards your goals.',
  addAsRide: 'Add as a ride',
  added: 'Ride added',
  duplicate: 'You already had this ride. It counts once.',
  useAsRoute: 'Use as a route',
  parts: {
    message: 'This file holds several separate routes.',
    unnamed: 'Route {{number}}',
    all: 'Join them as one route',
  },
  send: {
    title: 'Send to bike computer',
    detail: 'Garmin, Wahoo, Karoo and others',
    hint: 'Then choose your bike computer’s app. It passes the route on at its next sync.',
    fit: {
      title: 'FIT course',
      detail: 'With turns and stops. Best for most units',
    },
    tcx: {
      title: 'TCX course',
      detail: 'With turns and stops, for older units',
    },
    gpx: { title: 'GPX track', detail: 'Line and stops only, for any app' },
  },
};
