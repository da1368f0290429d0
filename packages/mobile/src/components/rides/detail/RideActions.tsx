// The controls under a ride: the RSVP, Chat and Start, for as long as each applies.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { isOver, mayChat, mayStart } from '../../../helpers/rides';
import { useMe } from '../../../hooks/useMe';
import Button from '../../controls/Button';
import StartButton from '../../recording/StartButton';
import RsvpSwitch from '../RsvpSwitch';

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
  const isOrganizer = useMe().id === ride.organizerId;
  const chat = mayChat(ride) && (
    <Button
      look="secondary"
      glyph={MessageCircle}
      label={t('rides.chat')}
      onPress={() => navigation.navigate('Conversation', { rideId: ride.id })}
      style={styles.chat}
    />
  );

  return (
    <>
      {!isOrganizer && !isOver(ride) && !isRecording && (
        <RsvpSwitch ride={ride} />
      )}
      {isRecording || mayStart(ride, clock.now()) ? (
        <StartButton ride={ride} beside={chat} />
      ) : (
        <View style={styles.row}>{chat}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chat: { flex: 1 },
});
