// The rows of Settings for how much is spoken on a ride, and for trying it out.

import { VOICE_LEVELS } from '@softpedal/shared';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useHasVoice } from '../../hooks/account/useHasVoice';
import { useMe } from '../../hooks/useMe';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { changeSettings } from '../../outbox/accountChanges';
import { selectSettings } from '../../store/account';
import Row from '../lists/Row';
import ChoiceSetting from './ChoiceSetting';

export default function VoiceSettings(): ReactElement {
  const { t } = useTranslation();
  const { device, outbox } = useRuntime();
  const { language } = useMe();
  const { voice } = useAppSelector(selectSettings);
  const hasVoice = useHasVoice();
  const toast = useToast();

  async function testSound(): Promise<void> {
    const results = await Promise.all([
      device.sound.playTone('groupNews'),
      device.sound.speak(t('voice.settings.sample'), language),
    ]);
    if (results.includes('failed')) toast(t('voice.notices.failed'));
  }

  return (
    <>
      <ChoiceSetting
        glyph={Speech}
        title={t('voice.settings.title')}
        intro={t('voice.settings.intro')}
        options={VOICE_LEVELS.map(value => ({
          value,
          label: t(`voice.settings.${value}.name`),
          meaning: t(`voice.settings.${value}.meaning`),
        }))}
        value={voice}
        onChange={chosen => changeSettings(outbox, { voice: chosen })}
      />
      <Row
        glyph={Volume2}
        title={t('voice.settings.test')}
        detail={t(
          hasVoice ? 'voice.settings.testHint' : 'voice.notices.noVoice'
        )}
        onPress={testSound}
      />
    </>
  );
}
