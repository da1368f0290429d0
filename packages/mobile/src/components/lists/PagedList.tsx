// A list that the server gives page by page, with its loading, error and empty
// states, pull to refresh, and a way back to the top.

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services/query';
import { gutter, spacing } from '../../theme/tokens';
import RoundButton from '../controls/RoundButton';
import FailureNotice from '../states/FailureNotice';
import Loaded from '../states/Loaded';
import Spinner from '../states/Spinner';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

const FAR_DOWN = 500;

export default function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Item>>(null);
  const [isFarDown, setIsFarDown] = useState(false);
  const [isPulled, setIsPulled] = useState(false);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && <Spinner />}
            {pages && !query.isFetching && (
              <FailureNotice error={query.error} onRetry={query.refetch} />
            )}
          </>
        }
        refreshing={isPulled}
        onRefresh={refresh}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        onScroll={({ nativeEvent }) =>
          setIsFarDown(nativeEvent.contentOffset.y > FAR_DOWN)
        }
        scrollEventThrottle={200}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarDown && (
        <View style={styles.toTop}>
          <RoundButton
            look="floating"
            glyph={ArrowUp}
            label={t('common.backToTop')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: gutter, paddingBottom: 72 },
  toTop: { position: 'absolute', right: gutter, bottom: spacing.l },
});
