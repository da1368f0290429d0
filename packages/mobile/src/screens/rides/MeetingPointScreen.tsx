// Chooses where a ride meets, on the map or by search, for the ride editor.

import { skipToken } from '@reduxjs/toolkit/query';
import { MEET_LABEL_CHARACTERS, metresBetween } from '@softpedal/shared';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import FormField from '../../components/forms/FormField';
import PlacePicker, {
  type PickedPlace,
} from '../../components/map/PlacePicker';
import { meetingPin } from '../../components/rides/meetingPin';
import { useMyPosition } from '../../hooks/map/useMyPosition';
import { useChosenRoute } from '../../hooks/rides/useChosenRoute';
import type { ScreenProps } from '../../navigation/types';
import { useGetPointLabelQuery } from '../../services/routes/places';

/** A pin that moves no further is still at the same place, and keeps its name. */
const NUDGE_M = 100;

export default function MeetingPointScreen({
  navigation,
  route: { params },
}: ScreenProps<'MeetingPoint'>): ReactElement {
  const { t } = useTranslation();
  const { position } = useMyPosition();
  const { points } = useChosenRoute(params.routeId);
  const [spot, setSpot] = useState<PickedPlace | null>(params.meeting);
  const naming = useGetPointLabelQuery(
    spot && spot.label === undefined ? spot : skipToken
  );
  const { control, handleSubmit, resetField } = useForm({
    values: { label: spot?.label ?? naming.currentData?.label ?? '' },
    // What the rider has typed outranks a name that the server finds.
    resetOptions: { keepDirtyValues: true },
  });

  function moveTo(next: PickedPlace): void {
    const isNudge =
      spot && next.label === undefined && metresBetween(spot, next) <= NUDGE_M;
    if (isNudge) return setSpot({ ...next, label: spot.label });
    resetField('label');
    setSpot(next);
  }

  const confirm = handleSubmit(({ label }) => {
    if (!spot) return;
    const meeting = { lat: spot.lat, lng: spot.lng, label: label.trim() };
    navigation.popTo('RideEditor', { meeting }, { merge: true });
  });

  return (
    <PlacePicker
      opensOn={params.meeting}
      near={position}
      pin={spot && { ...meetingPin(t, spot), onDragEnd: moveTo }}
      lines={points.length > 0 ? [{ id: 'route', points }] : []}
      onPick={moveTo}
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
    </PlacePicker>
  );
}
