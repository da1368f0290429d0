// Words when a ride starts, by the clock of the place where it is ridden.

import { DAY_MS, type RideSummary } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useFormat } from '../useFormat';

const NEEDS_YEAR_MS = 180 * DAY_MS;

/** "Sat 9 Jan", or "9 Jan 2025" when that is far off. */
export function useRideDay(): (atMs: number, timeZone?: string) => string {
  const { clock } = useDevice();
  const format = useFormat();
  return (atMs, timeZone) => {
    const isFarOff = Math.abs(atMs - clock.now()) > NEEDS_YEAR_MS;
    return (isFarOff ? format.date : format.day)(atMs, timeZone);
  };
}

/** "Sat 9 Jan, 09:00" */
export function useRideTime({
  startsAt,
  timeZone,
}: Pick<RideSummary, 'startsAt' | 'timeZone'>): string {
  const { t } = useTranslation();
  const format = useFormat();
  const rideDay = useRideDay();
  const day = rideDay(Date.parse(startsAt), timeZone);
  const time = format.time(startsAt, timeZone);
  const isOnMyClock = time === format.time(startsAt);
  return t(isOnMyClock ? 'rides.when' : 'rides.whenThere', { day, time });
}
