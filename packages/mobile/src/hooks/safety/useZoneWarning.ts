// Asks before a place or a line inside one of the rider's zones is shown to others.

import { touchesZone, type LatLng } from '@softpedal/shared';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { selectZones } from '../../store/safety/safety';
import { useConfirm } from '../dialogs/useConfirm';

/** Takes one point, or a line and any places beside it, and says whether to go on. */
export function useZoneWarning(): (
  points: LatLng[],
  beside?: LatLng[]
) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const confirm = useConfirm();
  return useCallback(
    async (points, beside = []) => {
      const zones = selectZones(store.getState());
      const confirmLabel = t('safety.warning.confirm');
      if (!zones)
        return confirm({
          title: t('safety.warning.uncheckedTitle'),
          message: t('safety.warning.unchecked'),
          confirmLabel,
        });

      const touched = zones.find(
        zone =>
          touchesZone(points, [zone]) ||
          beside.some(place => touchesZone([place], [zone]))
      );
      if (!touched) return true;
      const shape = points.length === 1 ? 'point' : 'line';
      return confirm({
        title: t('safety.warning.title'),
        message: t(`safety.warning.${shape}`, { name: touched.name }),
        confirmLabel,
      });
    },
    [confirm, store, t]
  );
}
