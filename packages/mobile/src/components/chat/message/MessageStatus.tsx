// Under a run of messages: its time and, on the rider's own, how far it has got.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Delivery } from '../../../hooks/chat/chatRows';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import AppText from '../../basics/AppText';
import DeliveryMark from './DeliveryMark';

interface MessageStatusProps {
  sentAt: string;
  delivery: Delivery | null;
}

export default function MessageStatus({
  sentAt,
  delivery,
}: MessageStatusProps): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <AppText variant="tiny" color="quiet">
        {format.time(sentAt)}
      </AppText>
      {delivery && <DeliveryMark delivery={delivery} />}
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
