// A row that is deleted by a swipe to the left, or by a screen reader's action.

import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import Row, { type RowProps } from './Row';

interface SwipeRowProps extends RowProps {
  /** It may ask first. A row that is still there afterwards slides back. */
  onDelete(): Promise<unknown>;
}

export default function SwipeRow({
  onDelete,
  ...row
}: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const swipeable = useRef<SwipeableMethods>(null);

  async function deleteOrSlideBack(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableWillOpen={deleteOrSlideBack}
      childrenContainerStyle={{ backgroundColor: colors.ground }}
      renderRightActions={() => (
        <View
          aria-hidden
          style={[styles.behind, { backgroundColor: colors.dangerFill }]}
        >
          <Icon glyph={Trash} color="onFill" />
          <AppText variant="label" color="onFill">
            {t('common.delete')}
          </AppText>
        </View>
      )}
    >
      <Row
        {...row}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
