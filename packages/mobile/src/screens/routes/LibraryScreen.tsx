// The Routes tab: my routes and the community's, and the ways to make another.

import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RouteGlyph from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import Button from '../../components/controls/Button';
import ChipRow from '../../components/controls/ChipRow';
import RadioChips from '../../components/controls/RadioChips';
import RoundButton from '../../components/controls/RoundButton';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import DraftNotice from '../../components/routes/DraftNotice';
import FilterSheet from '../../components/routes/library/FilterSheet';
import RouteRow from '../../components/routes/library/RouteRow';
import ScopeSwitch, {
  type RouteScope,
} from '../../components/routes/library/ScopeSwitch';
import EmptyState from '../../components/states/EmptyState';
import Notice from '../../components/states/Notice';
import { useImport } from '../../context/ImportContext';
import {
  filterQuery,
  filtersText,
  NO_FILTERS,
} from '../../helpers/routes/routeFilters';
import { useOpenBuilder } from '../../hooks/routes/useOpenBuilder';
import { useFormat } from '../../hooks/useFormat';
import { useListRoutesInfiniteQuery } from '../../services/routes/routes';
import { spacing } from '../../theme/tokens';

const SORTS = ['newest', 'popularity', 'distance'] as const;

export default function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openBuilder = useOpenBuilder();
  const { pickFile } = useImport();
  const [scope, setScope] = useState<RouteScope>('mine');
  const [sort, setSort] = useState<(typeof SORTS)[number]>('newest');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const query = useListRoutesInfiniteQuery({
    scope,
    sort,
    ...filterQuery(filters, format.units),
  });

  const filtered = filtersText(t, format, filters);
  const build = {
    label: t('routes.build'),
    onPress: () => openBuilder({ id: uuid() }),
  };
  const clear = {
    label: t('routes.filters.clear'),
    onPress: () => setFilters(NO_FILTERS),
  };

  const header = (
    <View style={styles.header}>
      <Button
        look="secondary"
        glyph={Repeat}
        label={t('loops.title')}
        onPress={() => navigation.navigate('FindLoop')}
      />
      <ScopeSwitch value={scope} onChange={setScope} />
      <ChipRow>
        <RoundButton
          glyph={SlidersHorizontal}
          label={t('routes.filters.title')}
          onPress={() => setIsFiltering(true)}
        />
        <View role="radiogroup" style={styles.row}>
          <RadioChips<typeof sort>
            options={SORTS.map(value => ({
              value,
              label: t(`routes.sorts.${value}`),
            }))}
            value={sort}
            onChange={setSort}
          />
        </View>
      </ChipRow>
      {filtered !== '' && (
        <Notice glyph={SlidersHorizontal} message={filtered} action={clear} />
      )}
      <DraftNotice />
    </View>
  );
  const empty = filtered ? (
    <EmptyState glyph={RouteGlyph} title={t('routes.empty.filtered')} />
  ) : (
    <EmptyState
      glyph={RouteGlyph}
      title={t(`routes.empty.${scope}.title`)}
      message={t(`routes.empty.${scope}.message`)}
      action={build}
    />
  );

  return (
    <Screen
      title={t('common.tabs.routes')}
      scrolls={false}
      actions={
        <View style={styles.row}>
          <RoundButton
            glyph={FileUp}
            label={t('files.import')}
            onPress={pickFile}
          />
          <RoundButton look="primary" glyph={Plus} {...build} />
        </View>
      }
    >
      <PagedList
        query={query}
        keyOf={route => route.id}
        header={header}
        empty={empty}
        renderItem={route => (
          <RouteRow
            route={route}
            onPress={() => navigation.navigate('Route', { routeId: route.id })}
          />
        )}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.s },
  row: { flexDirection: 'row', gap: spacing.s },
});
