// The field for a message or a caption. Near the limit it counts, and it never
// cuts off what was typed or pasted.

import { countCharacters, LIMITS, storableText } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../context/AppearanceContext';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import BareInput from '../../forms/BareInput';

interface MessageFieldProps {
  label: string;
  text: string;
  onChange(text: string): void;
}

const COUNTS_FROM = LIMITS.messageCharacters - 200;

export default function MessageField({
  label,
  text,
  onChange,
}: MessageFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const format = useFormat();
  const used = countCharacters(text.trim());
  const isTooLong = used > LIMITS.messageCharacters;
  return (
    <View style={styles.frame}>
      {used >= COUNTS_FROM && (
        <AppText
          role={isTooLong ? 'alert' : undefined}
          variant="tiny"
          color={isTooLong ? 'danger' : 'quiet'}
          centered
        >
          {t(isTooLong ? 'chat.composer.tooLong' : 'chat.composer.counter', {
            used: format.number(used),
            limit: format.number(LIMITS.messageCharacters),
          })}
        </AppText>
      )}
      {!storableText.safeParse(text).success && (
        <AppText role="alert" variant="tiny" color="danger" centered>
          {t('validation.badCharacter')}
        </AppText>
      )}
      <BareInput
        multiline
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={onChange}
        style={[
          styles.input,
          { borderColor: isTooLong ? colors.danger : colors.handle },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.xs },
  input: {
    maxHeight: 124,
    paddingHorizontal: spacing.l,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
});
