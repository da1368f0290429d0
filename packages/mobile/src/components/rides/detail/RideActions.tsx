// The controls under a ride: the RSVP, Chat and Start, for as long as each applies.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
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
  const navigation = useNavigation();
  const may = useRidePermissions(ride);
  const chat = may.chat && (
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
      {may.join && !isRecording && <RsvpSwitch ride={ride} />}
      {isRecording || may.start ? (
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
