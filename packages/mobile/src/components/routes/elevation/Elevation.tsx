// A route's hills, as a chart or as a ribbon.

import type { LatLng } from '@softpedal/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { profileOf } from '../../../helpers/routes/elevation';
import { spacing } from '../../../theme/tokens';
import SectionHeader from '../../basics/SectionHeader';
import Segmented from '../../controls/Segmented';
import ElevationChart from './ElevationChart';
import ElevationRibbon from './ElevationRibbon';

interface ElevationProps {
  line: LatLng[];
  heights: number[];
}

const VIEWS = ['flat', 'raised'] as const;

export default function Elevation({
  line,
  heights,
}: ElevationProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('flat');
  const profile = useMemo(() => profileOf(line, heights), [heights, line]);
  const Drawing = view === 'flat' ? ElevationChart : ElevationRibbon;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('routes.elevation.title')}
        trailing={
          <View style={styles.views}>
            <Segmented<typeof view>
              options={VIEWS.map(value => ({
                value,
                label: t(`routes.elevation.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
        }
      />
      <Drawing profile={profile} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  views: { width: 104 },
});
