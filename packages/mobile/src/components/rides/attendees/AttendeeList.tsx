// Everyone on a ride, by their answer, with their roles.

import { useNavigation } from '@react-navigation/native';
import type { Attendee, Ride, RideRole } from '@softpedal/shared';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../helpers/facts';
import { gutter, spacing } from '../../../theme/tokens';
import Avatar from '../../basics/Avatar';
import Badge from '../../basics/Badge';
import SectionHeader from '../../basics/SectionHeader';
import Row from '../../lists/Row';
import EmptyState from '../../states/EmptyState';
import AttendeeMenu from './AttendeeMenu';

export interface RoleChange {
  userId: string;
  role: RideRole | null;
}

interface AttendeeListProps {
  ride: Ride;
  onRoleChange(change: RoleChange): void;
}

const ANSWERS = ['going', 'waitlisted', 'invited', 'declined'] as const;
const LIVE_TONES = { riding: 'good', stopped: 'quiet', sos: 'danger' } as const;

export default function AttendeeList({
  ride,
  onRoleChange,
}: AttendeeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rolesFirst = [
    ...ride.attendees.filter(({ role }) => role !== null),
    ...ride.attendees.filter(({ role }) => role === null),
  ];

  function rowOf(rider: Attendee): ReactElement {
    const { userId, displayName, liveState } = rider;
    return (
      <Row
        leading={<Avatar {...rider} id={userId} />}
        title={displayName}
        detail={joinFacts([
          userId === ride.organizerId && t('rides.attendees.organizer'),
          rider.role && t(`dashboard.roles.${rider.role}`),
        ])}
        trailing={
          liveState !== 'idle' && (
            <Badge
              label={t(`rides.attendees.${liveState}`)}
              tone={LIVE_TONES[liveState]}
            />
          )
        }
        control={
          <AttendeeMenu
            ride={ride}
            rider={rider}
            onRole={role => onRoleChange({ userId, role })}
          />
        }
        onPress={() => navigation.navigate('Rider', { userId })}
      />
    );
  }

  return (
    <SectionList
      sections={ANSWERS.map(key => ({
        key,
        title: t(`rides.standings.${key}`),
        data: rolesFirst.filter(({ rsvp }) => rsvp === key),
      })).filter(({ data }) => data.length > 0)}
      keyExtractor={rider => rider.userId}
      renderItem={({ item }) => rowOf(item)}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} />
      )}
      renderSectionFooter={() => <View style={styles.gap} />}
      ListEmptyComponent={
        <EmptyState glyph={Users} title={t('planning.leader.nobody')} />
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: gutter },
  gap: { height: spacing.l },
});
