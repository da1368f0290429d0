// What the Coffee tab needs before it can list stops. It is low enough for its
// button to show under the map on a small phone.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import Button, { type Action } from '../../controls/Button';

interface CoffeePromptProps {
  message: string;
  action: Action;
}

export default function CoffeePrompt({
  message,
  action,
}: CoffeePromptProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText color="quiet">{message}</AppText>
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.m, paddingTop: spacing.s },
});
