// Everyone on a ride, by their answer. Its leaders can remove a rider.

import { managesRide, type Attendee, type Ride } from '@softpedal/shared';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import Avatar from '../../components/basics/Avatar';
import Badge from '../../components/basics/Badge';
import SectionHeader from '../../components/basics/SectionHeader';
import RoundButton from '../../components/controls/RoundButton';
import LoadedScreen from '../../components/layout/LoadedScreen';
import Screen from '../../components/layout/Screen';
import Row from '../../components/lists/Row';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetRideQuery,
  useRemoveAttendeeMutation,
} from '../../services/rides';
import { gutter, spacing } from '../../theme/tokens';

const ANSWERS = ['going', 'waitlisted', 'invited', 'declined'] as const;
const LIVE_TONES = { riding: 'good', stopped: 'quiet', sos: 'danger' } as const;

export default function AttendeesScreen({
  navigation,
  route,
}: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [removeAttendee] = useRemoveAttendeeMutation();

  async function remove({
    rideId,
    userId,
    displayName,
    liveState,
  }: Attendee): Promise<void> {
    const isSure = await confirm({
      title: t('rides.attendees.removeTitle', { name: displayName }),
      message:
        liveState === 'sos'
          ? t('safety.sos.other.removal', { name: displayName })
          : t('rides.attendees.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isSure) await attempt(removeAttendee({ id: rideId, userId }).unwrap());
  }

  function rowOf(ride: Ride, rider: Attendee): ReactElement {
    const { userId, displayName, liveState } = rider;
    const isOrganizer = userId === ride.organizerId;
    return (
      <Row
        leading={<Avatar {...rider} id={userId} />}
        title={displayName}
        detail={isOrganizer && t('rides.attendees.organizer')}
        trailing={
          liveState !== 'idle' && (
            <Badge
              label={t(`rides.attendees.${liveState}`)}
              tone={LIVE_TONES[liveState]}
            />
          )
        }
        control={
          managesRide(ride, me.id) &&
          !isOrganizer &&
          userId !== me.id && (
            <RoundButton
              glyph={UserMinus}
              label={t('rides.attendees.remove', { name: displayName })}
              onPress={() => remove(rider)}
            />
          )
        }
        onPress={() => navigation.navigate('Rider', { userId })}
      />
    );
  }

  return (
    <LoadedScreen query={useGetRideQuery(route.params.rideId)}>
      {ride => (
        <Screen title={t('rides.attendees.title')} scrolls={false}>
          <SectionList
            sections={ANSWERS.map(key => ({
              key,
              title: t(`rides.standings.${key}`),
              data: ride.attendees.filter(({ rsvp }) => rsvp === key),
            })).filter(({ data }) => data.length > 0)}
            keyExtractor={rider => rider.userId}
            renderItem={({ item }) => rowOf(ride, item)}
            renderSectionHeader={({ section }) => (
              <SectionHeader title={section.title} />
            )}
            renderSectionFooter={() => <View style={styles.gap} />}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.list}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: gutter },
  gap: { height: spacing.l },
});
