// The rider's groups and friends, each of which can be ticked for an invitation.

import type { Attendee, InvitationRequest, Rider } from '@softpedal/shared';
import { useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyGroups } from '../../hooks/rides/useMyGroups';
import { useListRidersInfiniteQuery } from '../../services/follows';
import { spacing } from '../../theme/tokens';
import Avatar from '../basics/Avatar';
import Badge from '../basics/Badge';
import SectionHeader from '../basics/SectionHeader';
import ChoiceRow from '../lists/ChoiceRow';
import PagedList from '../lists/PagedList';
import Row from '../lists/Row';
import EmptyState from '../states/EmptyState';
import FailureNotice from '../states/FailureNotice';

interface InviteeListProps {
  chosen: InvitationRequest;
  /** They are listed with their answer, and cannot be invited again. */
  attendees: Attendee[];
  onChange(chosen: InvitationRequest): void;
}

export default function InviteeList({
  chosen,
  attendees,
  onChange,
}: InviteeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friends = useListRidersInfiniteQuery({ list: 'friends' });
  const { currentData: groups = [], error, refetch } = useMyGroups();

  function toggle(kind: keyof InvitationRequest, id: string): void {
    const others = chosen[kind].filter(other => other !== id);
    onChange({
      ...chosen,
      [kind]: chosen[kind].includes(id) ? others : [...others, id],
    });
  }

  function friendRow(friend: Rider): ReactElement {
    const row = { title: friend.displayName, leading: <Avatar {...friend} /> };
    const rsvp = attendees.find(({ userId }) => userId === friend.id)?.rsvp;
    return rsvp ? (
      <Row
        {...row}
        trailing={<Badge tone="quiet" label={t(`rides.standings.${rsvp}`)} />}
      />
    ) : (
      <ChoiceRow
        {...row}
        role="checkbox"
        chosen={chosen.userIds.includes(friend.id)}
        onPress={() => toggle('userIds', friend.id)}
      />
    );
  }

  return (
    <PagedList
      query={friends}
      keyOf={friend => friend.id}
      renderItem={friendRow}
      header={
        <>
          {!friends.error && <FailureNotice error={error} onRetry={refetch} />}
          {groups.length > 0 && (
            <View style={styles.groups}>
              <SectionHeader title={t('rides.invite.groups')} />
              {groups.map(({ id, name, memberCount: count }) => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  leading={<Avatar id={id} displayName={name} />}
                  title={name}
                  detail={t('rides.invite.members', { count })}
                  chosen={chosen.groupIds.includes(id)}
                  onPress={() => toggle('groupIds', id)}
                />
              ))}
            </View>
          )}
          <SectionHeader title={t('rides.invite.friends')} />
        </>
      }
      empty={
        <EmptyState
          glyph={UserSearch}
          title={t('rides.invite.noFriends')}
          message={t('rides.invite.noFriendsMessage')}
          action={{
            label: t('rides.invite.findRiders'),
            onPress: () => navigation.navigate('FindRiders'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ groups: { marginBottom: spacing.l } });
