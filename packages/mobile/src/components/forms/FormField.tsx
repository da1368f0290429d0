// A labelled text field of a react-hook-form form, with its error beneath it.

import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme/tokens';
import BareInput from './BareInput';
import FieldGroup from './FieldGroup';
import { validationText } from './validationText';

interface FormFieldProps<
  Values extends FieldValues,
  Parsed,
> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export default function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldGroup
      label={label}
      hint={!error && hint}
      error={error && validationText(t, error)}
    >
      <BareInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.tile,
            borderColor: error ? colors.danger : colors.tile,
          },
        ]}
        {...inputProps}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.l,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: spacing.m,
    textAlignVertical: 'top',
  },
});
