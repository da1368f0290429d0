// Finds other riders by name.

import { findsStrangers } from '@softpedal/shared';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import RiderRow from '../../components/safety/RiderRow';
import EmptyState from '../../components/states/EmptyState';
import { useDebounced } from '../../hooks/useDebounced';
import { useListRidersInfiniteQuery } from '../../services/safety/follows';
import { gutter, spacing } from '../../theme/tokens';

export default function FindRidersScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useListRidersInfiniteQuery(
    { list: 'everyone', q },
    { skip: !q }
  );
  const emptyState = (kind: 'start' | 'short' | 'none'): ReactElement => (
    <EmptyState
      glyph={UserSearch}
      title={t(`safety.find.${kind}`)}
      message={t(`safety.find.${kind}Hint`)}
    />
  );

  return (
    <Screen title={t('safety.find.title')} scrolls={false}>
      <View style={styles.search}>
        <SearchField
          label={t('safety.find.search')}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="words"
          autoFocus
        />
      </View>
      {q ? (
        <PagedList
          query={query}
          keyOf={rider => rider.id}
          renderItem={rider => <RiderRow rider={rider} />}
          empty={emptyState(findsStrangers(q) ? 'none' : 'short')}
        />
      ) : (
        emptyState('start')
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gutter, paddingVertical: spacing.s },
});
