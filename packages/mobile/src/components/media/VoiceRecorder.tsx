// A row that records a voice note. Mount it to start.

import { SECOND_MS } from '@softpedal/shared';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import type { TemporaryFile } from '../../device/media';
import { useVoiceRecording } from '../../hooks/media/useVoiceRecording';
import { useFormat } from '../../hooks/useFormat';
import { useOfferSettings } from '../../hooks/dialogs/useOfferSettings';
import { useToast } from '../../hooks/useToast';
import { radius, spacing, target } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import RoundButton from '../controls/RoundButton';

interface VoiceRecorderProps {
  /** What the finishing button offers. */
  action?: 'send' | 'save';
  /** Of the two buttons. */
  size?: number;
  onRecorded(file: TemporaryFile, durationMs: number): void;
  /** Called last, whether the note was kept, cancelled or never began. */
  onClose(): void;
}

export default function VoiceRecorder({
  action = 'save',
  size = target.thumb,
  onRecorded,
  onClose,
}: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const offerSettings = useOfferSettings();
  const format = useFormat();
  const toast = useToast();
  const [isFinishing, setIsFinishing] = useState(false);

  const { elapsedMs, phase, stop } = useVoiceRecording(async reason => {
    onClose();
    if (reason === 'failed') return toast(t('chat.voice.failed'));
    await offerSettings(t('chat.voice.refused'));
  });

  async function finish(): Promise<void> {
    setIsFinishing(true);
    const file = await stop();
    if (file) onRecorded(file, elapsedMs);
    else toast(t('chat.voice.failed'));
    onClose();
  }

  const { ink, tint } = tones[phase === 'running' ? 'danger' : 'quiet'];
  return (
    <View style={styles.row}>
      <RoundButton
        size={size}
        glyph={X}
        label={t('chat.voice.cancel')}
        disabled={isFinishing}
        onPress={onClose}
      />
      <View style={[styles.meter, { backgroundColor: colors[tint] }]}>
        <Icon glyph={phase === 'stopped' ? MicOff : Mic} color={ink} />
        <AppText variant="strong" color={ink} style={styles.time}>
          {format.stopwatch(elapsedMs / SECOND_MS)}
        </AppText>
        <AppText
          variant="small"
          color={ink}
          numberOfLines={1}
          aria-live="polite"
          style={styles.phase}
        >
          {t(`chat.voice.phases.${phase}`)}
        </AppText>
      </View>
      <RoundButton
        size={size}
        look="primary"
        glyph={action === 'send' ? ArrowUp : Check}
        label={t(`chat.voice.${action}`)}
        disabled={elapsedMs === 0 || isFinishing}
        onPress={finish}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.round,
  },
  time: { fontVariant: ['tabular-nums'] },
  phase: { flex: 1 },
});
