// A sheet that rises over the screen for one question. Mount it to open it.
// Keep a form's state in a component inside the sheet, next to its fields.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useMayDiscard } from '../../hooks/dialogs/useMayDiscard';
import { gutter, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import RoundButton from '../controls/RoundButton';
import { SheetGuardContext } from './useSheetGuard';
import { useSheetLook } from './useSheetLook';

export const SHEET_HOST = 'sheets';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export default function Sheet({
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { bottom, left, right } = useSafeAreaInsets();
  const look = useSheetLook();
  // Under another screen, such as the Paywall, it hides and keeps what was typed.
  const isFocused = useIsFocused();
  const mayDiscard = useMayDiscard();
  const [hasChanges, setHasChanges] = useState(false);

  const askToClose = useCallback(async () => {
    if (!hasChanges || (await mayDiscard())) onClose();
  }, [hasChanges, mayDiscard, onClose]);

  // On iOS a number pad or a field of several lines has no key that closes it.
  function tapOutside(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else void askToClose();
  }

  // A keyboard left open by the screen's own field would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        void askToClose();
        return true;
      });
      return () => listener.remove();
    }, [askToClose])
  );

  return (
    <Portal hostName={SHEET_HOST}>
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isFocused}
        aria-hidden={!isFocused}
        style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}
      >
        <Pressable
          aria-hidden
          onPress={tapOutside}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          {...look}
          enablePanDownToClose={!hasChanges}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                {
                  paddingBottom: bottom + spacing.l,
                  marginLeft: left,
                  marginRight: right,
                },
              ]}
            >
              <View style={styles.header}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <RoundButton
                  glyph={X}
                  label={t('common.close')}
                  onPress={askToClose}
                />
              </View>
              <SheetGuardContext value={setHasChanges}>
                {children}
              </SheetGuardContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  content: { gap: spacing.m, paddingHorizontal: gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  title: { flex: 1 },
});
