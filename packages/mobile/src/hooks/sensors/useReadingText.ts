// Words what a radar or a power meter says, or that it says nothing.

import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

interface ReadingText {
  radar(vehicleDistancesM: number[] | null): string;
  power(powerW: number | null): string;
}

export function useReadingText(): ReadingText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    radar(distancesM) {
      if (!distancesM) return t('sensors.radar.lost');
      const [nearestM] = distancesM;
      if (nearestM === undefined) return t('sensors.radar.clear');
      return t('sensors.radar.vehicles', {
        count: distancesM.length,
        distance: format.distance(nearestM),
      });
    },
    power: powerW =>
      t('sensors.watts', {
        watts: powerW === null ? '–' : format.number(powerW),
      }),
  };
}
