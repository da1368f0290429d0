// Under a run of messages: its time and, on the rider's own, how far it has got.

import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Delivery } from '../../hooks/chat/chatRows';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';

interface MessageStatusProps {
  sentAt: string;
  delivery: Delivery | null;
}

const MARKS = {
  waiting: { glyph: Clock, color: 'quiet' },
  refused: { glyph: CircleAlert, color: 'danger' },
  stored: { glyph: Check, color: 'quiet' },
  delivered: { glyph: CheckCheck, color: 'accent' },
} as const;

export default function MessageStatus({
  sentAt,
  delivery,
}: MessageStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <AppText variant="tiny" color="quiet">
        {format.time(sentAt)}
      </AppText>
      {delivery && (
        <View accessible role="img" aria-label={t(`chat.delivery.${delivery}`)}>
          <Icon {...MARKS[delivery]} size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.m,
  },
});
