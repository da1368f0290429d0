// A labelled part of a form, with its error or its hint beneath it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../basics/AppText';

interface FieldGroupProps {
  label: string;
  hint?: string | false;
  error?: string | false;
  children: ReactNode;
}

export default function FieldGroup({
  label,
  hint,
  error,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label" color="quiet">
        {label}
      </AppText>
      {children}
      {Boolean(hint) && (
        <AppText variant="small" color="quiet">
          {hint}
        </AppText>
      )}
      {Boolean(error) && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
