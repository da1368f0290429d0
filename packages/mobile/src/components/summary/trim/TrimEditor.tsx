// Two sliders that choose where a track starts and ends, over its map.

import {
  distancesRidden,
  indexAlong,
  riddenSamples,
  type Track,
  type TrackEdits,
} from '@softpedal/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { useCarriedParts } from '../../../hooks/recording/useCarriedParts';
import { useAttempt } from '../../../hooks/useAttempt';
import { useFormat } from '../../../hooks/useFormat';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useLeaveGuard } from '../../../hooks/dialogs/useLeaveGuard';
import { useEditTrackMutation } from '../../../services/rides/tracks';
import AppText from '../../basics/AppText';
import Button from '../../controls/Button';
import SliderField from '../../forms/SliderField';
import SwitchRow from '../../lists/SwitchRow';
import MapLayout from '../../map/MapLayout';
import TrimMap from './TrimMap';

interface TrimEditorProps {
  /** Untrimmed. */
  track: Track;
  saved: TrackEdits;
}

export default function TrimEditor({
  track,
  saved,
}: TrimEditorProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const carriedParts = useCarriedParts(track.carried);
  const [editTrack, { isLoading }] = useEditTrackMutation();
  const [edits, setEdits] = useState(saved);
  const leave = useLeaveGuard(!shallowEqual(edits, saved));

  const { countsCarried } = edits;
  const { samples, times, distances } = useMemo(() => {
    const ridden = riddenSamples({ ...track, countsCarried });
    return {
      samples: ridden,
      times: ridden.map(sample => sample.t),
      distances: distancesRidden(ridden),
    };
  }, [countsCarried, track]);

  // The sliders count samples, so what is left out takes up none of their way.
  const untrimmed = { fromT: 0, toT: samples.length - 1 };
  const at = {
    fromT: indexAlong(times, edits.fromT ?? -Infinity),
    toT: indexAlong(times, edits.toT ?? Infinity),
  };
  const canTrim = samples.length > 1;
  const keepsNothing = canTrim && at.fromT >= at.toT;
  const keptM = (distances[at.toT] ?? 0) - (distances[at.fromT] ?? 0);

  function sliderFor(end: 'fromT' | 'toT'): ReactElement {
    return (
      <SliderField
        label={t(`tracks.trim.${end}`)}
        value={at[end]}
        valueText={format.time(times[at[end]] ?? 0)}
        min={untrimmed.fromT}
        max={untrimmed.toT}
        step={1}
        onChange={index =>
          setEdits({
            ...edits,
            [end]: index === untrimmed[end] ? null : times[index],
          })
        }
      />
    );
  }

  async function save(): Promise<void> {
    const { rideId, userId } = track;
    if (await attempt(editTrack({ rideId, userId, ...edits }).unwrap()))
      leave();
  }

  return (
    <MapLayout
      sheetShare={isNarrow ? 0.56 : 0.5}
      map={
        <TrimMap
          samples={samples}
          first={samples[at.fromT]}
          last={samples[at.toT]}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          busy={isLoading}
          disabled={keepsNothing}
          onPress={save}
        />
      }
    >
      <AppText role="heading" variant="heading">
        {keepsNothing
          ? t('tracks.trim.keepsNothing')
          : t('tracks.trim.keeps', { distance: format.distance(keptM) })}
      </AppText>
      <View>
        {canTrim && sliderFor('fromT')}
        {canTrim && sliderFor('toT')}
        {carriedParts.length > 0 && (
          <SwitchRow
            title={t('tracks.carried.count')}
            detail={joinFacts(carriedParts.map(({ what }) => what))}
            value={countsCarried}
            onChange={value => setEdits({ ...edits, countsCarried: value })}
          />
        )}
      </View>
      <AppText variant="small" color="quiet">
        {t('tracks.trim.canUndo')}
      </AppText>
    </MapLayout>
  );
}
