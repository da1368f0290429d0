// Security zones: a map of all of them, under a sheet that lists them or makes one.

import type { NewZone } from '@softpedal/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Button from '../../components/controls/Button';
import LoadedScreen from '../../components/layout/LoadedScreen';
import MapLayout from '../../components/map/MapLayout';
import ZoneFields from '../../components/safety/ZoneFields';
import ZoneList from '../../components/safety/ZoneList';
import ZoneMap from '../../components/safety/ZoneMap';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useZoneDraft } from '../../hooks/safety/useZoneDraft';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useListZonesQuery } from '../../services/safety/zones';
import { selectZones } from '../../store/safety/safety';
import { spacing } from '../../theme/tokens';

/** Room for a new zone's name and radius, on the smallest phone too. */
const FORM_HEIGHT = 360;

interface ZonesProps {
  zones: NewZone[];
  addHere: boolean;
}

function Zones({ zones, addHere }: ZonesProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { height } = useWindowDimensions();
  const { locate } = useMyPosition();
  const { draft, placeAt } = useZoneDraft(zones.length, addHere);
  const [chosenId, setChosenId] = useState<string>();
  const [isLocating, setIsLocating] = useState(false);
  const choose = ({ id }: NewZone): void =>
    setChosenId(id === chosenId ? undefined : id);

  async function placeHere(): Promise<void> {
    setIsLocating(true);
    const position = await locate();
    setIsLocating(false);
    if (position) placeAt(position);
    else toast(t('safety.zones.noPosition'));
  }

  const placeHereUnasked = useEffectEvent(placeHere);
  useEffect(() => {
    if (addHere) void placeHereUnasked();
  }, [addHere]);

  const footer = draft ? (
    <View style={styles.pair}>
      <Button
        look="secondary"
        label={t('common.cancel')}
        onPress={draft.cancel}
      />
      <Button
        label={t('safety.zones.save')}
        onPress={draft.save}
        style={styles.wide}
      />
    </View>
  ) : (
    <Button
      glyph={LocateFixed}
      label={t('safety.zones.addHere')}
      busy={isLocating}
      onPress={placeHere}
    />
  );

  return (
    <MapLayout
      sheetShare={Math.max(0.5, FORM_HEIGHT / height)}
      footer={footer}
      map={
        <ZoneMap
          zones={zones}
          chosen={zones.find(({ id }) => id === chosenId)}
          draft={draft}
          onChoose={choose}
          onPlace={placeAt}
        />
      }
    >
      {draft ? (
        <ZoneFields draft={draft} />
      ) : (
        <ZoneList zones={zones} chosenId={chosenId} onChoose={choose} />
      )}
    </MapLayout>
  );
}

export default function ZonesScreen({
  route: { params },
}: ScreenProps<'Zones'>): ReactElement {
  const query = useListZonesQuery();
  // An equal list must not count as new, or the map would jump back to it.
  const currentData = useAppSelector(selectZones, shallowEqual) ?? undefined;
  return (
    <LoadedScreen query={{ ...query, currentData }}>
      {zones => <Zones zones={zones} addHere={Boolean(params?.addHere)} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.s },
  wide: { flex: 1 },
});
