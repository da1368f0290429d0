// Days and weeks as they fall in a named time zone. Weeks start on Monday.

import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Days or weeks added to it follow the zone's clock changes. */
export function weekStart(at: Date, timeZone: string): TZDate {
  return startOfISOWeek(new TZDate(at, timeZone));
}

/** As `YYYY-MM-DD`. */
export function localDate(at: Date, timeZone: string): string {
  return formatISO(new TZDate(at, timeZone), { representation: 'date' });
}
