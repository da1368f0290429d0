// Adds photos to a ride, from the camera or the library.

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import type { PhotoSource } from '../../../device/media';
import { useAttempt } from '../../../hooks/useAttempt';
import { usePhotos } from '../../../hooks/media/usePhoto';
import { queueMedia } from '../../../outbox/queueMedia';
import Button from '../../controls/Button';
import MenuSheet from '../../layout/MenuSheet';

interface AddPhotosButtonProps {
  rideId: string;
}

const MOST_AT_ONCE = 20;

export default function AddPhotosButton({
  rideId,
}: AddPhotosButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const attempt = useAttempt();
  const getPhotos = usePhotos(MOST_AT_ONCE);
  const [isOpen, setIsOpen] = useState(false);

  async function addFrom(source: PhotoSource): Promise<void> {
    for (const photo of await getPhotos(source))
      await attempt(queueMedia(runtime, photo, { kind: 'photo', rideId }));
  }

  return (
    <>
      <Button
        look="text"
        label={t('common.add')}
        spokenLabel={t('recording.summary.addPhoto')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('recording.summary.addPhoto')}
          onClose={() => setIsOpen(false)}
          items={[
            {
              label: t('recording.summary.takePhoto'),
              glyph: Camera,
              onPress: () => addFrom('take'),
            },
            {
              label: t('recording.summary.choosePhoto'),
              glyph: Images,
              onPress: () => addFrom('pick'),
            },
          ]}
        />
      )}
    </>
  );
}
