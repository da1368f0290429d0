// The reactions under a message, counted by emoji. A press joins one.

import type { Message } from '@softpedal/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReaction } from '../../../hooks/chat/message/useReaction';
import { spacing, target } from '../../../theme/tokens';
import Badge from '../../basics/Badge';
import Touchable from '../../controls/Touchable';

interface ReactionsProps {
  message: Message;
}

export default function Reactions({ message }: ReactionsProps): ReactElement {
  const { t } = useTranslation();
  const { mine, toggle } = useReaction(message);
  const given = Object.values(message.reactions);
  return (
    <View style={styles.row}>
      {[...new Set(given)].sort().map(emoji => {
        const count = given.filter(other => other === emoji).length;
        return (
          <Touchable
            key={emoji}
            aria-label={t('chat.message.reactions', { emoji, count })}
            aria-selected={emoji === mine}
            onPress={() => toggle(emoji)}
            style={styles.reaction}
          >
            <Badge
              label={`${emoji} ${count}`}
              tone={emoji === mine ? 'accent' : 'quiet'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The pills sit close to the bubble, though each is a whole thumb high to press.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginVertical: -6,
    paddingHorizontal: spacing.s,
  },
  reaction: { minHeight: target.thumb, justifyContent: 'center' },
});
