// The plus beside the message field: photos, a location or a ride invite.

import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TemporaryFile } from '../../../device/media';
import { useSendMessage } from '../../../hooks/chat/useSendMessage';
import { usePhotos } from '../../../hooks/media/usePhoto';
import MenuButton from '../../layout/MenuButton';
import type { MenuItem } from '../../layout/MenuSheet';
import SendPhotoSheet from './SendPhotoSheet';

interface AttachButtonProps {
  thread: Thread;
}

const MAX_PHOTOS_AT_ONCE = 20;

export default function AttachButton({
  thread,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPhotos = usePhotos(MAX_PHOTOS_AT_ONCE);
  const send = useSendMessage(thread);
  const [photos, setPhotos] = useState<TemporaryFile[]>([]);

  const items: MenuItem[] = [
    {
      glyph: Camera,
      label: t('chat.composer.takePhoto'),
      onPress: () => getPhotos('take').then(setPhotos),
    },
    {
      glyph: Images,
      label: t('chat.composer.pickPhotos'),
      onPress: () => getPhotos('pick').then(setPhotos),
    },
    {
      glyph: MapPin,
      label: t('chat.kinds.location'),
      onPress: () => navigation.navigate('SendLocation', { thread }),
    },
    {
      glyph: Bike,
      label: t('chat.kinds.rideInvite'),
      onPress: () => navigation.navigate('SendInvite', { thread }),
    },
  ];

  async function sendPhotos(caption: string): Promise<void> {
    setPhotos([]);
    for (const file of photos) {
      const body = file === photos.at(-1) ? caption : '';
      await send({ type: 'photo', file, body });
    }
  }

  return (
    <>
      <MenuButton
        glyph={Plus}
        label={t('chat.composer.attach')}
        title={t('chat.composer.attach')}
        items={items}
      />
      {photos.length > 0 && (
        <SendPhotoSheet
          uris={photos.map(photo => photo.uri)}
          onSend={sendPhotos}
          onClose={() => setPhotos([])}
        />
      )}
    </>
  );
}
