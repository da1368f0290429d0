// Takes a photo for the ride.

import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepMedia } from '../../../hooks/dashboard/useKeepMedia';
import { usePhoto } from '../../../hooks/usePhoto';
import { target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';

interface PhotoButtonProps {
  rideId: string;
}

export default function PhotoButton({
  rideId,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const getPhoto = usePhoto();
  const keepMedia = useKeepMedia(rideId);

  async function takePhoto(): Promise<void> {
    const file = await getPhoto('take');
    if (file) await keepMedia('photo', file);
  }

  return (
    <RoundButton
      look="floating"
      size={target.glove}
      glyph={Camera}
      label={t('dashboard.actions.takePhoto')}
      onPress={takePhoto}
    />
  );
}
