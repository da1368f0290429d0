// The menu of what a rider needs now and then. The ride goes on meanwhile.

import { StackActions, useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRide } from '../../../services/liveRides';
import { selectRecording } from '../../../store/recording';
import { target } from '../../../theme/tokens';
import RoundButton from '../../controls/RoundButton';
import MenuSheet from '../../layout/MenuSheet';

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
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RoundButton
        look="floating"
        size={target.glove}
        glyph={Ellipsis}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && ride && (
        <MenuSheet
          title={ride.title}
          onClose={() => setIsOpen(false)}
          items={[
            isRiding && {
              glyph: Mic,
              label: t('dashboard.actions.voiceNote'),
              onPress: onVoiceNote,
            },
            !ride.solo && {
              glyph: MessageCircle,
              label: t('dashboard.actions.chat'),
              onPress: () => navigation.navigate('Conversation', { rideId }),
            },
            !ride.solo && {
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
              label: t('common.tabs.home'),
              onPress: () =>
                navigation.dispatch(
                  StackActions.popTo('Tabs', { screen: 'Home' })
                ),
            },
          ]}
        />
      )}
    </>
  );
}
