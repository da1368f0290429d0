// Sends a place to a conversation: where the rider is, or anywhere on the map.

import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import { placePin } from '../../components/chat/message/placePin';
import Button from '../../components/controls/Button';
import PlacePicker, {
  type PickedPlace,
} from '../../components/map/PlacePicker';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useZoneWarning } from '../../hooks/safety/useZoneWarning';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../navigation/types';
import { useGetPointLabelQuery } from '../../services/routes/places';

export default function SendLocationScreen({
  route,
}: ScreenProps<'SendLocation'>): ReactElement {
  const { t } = useTranslation();
  const send = useSendMessage(route.params.thread);
  const leave = useLeave();
  const mayShow = useZoneWarning();
  const { position } = useMyPosition();
  const [chosen, setChosen] = useState<PickedPlace | null>(null);

  const spot = chosen ?? position;
  const nearby = useGetPointLabelQuery(
    spot && !chosen?.label ? spot : skipToken
  );
  const body = chosen?.label ?? nearby.currentData?.label ?? '';
  const name = body || t('chat.place.unnamed');

  async function share(): Promise<void> {
    if (!spot || !(await mayShow([spot]))) return;
    void send({ type: 'location', lat: spot.lat, lng: spot.lng, body });
    leave();
  }

  return (
    <PlacePicker
      near={position}
      pin={spot && placePin(spot, name)}
      onPick={setChosen}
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
    </PlacePicker>
  );
}
