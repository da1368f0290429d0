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
import { useMe } from '../../../hooks/useMe';
import Button from '../../controls/Button';
import StartButton from '../../recording/StartButton';
import RsvpButtons from '../attendees/RsvpButtons';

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
  const me = useMe();
  const isEarly = isFarAhead(ride, clock.now());
  const myPhase = ride.attendees.find(({ userId }) => userId === me.id)?.phase;
  // A rider who only tried the ride out still has it ahead of them.
  const hasRidden =
    myPhase === 'finished' && ride.state !== 'planned' && !isEarly;
  const isStartMain = isRecording || (may.start && !isEarly && !hasRidden);
  const chat = may.chat && (
    <Button
      look={isStartMain ? 'secondary' : 'text'}
      glyph={MessageCircle}
      label={t('rides.chat')}
      onPress={() => navigation.navigate('Conversation', { rideId: ride.id })}
      style={styles.chat}
    />
  );

  return (
    <>
      {may.join && !isRecording && !hasRidden && (
        <RsvpButtons ride={ride} isMain={isEarly} />
      )}
      {ride.state === 'finished' && !isStartMain && !isEarly && (
        <Button
          glyph={Repeat}
          label={t('planning.again')}
          onPress={() =>
            navigation.navigate('RideEditor', { pastRideId: ride.id })
          }
        />
      )}
      {isRecording || may.start ? (
        <StartButton ride={ride} beside={chat} isQuiet={!isStartMain} />
      ) : (
        chat && <View style={styles.row}>{chat}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chat: { flex: 1 },
});
