// A shared place on a small map. A press opens it in the phone's own maps.

import type { LatLng } from '@softpedal/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { streetCamera } from '../../../device/mapCameras';
import { useAttempt } from '../../../hooks/useAttempt';
import Touchable from '../../controls/Touchable';
import MapCanvas from '../../map/MapCanvas';
import { placePin } from './placePin';

interface LocationCardProps extends LatLng {
  name: string;
  onLongPress(): void;
}

export default function LocationCard({
  lat,
  lng,
  name,
  onLongPress,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const attempt = useAttempt();
  const place = name || t('chat.place.unnamed');
  const camera = useMemo(() => streetCamera({ lat, lng }), [lat, lng]);
  return (
    <Touchable
      aria-label={t('chat.place.open', { place })}
      onPress={() => attempt(links.openMaps({ lat, lng }, place))}
      onLongPress={onLongPress}
    >
      <View aria-hidden style={styles.map}>
        <MapCanvas
          interactive={false}
          camera={camera}
          pins={[placePin({ lat, lng }, place)]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { height: 120, pointerEvents: 'none' },
});
