// What a screen shows when it has nothing to show, and what to do next.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import type { Glyph } from '../basics/Icon';
import IconDisc from '../basics/IconDisc';
import Button, { type Action } from '../controls/Button';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message?: string;
  action?: Action & { look?: 'secondary' };
}

export default function EmptyState({
  glyph,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.frame}>
      <IconDisc glyph={glyph} size={64} color="quiet" />
      <AppText variant={message ? 'heading' : 'strong'} centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="quiet" centered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    padding: spacing.l,
  },
  action: { marginTop: spacing.s, minWidth: 160 },
});
