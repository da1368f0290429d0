// Words when a ride starts, by the clock of the place where it is ridden.

import { DAY_MS, type RideSummary } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/RuntimeContext';
import { useFormat } from '../useFormat';

const NEEDS_YEAR_MS = 180 * DAY_MS;

/** "Sat 9 Jan, 09:00" */
export function useRideTime({
  startsAt,
  timeZone,
}: Pick<RideSummary, 'startsAt' | 'timeZone'>): string {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const format = useFormat();
  const isFarOff = Math.abs(Date.parse(startsAt) - clock.now()) > NEEDS_YEAR_MS;
  const day = (isFarOff ? format.date : format.day)(startsAt, timeZone);
  const time = format.time(startsAt, timeZone);
  const isOnMyClock = time === format.time(startsAt);
  return t(isOnMyClock ? 'rides.when' : 'rides.whenThere', { day, time });
}
