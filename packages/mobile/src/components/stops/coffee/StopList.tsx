// The Coffee tab's sheet: a header, then each stop with its hours.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Poi } from '@softpedal/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Query } from '../../../services/query';
import { gutter, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import SectionHeader from '../../basics/SectionHeader';
import EmptyState from '../../states/EmptyState';
import FailureNotice from '../../states/FailureNotice';
import Loaded from '../../states/Loaded';
import StopRow from '../StopRow';

interface StopListProps {
  query: Query<unknown>;
  stops: Poi[];
  header: ReactNode;
  emptyTitle: string;
  /** Shown in place of the list, while there is nothing to search by. */
  prompt: ReactElement | false;
  onOpen(stop: Poi): void;
}

/** Past this many, a planned or recommended stop would be lost in the list. */
const SHORT_LIST = 5;

const rankOf = (stop: Poi): number => stop.recommendation?.rank ?? 0;

export default function StopList({
  query,
  stops,
  header,
  emptyTitle,
  prompt,
  onOpen,
}: StopListProps): ReactElement {
  const { t } = useTranslation();
  const planned = stops.filter(stop => stop.planned);
  const best = stops
    .filter(stop => rankOf(stop) && !stop.planned)
    .sort((a, b) => rankOf(a) - rankOf(b));
  const rowOf = (stop: Poi): ReactElement => (
    <StopRow key={stop.id} stop={stop} onPress={() => onOpen(stop)} />
  );

  return (
    <BottomSheetFlatList
      data={stops}
      keyExtractor={(stop: Poi) => stop.id}
      renderItem={({ item }: { item: Poi }) => rowOf(item)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View>
          {header}
          {query.currentData !== undefined && (
            <FailureNotice error={query.error} onRetry={query.refetch} />
          )}
          {planned.length + best.length > 0 && stops.length > SHORT_LIST && (
            <>
              {planned.length > 0 && (
                <SectionHeader title={t('stops.planned')} />
              )}
              {planned.map(rowOf)}
              {best.length > 0 && (
                <SectionHeader title={t('stops.recommended')} />
              )}
              {best.map(rowOf)}
              <SectionHeader
                title={t('stops.count', { count: stops.length })}
              />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        prompt || (
          <Loaded query={query}>
            {() => <EmptyState glyph={Coffee} title={emptyTitle} />}
          </Loaded>
        )
      }
      ListFooterComponent={
        <AppText variant="tiny" color="quiet" centered style={styles.credit}>
          {t('common.mapCredit')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter },
  credit: { paddingVertical: spacing.l },
});
