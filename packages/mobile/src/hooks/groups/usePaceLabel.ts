// Words a pace band in the rider's units.

import type { PaceBand } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** "Steady 22–26 km/h", or with no name the speeds alone. */
export function usePaceLabel(): (
  band: Omit<PaceBand, 'name'> & { name?: string }
) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ name = '', minKmh, maxKmh }) =>
    t('rides.pace', {
      name,
      from: format.speedFigure(minKmh, 0),
      to: format.speed(maxKmh, 0),
    }).trim();
}
