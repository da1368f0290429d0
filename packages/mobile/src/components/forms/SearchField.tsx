// A rounded search box, grey on a page or floating over a map.

import { LIMITS } from '@softpedal/shared';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { floatingShadow, radius, spacing } from '../../theme/tokens';
import Icon from '../basics/Icon';
import BareInput from './BareInput';

interface SearchFieldProps extends TextInputProps {
  label: string;
  floating?: boolean;
}

export default function SearchField({
  label,
  floating,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.box,
        floating && floatingShadow,
        { backgroundColor: floating ? colors.card : colors.tile },
      ]}
    >
      <Icon glyph={Search} color="quiet" size={18} />
      <BareInput
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.nameCharacters}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: 14,
    borderRadius: radius.xl,
  },
  input: { flex: 1 },
});
