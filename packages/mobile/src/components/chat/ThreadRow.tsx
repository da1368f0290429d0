// One conversation in the list: its last message, and how much of it is unread.

import { useNavigation } from '@react-navigation/native';
import { MAX_UNREAD_COUNT, type Thread } from '@softpedal/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { threadTitle } from '../../helpers/chat';
import { FACT_SEPARATOR } from '../../helpers/facts';
import { useThreadGlance } from '../../hooks/chat/useThreadGlance';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radius, spacing } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import IconDisc from '../basics/IconDisc';
import Touchable from '../controls/Touchable';
import DeliveryMark from './message/DeliveryMark';
import ThreadAvatar from './ThreadAvatar';

interface ThreadRowProps {
  thread: Thread;
  /** On the group's own page, where its name and face would only repeat. */
  insideGroup?: boolean;
}

const FACE_SIZE = 48;

export default function ThreadRow({
  thread,
  insideGroup,
}: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { id, muted } = thread;
  const title = insideGroup ? thread.name : threadTitle(thread);
  const groupName = insideGroup ? null : thread.groupName;
  const {
    delivery,
    preview,
    unreadCount: count,
    when,
  } = useThreadGlance(thread);

  const spoken = [
    title,
    groupName,
    count > 0 && t('chat.threads.unread', { count }),
    muted && t('chat.threads.muted'),
    delivery && t(`chat.delivery.${delivery}`),
    preview,
    when,
  ];
  const countFill = muted ? colors.quietFill : colors.accentFill;

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { channelId: id })}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      {insideGroup ? (
        <IconDisc glyph={Hash} size={FACE_SIZE} />
      ) : (
        <ThreadAvatar thread={thread} size={FACE_SIZE} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={1} style={styles.fill}>
            {title}
            {groupName !== null && !isNarrow && (
              <AppText variant="small" color="quiet">
                {FACT_SEPARATOR + groupName}
              </AppText>
            )}
          </AppText>
          <AppText variant="small" color="quiet">
            {when}
          </AppText>
        </View>
        {groupName !== null && isNarrow && (
          <AppText variant="small" color="quiet" numberOfLines={1}>
            {groupName}
          </AppText>
        )}
        <View style={styles.line}>
          {delivery && <DeliveryMark delivery={delivery} />}
          <AppText
            variant={count > 0 ? 'label' : 'small'}
            color={count > 0 ? 'text' : 'quiet'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          {muted && <Icon glyph={BellOff} color="quiet" size={16} />}
          {count > 0 && (
            <View style={[styles.count, { backgroundColor: countFill }]}>
              <AppText variant="label" color="onFill" centered>
                {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  fill: { flex: 1 },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
