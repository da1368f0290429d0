// The buttons under a ride: Chat and Start, for as long as each applies.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { mayChat, mayStart } from '../../../helpers/rides';
import Button from '../../controls/Button';
import StartButton from '../../recording/StartButton';

interface RideActionsProps {
  ride: Ride;
  isRecording: boolean;
}

export default function RideActions({
  ride,
  isRecording,
}: RideActionsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const navigation = useNavigation();
  const chat = mayChat(ride) && (
    <Button
      look="secondary"
      glyph={MessageCircle}
      label={t('rides.chat')}
      onPress={() => navigation.navigate('Conversation', { rideId: ride.id })}
      style={styles.chat}
    />
  );

  if (isRecording || mayStart(ride, clock.now()))
    return <StartButton ride={ride} beside={chat} />;
  return <View style={styles.row}>{chat}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chat: { flex: 1 },
});
