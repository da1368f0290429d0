// The rider's groups, friends and fellow members, to be ticked for an invitation.

import { useNavigation } from '@react-navigation/native';
import type { Attendee, InvitationRequest, Rider } from '@softpedal/shared';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useAcquaintances } from '../../../hooks/rides/useAcquaintances';
import { spacing } from '../../../theme/tokens';
import Avatar from '../../basics/Avatar';
import Badge from '../../basics/Badge';
import SectionHeader from '../../basics/SectionHeader';
import SearchField from '../../forms/SearchField';
import ChoiceRow from '../../lists/ChoiceRow';
import Row from '../../lists/Row';
import SectionedList from '../../lists/SectionedList';
import EmptyState from '../../states/EmptyState';
import FailureNotice from '../../states/FailureNotice';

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
  const [search, setSearch] = useState('');
  const acquaintances = useAcquaintances(search);
  const { currentData: groups = [], error, refetch } = useMyGroups();

  function toggle(kind: keyof InvitationRequest, id: string): void {
    const others = chosen[kind].filter(other => other !== id);
    onChange({
      ...chosen,
      [kind]: chosen[kind].includes(id) ? others : [...others, id],
    });
  }

  function riderRow(rider: Rider): ReactElement {
    const row = { title: rider.displayName, leading: <Avatar {...rider} /> };
    const rsvp = attendees.find(({ userId }) => userId === rider.id)?.rsvp;
    return rsvp ? (
      <Row
        key={rider.id}
        {...row}
        trailing={<Badge tone="quiet" label={t(`rides.standings.${rsvp}`)} />}
      />
    ) : (
      <ChoiceRow
        key={rider.id}
        {...row}
        role="checkbox"
        chosen={chosen.userIds.includes(rider.id)}
        onPress={() => toggle('userIds', rider.id)}
      />
    );
  }

  const findRiders = {
    label: t('rides.invite.findRiders'),
    onPress: () => navigation.navigate('FindRiders'),
  };

  return (
    <SectionedList
      sections={acquaintances.map(({ kind, query, riders }) => ({
        title: t(`rides.invite.${kind}`),
        query,
        rows: riders.map(riderRow),
      }))}
      header={
        <View style={styles.header}>
          <SearchField
            label={t('rides.invite.search')}
            value={search}
            onChangeText={setSearch}
          />
          {acquaintances.every(({ query }) => !query.error) && (
            <FailureNotice error={error} onRetry={refetch} />
          )}
          {groups.length > 0 && search === '' && (
            <View>
              <SectionHeader title={t('rides.invite.groups')} />
              {groups.map(({ id, name, memberCount: count }) => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  leading={<Avatar id={id} displayName={name} />}
                  title={name}
                  detail={t('groups.memberCount', { count })}
                  chosen={chosen.groupIds.includes(id)}
                  onPress={() => toggle('groupIds', id)}
                />
              ))}
            </View>
          )}
        </View>
      }
      empty={
        search === '' ? (
          <EmptyState
            glyph={UserSearch}
            title={t('rides.invite.noFriends')}
            message={t('rides.invite.noFriendsMessage')}
            action={findRiders}
          />
        ) : (
          <EmptyState
            glyph={UserSearch}
            title={t('rides.invite.noMatch')}
            action={findRiders}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.s } });
