// A conversation's messages, newest at the bottom. Older pages load on the way up.

import type { Thread } from '@softpedal/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import { startOfDay } from '../../helpers/days';
import { indexOfSeq, type ChatRow } from '../../hooks/chat/chatRows';
import { useOlderMessages } from '../../hooks/chat/useOlderMessages';
import { useScrollToMessage } from '../../hooks/chat/useScrollToMessage';
import { spacing } from '../../theme/tokens';
import RoundButton from '../controls/RoundButton';
import PhotoViewer from '../media/PhotoViewer';
import FailureNotice from '../states/FailureNotice';
import Spinner from '../states/Spinner';
import MessageRow from './message/MessageRow';
import MessageSheet from './message/MessageSheet';

interface MessageListProps {
  thread: Thread;
  rows: ChatRow[];
  /** The message to scroll to. It is set to null on arrival. */
  targetSeq: number | null;
  onGoTo(seq: number | null): void;
}

const FAR_UP = 400;
// A new message scrolls in at the bottom, but leaves a reader higher up in place.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function photoIdsOf(rows: ChatRow[]): string[] {
  const newestFirst = rows.flatMap(({ message: { type, mediaId } }) =>
    type === 'photo' && mediaId ? [mediaId] : []
  );
  return [...new Set(newestFirst)].reverse();
}

export default function MessageList({
  thread,
  rows,
  targetSeq,
  onGoTo,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const today = startOfDay(useDevice().clock.now());
  const list = useRef<FlatList<ChatRow>>(null);
  const [isFarUp, setIsFarUp] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [photoId, setPhotoId] = useState<string | null>(null);
  const older = useOlderMessages(thread.id, targetSeq);
  const dropTarget = useCallback(() => onGoTo(null), [onGoTo]);
  const scrollFurther = useScrollToMessage(
    list,
    targetSeq !== null && older.hasWanted ? indexOfSeq(rows, targetSeq) : null,
    dropTarget
  );

  const showLatest = useCallback(() => {
    dropTarget();
    list.current?.scrollToOffset({ offset: 0 });
  }, [dropTarget]);

  const justSentId = rows[0]?.delivery === 'waiting' && rows[0].message.id;
  useEffect(() => {
    if (justSentId) showLatest();
  }, [justSentId, showLatest]);

  const chosen = rows.find(({ message }) => message.id === chosenId);
  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            today={today}
            namesSender={thread.kind !== 'direct'}
            onOptions={setChosenId}
            onGoTo={onGoTo}
            onViewPhoto={setPhotoId}
          />
        )}
        ListFooterComponent={
          older.isFetching ? (
            <Spinner />
          ) : (
            <FailureNotice error={older.error} onRetry={older.fetchPage} />
          )
        }
        initialNumToRender={15}
        windowSize={11}
        maintainVisibleContentPosition={HOLD_POSITION}
        onScrollToIndexFailed={scrollFurther}
        onScrollBeginDrag={dropTarget}
        onEndReached={older.fetchPage}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) =>
          setIsFarUp(nativeEvent.contentOffset.y > FAR_UP)
        }
        scrollEventThrottle={50}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarUp && (
        <View style={styles.toLatest}>
          <RoundButton
            look="floating"
            glyph={ArrowDown}
            label={t('chat.conversation.toLatest')}
            onPress={showLatest}
          />
        </View>
      )}
      {chosen && !chosen.message.deleted && (
        <MessageSheet
          thread={thread}
          row={chosen}
          onClose={() => setChosenId(null)}
        />
      )}
      {photoId !== null && (
        <PhotoViewer
          mediaIds={photoIdsOf(rows)}
          startId={photoId}
          onClose={() => setPhotoId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.l, paddingVertical: spacing.s },
  toLatest: { position: 'absolute', right: spacing.m, bottom: spacing.m },
});
