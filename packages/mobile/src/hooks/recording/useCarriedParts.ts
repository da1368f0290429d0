// The carried stretches of a track in words, one line for each kind.

import type { CarriedStretch } from '@softpedal/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

const KINDS = ['vehicle', 'hop'] as const;

interface CarriedPart extends Pick<CarriedStretch, 'kind' | 'fromT'> {
  /** "12.0 km by car or train" */
  what: string;
}

export function useCarriedParts(carried: CarriedStretch[]): CarriedPart[] {
  const { t } = useTranslation();
  const format = useFormat();
  return KINDS.flatMap(kind => {
    const stretches = carried.filter(stretch => stretch.kind === kind);
    if (!stretches[0]) return [];
    const metres = stretches.reduce((sum, { distanceM }) => sum + distanceM, 0);
    const what = t(`tracks.carried.${kind}`, {
      distance: format.distance(metres),
    });
    return { kind, fromT: stretches[0].fromT, what };
  });
}
