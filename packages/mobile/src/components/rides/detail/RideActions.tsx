// The controls under a ride: the RSVP, Chat and Start, for as long as each applies.

import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@softpedal/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/RuntimeContext';
import { isFarAhead } from '../../../helpers/rides/rides';
import { useRidePermissions } from '../../../hooks/rides/useRidePermissions';
import { spacing } from '../../../theme/tokens';
import Button from '../../controls/Button';
import StartButton from '../../recording/StartButton';
import RsvpButtons from './RsvpButtons';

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
  const may = useRidePermissions(ride);
  const mayAnswer = may.join && !isRecording;
  const isAnswerMain = mayAnswer && isFarAhead(ride, clock.now());
  const chat = may.chat && (
    <Button
      look={isAnswerMain ? 'text' : 'secondary'}
      glyph={MessageCircle}
      label={t('rides.chat')}
      onPress={() => navigation.navigate('Conversation', { rideId: ride.id })}
      style={styles.chat}
    />
  );

  return (
    <>
      {mayAnswer && <RsvpButtons ride={ride} isMain={isAnswerMain} />}
      {isRecording || may.start ? (
        <StartButton ride={ride} beside={chat} />
      ) : (
        <View style={styles.row}>
          {chat}
          {ride.state === 'finished' && (
            <Button
              glyph={Repeat}
              label={t('planning.again')}
              onPress={() =>
                navigation.navigate('RideEditor', { pastRideId: ride.id })
              }
              style={styles.again}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
  chat: { flex: 1 },
  again: { flex: 2 },
});
