// Finds three loops from a start. The chosen one opens in the builder.

import { LIMITS } from '@softpedal/shared';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import LocateButton from '../../components/map/LocateButton';
import MapLayout from '../../components/map/MapLayout';
import PlaceSearch from '../../components/map/PlaceSearch';
import LoopChips from '../../components/routes/loops/LoopChips';
import LoopList from '../../components/routes/loops/LoopList';
import LoopMap from '../../components/routes/loops/LoopMap';
import { loopName } from '../../helpers/routes/loops';
import { useLoopSearch } from '../../hooks/routes/useLoopSearch';
import { useOpenBuilder } from '../../hooks/routes/useOpenBuilder';
import { spacing } from '../../theme/tokens';

export default function FindLoopScreen(): ReactElement {
  const { t } = useTranslation();
  const openBuilder = useOpenBuilder();
  const search = useLoopSearch();
  const { start, options, loops, chosen, startAt } = search;

  async function openChosen(): Promise<void> {
    if (!chosen) return;
    await openBuilder({
      id: uuid(),
      name: loopName(t, chosen).slice(0, LIMITS.nameCharacters),
      waypoints: chosen.waypoints,
      roads: 'quiet',
      rideStartsAt: options.startsAt,
    });
  }

  return (
    <MapLayout
      sheetShare={0.62}
      map={<LoopMap search={search} />}
      header={
        <PlaceSearch
          near={start}
          onPick={startAt}
          trailing={<LocateButton onFound={startAt} />}
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            look="secondary"
            glyph={Shuffle}
            label={t('loops.others')}
            disabled={!loops}
            onPress={search.findOthers}
          />
          <Button
            label={t('loops.use')}
            disabled={!chosen}
            onPress={openChosen}
            style={styles.use}
          />
        </View>
      }
    >
      <View>
        <AppText role="heading" variant="heading">
          {t('loops.title')}
        </AppText>
        <LoopChips options={options} onChange={search.change} />
      </View>
      <LoopList search={search} />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.s },
  use: { flex: 1 },
});
