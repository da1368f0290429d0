// The menu of what a rider needs now and then. The ride goes on meanwhile.

import { StackActions, useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Camera from 'lucide-react-native/icons/camera';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unreadIn } from '../../../helpers/chat';
import { useKeepMedia } from '../../../hooks/dashboard/useKeepMedia';
import { usePhoto } from '../../../hooks/media/usePhoto';
import { useAppSelector } from '../../../hooks/useStore';
import { selectThreads } from '../../../services/chat';
import { selectRide } from '../../../services/rides/liveRides';
import { selectUnsentReadSeq } from '../../../store/chat/chat';
import { selectRecording } from '../../../store/riding/recording';
import type { RootState } from '../../../store/reducer';
import { target } from '../../../theme/tokens';
import MenuButton from '../../layout/MenuButton';
import FollowMeSheet from '../../links/FollowMeSheet';
import PinDisc from '../../map/PinDisc';

const BADGE_SIZE = 28;

interface MoreButtonProps {
  rideId: string;
  isRiding: boolean;
  onVoiceNote(): void;
}

function selectUnreadOnRide(state: RootState, rideId: string): number {
  const thread = selectThreads(state).find(one => one.rideId === rideId);
  return thread ? unreadIn(thread, selectUnsentReadSeq(state, thread.id)) : 0;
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
  const unread = useAppSelector(state => selectUnreadOnRide(state, rideId));
  const chatLabel =
    unread > 0
      ? t('dashboard.actions.chatUnread', { unread })
      : t('dashboard.actions.chat');
  const getPhoto = usePhoto();
  const keepMedia = useKeepMedia(rideId);
  const [isSharing, setIsSharing] = useState(false);

  async function takePhoto(): Promise<void> {
    const file = await getPhoto('take');
    if (file) await keepMedia('photo', file);
  }

  return (
    <View>
      <MenuButton
        look="floating"
        size={target.glove}
        title={ride?.title ?? t('common.more')}
        items={[
          isRiding && {
            glyph: Camera,
            label: t('dashboard.actions.takePhoto'),
            onPress: takePhoto,
          },
          isRiding && {
            glyph: Mic,
            label: t('dashboard.actions.voiceNote'),
            onPress: onVoiceNote,
          },
          hasCompany && {
            glyph: MessageCircle,
            label: chatLabel,
            onPress: () => navigation.navigate('Conversation', { rideId }),
          },
          hasCompany && {
            glyph: Info,
            label: t('dashboard.actions.details'),
            onPress: () => navigation.navigate('Ride', { rideId }),
          },
          isRiding && {
            glyph: Link,
            label: t('links.followMe.offer'),
            onPress: () => setIsSharing(true),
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
              navigation.dispatch(
                StackActions.popTo('Tabs', { screen: 'Home' })
              ),
          },
        ]}
      />
      {isSharing && (
        <FollowMeSheet rideId={rideId} onClose={() => setIsSharing(false)} />
      )}
      {unread > 0 && (
        <View accessible aria-label={chatLabel} style={styles.badge}>
          <PinDisc fill="accentFill" text={String(unread)} size={BADGE_SIZE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, left: -4, pointerEvents: 'none' },
});
