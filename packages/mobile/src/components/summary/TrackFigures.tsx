// A track's distance on the dark card, over its time, speed, climb and power.

import { HOUR_MS, SECOND_MS } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METRES_PER_UNIT } from '../../helpers/units';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { TrackContent } from '../../recording/storedTracks';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import HeadlineCard from '../basics/HeadlineCard';
import Notice from '../states/Notice';
import TrackProfile from './TrackProfile';

interface FigureProps {
  label: string;
  value: string;
}

function Figure({ label, value }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant={useIsNarrow() ? 'strong' : 'heading'} color="onFill">
        {value}
      </AppText>
      <AppText variant="tiny" color="onFillQuiet">
        {label}
      </AppText>
    </View>
  );
}

function averageKmh({ distanceM, movingSeconds }: TrackContent): number {
  const hours = (movingSeconds * SECOND_MS) / HOUR_MS;
  return hours > 0 ? distanceM / METRES_PER_UNIT.km / hours : 0;
}

interface TrackFiguresProps {
  track: TrackContent;
}

export default function TrackFigures({
  track,
}: TrackFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, movingSeconds, gainM, averagePowerW, profile } = track;
  if (track.samples.length === 0)
    return <Notice message={t('recording.summary.noTrack')} />;

  return (
    <>
      <HeadlineCard
        figure={format.distanceFigure(distanceM)}
        caption={format.distanceUnit}
        spokenFigure={`${t('recording.summary.distance')}: ${format.longDistance(distanceM)}`}
      >
        <View style={styles.figures}>
          <Figure
            label={t('recording.summary.moving')}
            value={format.duration(movingSeconds)}
          />
          <Figure
            label={t('tracks.averageSpeed', { unit: format.speedUnit })}
            value={format.speedFigure(averageKmh(track))}
          />
          <Figure
            label={t('recording.summary.climb')}
            value={format.height(gainM)}
          />
          {averagePowerW !== null && (
            <Figure
              label={t('tracks.power')}
              value={t('sensors.watts', { watts: averagePowerW })}
            />
          )}
        </View>
      </HeadlineCard>
      {profile.length > 0 && <TrackProfile heights={profile} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.s,
    marginTop: -spacing.s,
  },
});
