// A tinted line of news inside a screen, with at most one thing to do about it.

import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import AppText from '../basics/AppText';
import Icon, { type Glyph } from '../basics/Icon';
import Button, { type Action } from '../controls/Button';

interface NoticeProps {
  message: string;
  tone?: Tone;
  glyph?: Glyph;
  action?: Action;
}

export default function Notice({
  message,
  tone = 'quiet',
  glyph = Info,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useAppearance();
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon glyph={glyph} color={ink} size={18} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="small"
        color={ink}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button look="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    // A long action goes under the words, where it does not squeeze them.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.m,
  },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: 10 },
  action: { maxWidth: '100%' },
});
