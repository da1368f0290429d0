// A voice note: its play button, progress and length. It fills its parent's width.

import { mediaPath, SECOND_MS } from '@softpedal/shared';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { usePlayback } from '../../hooks/media/usePlayback';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, target } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Touchable from '../controls/Touchable';

const LOOKS = {
  plain: { ink: 'accent', quietInk: 'quiet' },
  onFill: { ink: 'onFill', quietInk: 'onFill' },
} as const;

interface VoicePlayerProps {
  mediaId: string;
  /** Null while the server has not measured it. */
  durationMs: number | null;
  /** `onFill` is for a coloured ground. */
  look?: keyof typeof LOOKS;
}

export default function VoicePlayer({
  mediaId,
  durationMs,
  look = 'plain',
}: VoicePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const { isPlaying, positionMs, toggle } = usePlayback(mediaId);
  // Fetched ahead, so that it starts at once and plays with no signal.
  useMediaUri(mediaPath(mediaId), 'voice');

  const { ink, quietInk } = LOOKS[look];
  const shownMs = isPlaying ? positionMs : durationMs;
  const percent = durationMs ? (100 * positionMs) / durationMs : 0;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(isPlaying ? 'chat.voice.stop' : 'chat.voice.play')}
        onPress={toggle}
        style={styles.button}
      >
        <Icon glyph={isPlaying ? Square : Play} color={ink} />
      </Touchable>
      <View style={styles.bar}>
        <View style={[styles.track, { backgroundColor: colors[quietInk] }]} />
        <View style={{ width: `${percent}%`, backgroundColor: colors[ink] }} />
      </View>
      {shownMs !== null && (
        <AppText variant="small" color={quietInk} style={styles.time}>
          {format.stopwatch(Math.round(shownMs / SECOND_MS))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.m },
  button: {
    width: target.thumb,
    height: target.thumb,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  track: { position: 'absolute', inset: 0, opacity: 0.35 },
  time: { marginLeft: spacing.m, fontVariant: ['tabular-nums'] },
});
