// Words when a ride starts, by the clock of the place where it is ridden.

import { type RideSummary } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { dateText } from '../../helpers/days';
import { useFormat } from '../useFormat';

/** "Sat 9 Jan", or "9 Jan 2025" when that is far off. */
export function useRideDay(): (atMs: number, timeZone?: string) => string {
  const { clock } = useDevice();
  const format = useFormat();
  return (atMs, timeZone) => dateText(format, atMs, clock.now(), timeZone);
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
