// The menu of what a rider needs now and then. The ride goes on meanwhile.

import { StackActions, useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRide } from '../../../services/liveRides';
import { selectRecording } from '../../../store/recording';
import { target } from '../../../theme/tokens';
import MenuButton from '../../layout/MenuButton';

interface MoreButtonProps {
  rideId: string;
  isRiding: boolean;
  onVoiceNote(): void;
}

export default function MoreButton({
  rideId,
  isRiding,
  onVoiceNote,
}: MoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ride = useAppSelector(state =>
    isRiding ? selectRecording(state) : selectRide(state, rideId)
  );
  const hasCompany = ride?.solo === false;

  return (
    <MenuButton
      look="floating"
      size={target.glove}
      title={ride?.title ?? t('common.more')}
      items={[
        isRiding && {
          glyph: Mic,
          label: t('dashboard.actions.voiceNote'),
          onPress: onVoiceNote,
        },
        hasCompany && {
          glyph: MessageCircle,
          label: t('dashboard.actions.chat'),
          onPress: () => navigation.navigate('Conversation', { rideId }),
        },
        hasCompany && {
          glyph: Info,
          label: t('dashboard.actions.details'),
          onPress: () => navigation.navigate('Ride', { rideId }),
        },
        isRiding && {
          glyph: Bluetooth,
          label: t('dashboard.actions.sensors'),
          onPress: () => navigation.navigate('Sensors'),
        },
        {
          glyph: House,
          label: t('dashboard.actions.home'),
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
        },
      ]}
    />
  );
}
