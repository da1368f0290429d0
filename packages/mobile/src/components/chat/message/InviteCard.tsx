// A ride invite, which can be answered without leaving the conversation.

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { RideCard, RsvpRequest } from '@softpedal/shared';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { useAnswerRide } from '../../../hooks/rides/useAnswerRide';
import { useRideTime } from '../../../hooks/rides/useRideTime';
import { useBusyAttempt } from '../../../hooks/useAttempt';
import { useFormat } from '../../../hooks/useFormat';
import { useGetMessageQuery } from '../../../services/chat';
import { ridesApi } from '../../../services/rides/rides';
import { spacing, target } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import IconDisc from '../../basics/IconDisc';
import LineThumbnail from '../../basics/LineThumbnail';
import Button from '../../controls/Button';
import Touchable from '../../controls/Touchable';

interface InviteCardProps {
  /** Null while the server does not have the message. */
  messageId: string | null;
  ride: RideCard;
  onLongPress(): void;
}

const INK_OF = {
  going: 'good',
  waitlisted: 'warning',
  declined: 'quiet',
  cancelled: 'danger',
  finished: 'quiet',
} as const;

function outcomeOf({ state, myRsvp }: RideCard): keyof typeof INK_OF | null {
  if (state === 'cancelled' || state === 'finished') return state;
  return myRsvp === 'invited' ? null : myRsvp;
}

export default function InviteCard({
  messageId,
  ride,
  onLongPress,
}: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const [attempt, isBusy] = useBusyAttempt();
  const format = useFormat();
  const navigation = useNavigation();
  const when = useRideTime(ride);
  const answerRide = useAnswerRide();
  const [getRide] = ridesApi.useLazyGetRideQuery();
  // Keeps the card in step with its ride.
  useGetMessageQuery(messageId ?? skipToken);

  const { id, distanceM, thumbnail } = ride;
  const outcome = outcomeOf(ride);
  const facts = [when, distanceM !== null && format.distance(distanceM)];

  async function answer(rsvp: RsvpRequest['rsvp']): Promise<void> {
    // The card does not say which roles I hold.
    await answerRide(await getRide(id).unwrap(), rsvp);
  }

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Ride', { rideId: id })}
        onLongPress={onLongPress}
        style={styles.ride}
      >
        {thumbnail ? (
          <LineThumbnail lines={thumbnail} />
        ) : (
          <IconDisc glyph={Bike} color="accent" size={52} />
        )}
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={2}>
            {ride.title}
          </AppText>
          <AppText variant="small" color="quiet">
            {joinFacts(facts)}
          </AppText>
          {outcome && (
            <AppText variant="label" color={INK_OF[outcome]}>
              {t(`chat.invite.outcomes.${outcome}`)}
            </AppText>
          )}
        </View>
      </Touchable>
      {(!outcome || outcome === 'declined') && (
        <Button
          label={t('chat.invite.accept')}
          disabled={isBusy}
          onPress={() => attempt(answer('going'))}
          style={styles.accept}
        />
      )}
      {!outcome && (
        <Button
          look="text"
          label={t('chat.invite.decline')}
          disabled={isBusy}
          onPress={() => attempt(answer('declined'))}
          style={styles.decline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.m },
  ride: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  words: { flex: 1 },
  accept: { minHeight: target.thumb, marginTop: spacing.s },
  decline: { marginBottom: -spacing.s },
});
