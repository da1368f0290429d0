// The loops that were found, or what stands in the way of finding any.

import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toFailure } from '../../../helpers/failure';
import type { LoopSearch } from '../../../hooks/routes/useLoopSearch';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import EmptyState from '../../states/EmptyState';
import FailureNotice from '../../states/FailureNotice';
import Notice from '../../states/Notice';
import Spinner from '../../states/Spinner';
import LoopCard from './LoopCard';

interface LoopListProps {
  search: LoopSearch;
}

export default function LoopList({
  search: { start, options, loops, chosen, error, choose, retry },
}: LoopListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, details } = toFailure(error);

  if (!start || code === 'waypoint_off_map') {
    return (
      <Notice
        tone="accent"
        glyph={MapPinPlus}
        message={
          start
            ? t('loops.offMap', { area: String(details?.area) })
            : t('loops.askStart')
        }
      />
    );
  }
  if (error) return <FailureNotice error={error} onRetry={retry} />;
  if (!loops) return <Spinner />;
  if (loops.length === 0) {
    return (
      <EmptyState
        glyph={RouteOff}
        title={t('loops.noneTitle')}
        message={t('loops.noneMessage')}
      />
    );
  }

  const distance = format.wholeDistance(options.distanceM);
  return (
    <View role="radiogroup" style={styles.list}>
      {!loops.some(loop => loop.fitsLength) && (
        <Notice tone="warning" message={t('loops.nearest', { distance })} />
      )}
      {loops.map((loop, index) => (
        <LoopCard
          key={index}
          loop={loop}
          isChosen={loop === chosen}
          wantsStop={options.withStop}
          onPress={() => choose(loop)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
});
