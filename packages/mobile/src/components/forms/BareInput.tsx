// A text input in the app's type, which lifts a sheet when it is inside one.

import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { fonts, target, typeScale } from '../../theme/tokens';

export default function BareInput({
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, dark } = useAppearance();
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.quiet}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: target.thumb,
    minWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.plain.fontSize,
  },
});
