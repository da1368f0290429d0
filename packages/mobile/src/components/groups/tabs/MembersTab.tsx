// Who is in a group, with search, and for admins a menu on each rider.

import { useNavigation } from '@react-navigation/native';
import { type Member } from '@softpedal/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FACT_SEPARATOR } from '../../../helpers/facts';
import { useDebounced } from '../../../hooks/useDebounced';
import { useFormat } from '../../../hooks/useFormat';
import { useListMembersInfiniteQuery } from '../../../services/groups/groups';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Avatar from '../../basics/Avatar';
import RoundButton from '../../controls/RoundButton';
import SearchField from '../../forms/SearchField';
import PagedList from '../../lists/PagedList';
import Row from '../../lists/Row';
import EmptyState from '../../states/EmptyState';
import MemberMenu from '../admin/MemberMenu';
import type { TabProps } from './TabStrip';

export default function MembersTab({ group }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [managed, setManaged] = useState<Member | null>(null);
  const q = useDebounced(typed.trim());

  function rowOf(member: Member): ReactElement {
    const { userId, displayName: name, role, joinedAt } = member;
    const isOwner = userId === group.ownerId;
    const rank = isOwner ? 'owner' : 'admin';
    return (
      <Row
        title={name}
        detail={
          <>
            {role === 'admin' && (
              <AppText variant="label" color="accent">
                {t(`groups.members.${rank}`)}
                {FACT_SEPARATOR}
              </AppText>
            )}
            {t('groups.members.joined', { date: format.date(joinedAt) })}
          </>
        }
        leading={<Avatar id={userId} {...member} />}
        onPress={() => navigation.navigate('Rider', { userId })}
        control={
          group.myRole === 'admin' &&
          !isOwner && (
            <RoundButton
              look="bare"
              glyph={Ellipsis}
              label={t('groups.members.manage', { name })}
              onPress={() => setManaged(member)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={useListMembersInfiniteQuery({ groupId: group.id, q })}
        keyOf={member => member.userId}
        renderItem={rowOf}
        header={
          <View style={styles.search}>
            <SearchField
              label={t('groups.members.search')}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
        }
        empty={<EmptyState glyph={Users} title={t('groups.members.noMatch')} />}
      />
      {managed && (
        <MemberMenu
          member={managed}
          ownerId={group.ownerId}
          onClose={() => setManaged(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: spacing.l, marginBottom: spacing.xs },
});
