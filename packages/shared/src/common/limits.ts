// Every stated limit, so that the app's forms and the server agree.

const MB = 1_000_000;
const GB = 1000 * MB;

export const LIMITS = {
  nameCharacters: 80,
  descriptionCharacters: 1000,
  messageCharacters: 2000,
  voiceSeconds: 120,
  photoBytes: 15 * MB,
  photoPixels: 110_000_000,
  waypoints: 100,
  routeM: 1_000_000,
  linePoints: 50_000,
  fileBytes: 25 * MB,
  fileLevels: 64,
  samplesPerCall: 1000,
  trackHours: 48,
  attendees: 500,
  paceGroups: 6,
  regroupPointsPerRider: 10,
  ownedGroups: 20,
  zones: 5,
  contacts: 10,
  jsonBytes: MB,
  frameBytes: 16_000,
} as const;

export const TIER_LIMITS = {
  free: { rides: 100, routes: 10, storageBytes: GB },
  plus: { rides: Infinity, routes: Infinity, storageBytes: 50 * GB },
} as const;
