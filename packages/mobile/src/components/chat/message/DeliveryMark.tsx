// The clock, warning or ticks that say how far the rider's message has got.

import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Delivery } from '../../../hooks/chat/chatRows';
import Icon from '../../basics/Icon';

interface DeliveryMarkProps {
  delivery: Delivery;
}

const MARKS = {
  waiting: { glyph: Clock, color: 'quiet' },
  refused: { glyph: CircleAlert, color: 'danger' },
  stored: { glyph: Check, color: 'quiet' },
  delivered: { glyph: CheckCheck, color: 'accent' },
} as const;

export default function DeliveryMark({
  delivery,
}: DeliveryMarkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.delivery.${delivery}`)}>
      <Icon {...MARKS[delivery]} size={14} />
    </View>
  );
}
