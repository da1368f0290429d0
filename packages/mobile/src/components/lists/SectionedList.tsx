// Several paged lists as one, each under its heading. A section begins once the
// one above it has been read to its end.

import { asSinglePage } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services/query';
import { spacing } from '../../theme/tokens';
import SectionHeader from '../basics/SectionHeader';
import PagedList from './PagedList';

interface Section {
  title: string;
  query: PagedQuery<unknown>;
  /** Each with a key. */
  rows: ReactElement[];
}

interface SectionedListProps {
  sections: Section[];
  header?: ReactElement;
  empty: ReactElement;
}

export default function SectionedList({
  sections,
  header,
  empty,
}: SectionedListProps): ReactElement {
  const queries = sections.map(({ query }) => query);
  const growing = queries.find(query => query.hasNextPage);
  const shown = growing
    ? sections.slice(0, queries.indexOf(growing) + 1)
    : sections;
  const entries = shown.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({ row, title, isFirst: index === 0 }))
  );
  const isKnown =
    entries.length > 0 || queries.every(query => query.currentData);

  return (
    <PagedList
      query={{
        currentData: isKnown ? { pages: [asSinglePage(entries)] } : undefined,
        error: queries.find(query => query.error)?.error,
        isFetching: queries.some(query => query.isFetching),
        refetch: () => Promise.all(queries.map(query => query.refetch())),
        hasNextPage: growing !== undefined,
        isFetchingNextPage: growing?.isFetchingNextPage ?? false,
        fetchNextPage: () => growing?.fetchNextPage(),
      }}
      keyOf={({ row, title }) => `${title}-${row.key}`}
      renderItem={({ row, title, isFirst }) => (
        <View style={isFirst && styles.first}>
          {isFirst && <SectionHeader title={title} />}
          {row}
        </View>
      )}
      header={header}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ first: { marginTop: spacing.s } });
