// The Groups tab: the rider's own groups, and public ones to discover.

import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/controls/RoundButton';
import Segmented from '../../components/controls/Segmented';
import SearchField from '../../components/forms/SearchField';
import GroupRow from '../../components/groups/GroupRow';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import Row from '../../components/lists/Row';
import EmptyState from '../../components/states/EmptyState';
import { useDebounced } from '../../hooks/useDebounced';
import {
  MY_GROUPS,
  useListGroupsInfiniteQuery,
  type GroupScope,
} from '../../services/groups/groups';
import { gutter, spacing } from '../../theme/tokens';

const SCOPES: GroupScope[] = ['mine', 'discover'];

export default function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<GroupScope>('mine');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const isMine = scope === 'mine';
  const query = useListGroupsInfiniteQuery(isMine ? MY_GROUPS : { scope, q });
  const lack = !isMine && q ? 'search' : scope;
  const create = {
    label: t('groups.list.create'),
    onPress: () => navigation.navigate('GroupEditor', {}),
  };

  return (
    <Screen
      title={t('common.tabs.groups')}
      scrolls={false}
      actions={
        <RoundButton
          look="primary"
          glyph={Plus}
          label={t('groups.editor.newTitle')}
          onPress={create.onPress}
        />
      }
    >
      <View style={styles.controls}>
        <Segmented<GroupScope>
          options={SCOPES.map(value => ({
            value,
            label: t(`groups.list.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
        {!isMine && (
          <SearchField
            label={t('groups.list.search')}
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </View>
      <PagedList
        key={scope}
        query={query}
        keyOf={group => group.id}
        renderItem={group => <GroupRow group={group} />}
        header={
          <Row
            glyph={ScanLine}
            color="accent"
            title={t('groups.scan.title')}
            detail={t('groups.scan.ways')}
            aria-label={t('groups.scan.title')}
            onPress={() => navigation.navigate('ScanInvite')}
          />
        }
        empty={
          <EmptyState
            glyph={isMine ? Users : Compass}
            title={t(`groups.list.empty.${lack}`)}
            message={t(`groups.list.advice.${lack}`)}
            action={create}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.m,
    paddingHorizontal: gutter,
    paddingBottom: spacing.xs,
  },
});
