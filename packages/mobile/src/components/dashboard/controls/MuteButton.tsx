// Silences the voice and its tones for this ride. An SOS and the radar still sound.

import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectSound, soundChanged } from '../../../store/riding/sound';
import { target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';

export default function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isMuted } = useAppSelector(selectSound);
  return (
    <RoundButton
      look="floating"
      size={target.glove}
      glyph={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'voice.unmute' : 'voice.mute')}
      onPress={() => dispatch(soundChanged({ isMuted: !isMuted }))}
    />
  );
}
