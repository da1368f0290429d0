// Every link that leaves the app or the server, and what opens it.

export const APP_SCHEME = 'softpedal://';

/** `either` opens the app on a phone that has it, and a web page elsewhere. */
export const LINKS = {
  ride: { path: '/rides/:id', opens: 'app' },
  liveRide: { path: '/rides/:id/live', opens: 'app' },
  rideSummary: { path: '/rides/:id/summary', opens: 'app' },
  group: { path: '/groups/:id', opens: 'app' },
  chat: { path: '/chat/:id', opens: 'app' },
  profile: { path: '/profile', opens: 'app' },
  invite: { path: '/join/:code', opens: 'either' },
  sos: { path: '/sos/:token', opens: 'either' },
  rider: { path: '/r/:id', opens: 'either' },
  rideLink: { path: '/go/:token', opens: 'either' },
  followMe: { path: '/follow/:token', opens: 'web' },
  calendar: { path: '/calendar/:token.ics', opens: 'web' },
  privacy: { path: '/privacy', opens: 'web' },
  stopMail: { path: '/stop-mail/:token', opens: 'web' },
  deleteAccount: { path: '/delete-account', opens: 'web' },
} as const;

export type LinkName = keyof typeof LINKS;

const LINK_NAMES = Object.keys(LINKS) as LinkName[];
const PARAMETER = /:\w+/;

function linkPath(name: LinkName, value = ''): string {
  return LINKS[name].path.replace(PARAMETER, encodeURIComponent(value));
}

export function appLink(name: LinkName, value?: string): string {
  return APP_SCHEME + linkPath(name, value).slice(1);
}

export function webLink(
  serverUrl: string,
  name: LinkName,
  value?: string
): string {
  return serverUrl + linkPath(name, value);
}

/** How those links' paths begin, such as `/join/`. */
export function linkPrefixes(opens: 'either' | 'web'): string[] {
  return Object.values(LINKS)
    .filter(link => link.opens === opens)
    .map(link => link.path.replace(/:.*/, ''));
}

/** Takes the app's scheme or the server's address, and ignores what trails the path. */
export function readLink(
  link: string,
  serverUrl: string
): { name: LinkName; value: string } | null {
  const start = [APP_SCHEME, `${serverUrl}/`].find(known =>
    link.startsWith(known)
  );
  if (!start) return null;
  const path = `/${link.slice(start.length).replace(/[^\w/-].*/s, '')}`;
  for (const name of LINK_NAMES) {
    const pattern = LINKS[name].path.replace(PARAMETER, '([\\w-]+)');
    const match = new RegExp(`^${pattern}/?$`).exec(path);
    if (match) return { name, value: match[1] ?? '' };
  }
  return null;
}
