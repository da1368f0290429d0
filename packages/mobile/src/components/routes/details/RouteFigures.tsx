// A route's distance, climb and estimated time, as tiles.

import type { RouteFigures as Figures } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import FigureTiles from '../../basics/FigureTiles';

interface RouteFiguresProps {
  route: Figures;
}

export default function RouteFigures({
  route,
}: RouteFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FigureTiles
      figures={[
        {
          label: t('routes.distance'),
          value: format.distance(route.distanceM),
        },
        { label: t('routes.climb'), value: format.height(route.gainM) },
        { label: t('routes.time'), value: format.duration(route.estSeconds) },
      ]}
    />
  );
}
