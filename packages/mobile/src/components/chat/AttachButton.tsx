// The plus beside the message field: a photo, a location or a ride invite.

import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { TemporaryFile } from '../../device/media';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { usePhoto } from '../../hooks/usePhoto';
import RoundButton from '../controls/RoundButton';
import MenuSheet, { type MenuItem } from '../layout/MenuSheet';
import SendPhotoSheet from './SendPhotoSheet';

interface AttachButtonProps {
  channelId: string;
}

export default function AttachButton({
  channelId,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPhoto = usePhoto();
  const send = useSendMessage(channelId);
  const [isOpen, setIsOpen] = useState(false);
  const [photo, setPhoto] = useState<TemporaryFile | null>(null);

  const items: MenuItem[] = [
    {
      glyph: Camera,
      label: t('chat.composer.takePhoto'),
      onPress: () => getPhoto('take').then(setPhoto),
    },
    {
      glyph: Images,
      label: t('chat.composer.pickPhoto'),
      onPress: () => getPhoto('pick').then(setPhoto),
    },
    {
      glyph: MapPin,
      label: t('chat.kinds.location'),
      onPress: () => navigation.navigate('SendLocation', { channelId }),
    },
    {
      glyph: Bike,
      label: t('chat.kinds.rideInvite'),
      onPress: () => navigation.navigate('SendInvite', { channelId }),
    },
  ];

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <RoundButton
        glyph={Plus}
        label={t('chat.composer.attach')}
        onPress={open}
      />
      {isOpen && (
        <MenuSheet
          title={t('chat.composer.attach')}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
      {photo && (
        <SendPhotoSheet
          uri={photo.uri}
          onSend={body => {
            setPhoto(null);
            send({ type: 'photo', file: photo, body });
          }}
          onClose={() => setPhoto(null)}
        />
      )}
    </>
  );
}
