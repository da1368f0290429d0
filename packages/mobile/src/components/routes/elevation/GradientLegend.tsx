// What the colours of the elevation drawings mean.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EFFORTS, GRADIENT_FROM } from '../../../helpers/routes/elevation';
import Legend from '../Legend';
import { EFFORT_LOOKS } from './Walls';

export default function GradientLegend(): ReactElement {
  const { t } = useTranslation();
  const entries = EFFORTS.map(effort => ({
    ...EFFORT_LOOKS[effort],
    label:
      effort === 'easy'
        ? t('routes.elevation.under', { percent: GRADIENT_FROM.hard })
        : t('routes.elevation.from', { percent: GRADIENT_FROM[effort] }),
  }));
  return (
    <View aria-hidden>
      <Legend entries={entries} />
    </View>
  );
}
