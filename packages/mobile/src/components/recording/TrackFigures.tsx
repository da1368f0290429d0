// When a track was ridden, and its distance, climb and times.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../helpers/facts';
import { useFormat } from '../../hooks/useFormat';
import type { TrackContent } from '../../recording/storedTracks';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import FigureTiles from '../basics/FigureTiles';
import Notice from '../states/Notice';

interface TrackFiguresProps {
  track: TrackContent;
  riderName?: string;
  /** At the end of the date's line. */
  trailing?: ReactNode;
}

export default function TrackFigures({
  track,
  riderName,
  trailing,
}: TrackFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = track.samples;
  if (!first) return <Notice message={t('recording.summary.noTrack')} />;

  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        <AppText variant="small" color="quiet" style={styles.when}>
          {joinFacts([riderName, format.day(first.t), format.time(first.t)])}
        </AppText>
        {trailing}
      </View>
      <FigureTiles
        figures={[
          {
            label: t('recording.summary.distance'),
            value: format.distance(track.distanceM),
          },
          {
            label: t('recording.summary.climb'),
            value: format.height(track.gainM),
          },
        ]}
      />
      <FigureTiles
        figures={[
          {
            label: t('recording.summary.moving'),
            value: format.stopwatch(track.movingSeconds),
          },
          {
            label: t('recording.summary.elapsed'),
            value: format.stopwatch(track.elapsedSeconds),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  when: { flex: 1 },
});
