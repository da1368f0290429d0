// Makes one set of rules from a stop's hours on the map and those that a group
// has noted. What neither says is unknown.

import { feature, iso1A2Code } from '@rapideditor/country-coder';
import type { LatLng, NotedHours } from '@softpedal/shared';
import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object } from 'opening_hours';

const TIME_OF_DAY = /\d:\d|24\/7|sunrise|sunset|dawn|dusk/;
const CLOSED = /\b(off|closed)\b/;
const DEGREES_PER_MINUTE = 360 / (24 * 60);

export interface StopHours extends LatLng {
  /** In OpenStreetMap's notation. */
  hours: string | null;
  stateCode?: string | null;
  notedHours?: NotedHours;
}

const parsed = new LRUCache<string, OpeningHours>({ max: 2000 });

/** Says whose holidays apply, and where the sun is to be watched from. */
function placeOf(
  { lat, lng, stateCode }: StopHours,
  minutesAhead: number
): nominatim_object {
  const country = iso1A2Code([lng, lat]) ?? '';
  const territory = feature([lng, lat], { level: 'territory' });
  const address = {
    country_code: country.toLowerCase(),
    state: territory?.properties.nameEn ?? '',
    'ISO3166-2-lvl4': stateCode && `${country}-${stateCode}`,
  };
  // The library gives the sun's times by the server's clock. At this longitude
  // that clock shows at sunset what the stop's own does at the stop.
  const lon = lng - minutesAhead * DEGREES_PER_MINUTE;
  // @ts-expect-error Its types ask for numbers, but it reads only strings.
  return { lat: String(lat), lon: String(lon), address };
}

/** To the library "Mo off" is never open, and "Apr-Sep" is open all night. */
function withDoubts(rules: string): string {
  if (TIME_OF_DAY.test(rules)) return rules;
  const each = rules.replace(/"[^"]*"|\b(open|unknown)\b/g, '').split(';');
  if (each.every(rule => CLOSED.test(rule))) return `unknown; ${rules}`;
  return each
    .map(rule => (CLOSED.test(rule) ? rule : `${rule} unknown`))
    .join(';');
}

function rulesOfMap(hours: string | null, place: nominatim_object): string {
  if (!hours) return 'unknown';
  try {
    return withDoubts(new OpeningHours(hours, place).prettifyValue());
  } catch {
    // Mappers write anything here, such as "when the flag is up".
    return 'unknown';
  }
}

/** `minutesAhead` is how far the stop's clocks are ahead of the server's. */
export function parseHours(
  stop: StopHours,
  minutesAhead: number
): OpeningHours {
  const { lat, lng, hours, stateCode, notedHours = {} } = stop;
  const noted = Object.entries(notedHours).map(([weekday, day]) =>
    day === 'closed' ? `${weekday} off` : `${weekday} ${day.from}-${day.to}`
  );
  const key = [lat, lng, stateCode, minutesAhead, hours, noted].join('|');
  const known = parsed.get(key);
  if (known) return known;

  const place = placeOf(stop, minutesAhead);
  // A later rule replaces what earlier ones say of its day.
  const rules = [rulesOfMap(hours, place), ...noted].join('; ');
  const fresh = new OpeningHours(rules, place);
  parsed.set(key, fresh);
  return fresh;
}
