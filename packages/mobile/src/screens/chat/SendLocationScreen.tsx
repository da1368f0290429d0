// Sends a place to a conversation: where the rider is, or anywhere on the map.

import { skipToken } from '@reduxjs/toolkit/query';
import type { LatLng } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import { placePin } from '../../components/chat/message/placePin';
import Button from '../../components/controls/Button';
import LocateButton from '../../components/map/LocateButton';
import MapCanvas from '../../components/map/MapCanvas';
import MapLayout from '../../components/map/MapLayout';
import PlaceSearch from '../../components/map/PlaceSearch';
import type { MapCamera } from '../../device/map';
import { streetCamera } from '../../device/mapCameras';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { useHomeCamera } from '../../hooks/map/useHomeCamera';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useZoneWarning } from '../../hooks/safety/useZoneWarning';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/types';
import { useGetPointLabelQuery } from '../../services/routes/places';

type Spot = LatLng & { label?: string };

/** Room for a name of two lines, the hint and the button. */
const SHEET_HEIGHT = 250;

export default function SendLocationScreen({
  route,
}: ScreenProps<'SendLocation'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const send = useSendMessage(route.params.thread);
  const leave = useLeave();
  const mayShow = useZoneWarning();
  const { position } = useMyPosition();
  const homeCamera = useHomeCamera();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [chosen, setChosen] = useState<Spot | null>(null);

  const spot = chosen ?? position;
  const nearby = useGetPointLabelQuery(
    spot && !chosen?.label ? spot : skipToken
  );
  const body = chosen?.label ?? nearby.currentData?.label ?? '';
  const name = body || t('chat.place.unnamed');

  function goTo(found: Spot): void {
    setChosen(found);
    setCamera(streetCamera(found));
  }

  async function share(): Promise<void> {
    if (!spot || !(await mayShow([spot]))) return;
    void send({ type: 'location', lat: spot.lat, lng: spot.lng, body });
    leave();
  }

  return (
    <MapLayout
      sheetShare={SHEET_HEIGHT / height}
      map={
        <MapCanvas
          camera={camera ?? homeCamera}
          pins={spot ? [placePin(spot, name)] : []}
          onPress={setChosen}
        />
      }
      header={<PlaceSearch near={position} onPick={goTo} />}
      buttons={<LocateButton onFound={goTo} />}
      footer={
        <Button label={t('chat.place.send')} disabled={!spot} onPress={share} />
      }
    >
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {spot ? name : t('chat.place.choose')}
        </AppText>
        <AppText variant="small" color="quiet">
          {t(spot ? 'chat.place.hint' : 'chat.place.chooseHint')}
        </AppText>
      </View>
    </MapLayout>
  );
}
