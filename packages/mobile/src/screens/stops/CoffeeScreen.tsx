// The Coffee tab: stops along a route, or near the rider.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Segmented from '../../components/controls/Segmented';
import CoffeeAlong from '../../components/stops/coffee/CoffeeAlong';
import CoffeeNearby from '../../components/stops/coffee/CoffeeNearby';
import StopChips from '../../components/stops/StopChips';
import type { StopFilter } from '../../helpers/routes/stops';
import { useOuting, type OutingChoice } from '../../hooks/stops/useOuting';
import type { TabParams } from '../../navigation/types';
import { floatingShadow, radius, spacing } from '../../theme/tokens';

const MODES = ['along', 'near'] as const;

export default function CoffeeScreen({
  route: { params },
}: BottomTabScreenProps<TabParams, 'Coffee'>): ReactElement {
  const { t } = useTranslation();
  const [chosenMode, setMode] = useState<(typeof MODES)[number]>();
  const [choice, setChoice] = useState<OutingChoice>(params ?? {});
  const [filter, setFilter] = useState<StopFilter>('all');
  const outing = useOuting(choice);
  const mode =
    chosenMode ?? (outing.routeId || outing.isLoading ? 'along' : 'near');

  // The tab stays mounted, so a route or a ride may send the rider here again.
  useEffect(() => {
    if (!params) return;
    setChoice(params);
    setMode('along');
  }, [params]);

  const view = {
    filter,
    filterChips: <StopChips value={filter} onChange={setFilter} />,
    modeSwitch: (
      <View style={styles.modes}>
        <Segmented<typeof mode>
          options={MODES.map(value => ({
            value,
            label: t(`stops.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      </View>
    ),
  };

  return mode === 'along' ? (
    <CoffeeAlong {...view} outing={outing} onChoose={setChoice} />
  ) : (
    <CoffeeNearby {...view} />
  );
}

const styles = StyleSheet.create({
  modes: {
    ...floatingShadow,
    flex: 1,
    marginHorizontal: spacing.xl,
    borderRadius: radius.m,
  },
});
