// Chooses where a ride meets, on the map or by search, for the ride editor.

import { skipToken } from '@reduxjs/toolkit/query';
import {
  MEET_LABEL_CHARACTERS,
  metresBetween,
  type LatLng,
} from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import LocateButton from '../../components/map/LocateButton';
import MapCanvas from '../../components/map/MapCanvas';
import MapLayout from '../../components/map/MapLayout';
import PlaceSearch from '../../components/map/PlaceSearch';
import { meetingPin } from '../../components/rides/meetingPin';
import { streetCamera } from '../../device/mapCameras';
import { useHomeCamera } from '../../hooks/map/useHomeCamera';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useChosenRoute } from '../../hooks/rides/useChosenRoute';
import type { ScreenProps } from '../../navigation/types';
import { useGetPointLabelQuery } from '../../services/routes/places';

/** One with no label is named by the server. */
type Spot = LatLng & { label?: string };

const SHEET_HEIGHT = 240;
/** A pin that moves no further is still at the same place, and keeps its name. */
const NUDGE_M = 100;

export default function MeetingPointScreen({
  navigation,
  route: { params },
}: ScreenProps<'MeetingPoint'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { position } = useMyPosition();
  const homeCamera = useHomeCamera();
  const { points } = useChosenRoute(params.routeId);
  const [spot, setSpot] = useState<Spot | null>(params.meeting);
  const [camera, setCamera] = useState(spot && streetCamera(spot));
  const naming = useGetPointLabelQuery(
    spot && spot.label === undefined ? spot : skipToken
  );
  const { control, handleSubmit, resetField } = useForm({
    values: { label: spot?.label ?? naming.currentData?.label ?? '' },
    // What the rider has typed outranks a name that the server finds.
    resetOptions: { keepDirtyValues: true },
  });

  function moveTo(next: Spot): void {
    const isNudge =
      spot && next.label === undefined && metresBetween(spot, next) <= NUDGE_M;
    if (isNudge) return setSpot({ ...next, label: spot.label });
    resetField('label');
    setSpot(next);
  }

  function goTo(next: Spot): void {
    moveTo(next);
    setCamera(streetCamera(next));
  }

  const confirm = handleSubmit(({ label }) => {
    if (!spot) return;
    const meeting = { lat: spot.lat, lng: spot.lng, label: label.trim() };
    navigation.popTo('RideEditor', { meeting }, { merge: true });
  });

  return (
    <MapLayout
      sheetShare={SHEET_HEIGHT / height}
      map={
        <MapCanvas
          camera={camera ?? homeCamera}
          lines={points.length > 0 ? [{ id: 'route', points }] : []}
          pins={spot ? [{ ...meetingPin(t, spot), onDragEnd: moveTo }] : []}
          onPress={point => {
            Keyboard.dismiss();
            moveTo(point);
          }}
        />
      }
      header={<PlaceSearch near={position} onPick={goTo} />}
      buttons={<LocateButton onFound={goTo} />}
      footer={
        <Button
          label={t('rides.meeting.confirm')}
          disabled={!spot}
          busy={naming.isFetching}
          onPress={confirm}
        />
      }
    >
      {spot ? (
        <FormField
          control={control}
          name="label"
          label={t('rides.meeting.title')}
          placeholder={t('rides.meeting.nameExample')}
          maxLength={MEET_LABEL_CHARACTERS}
          enterKeyHint="done"
        />
      ) : (
        <>
          <AppText role="heading" variant="heading">
            {t('rides.meeting.title')}
          </AppText>
          <AppText color="quiet">{t('rides.meeting.tapOrSearch')}</AppText>
        </>
      )}
    </MapLayout>
  );
}
