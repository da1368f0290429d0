// Brings one message of a conversation to the top of the screen.

import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useDevice } from '../../context/RuntimeContext';
import type { ChatRow } from './chatRows';

const RETRY_MS = 50;

/**
 * A list can scroll only to rows that it has measured. So each try that fails
 * goes as far as it can, which has the list measure more. Give the result to
 * the list as its `onScrollToIndexFailed`.
 */
export function useScrollToMessage(
  list: RefObject<FlatList<ChatRow> | null>,
  index: number | null,
  onArrived: () => void
): FlatListProps<ChatRow>['onScrollToIndexFailed'] {
  const { clock } = useDevice();
  const hasFailed = useRef(false);

  useEffect(() => {
    if (index === null) return;
    return clock.every(RETRY_MS, () => {
      hasFailed.current = false;
      // The list is upside down, so its far end is the top.
      list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
      if (!hasFailed.current) onArrived();
    });
  }, [clock, index, list, onArrived]);

  return ({ averageItemLength, index }) => {
    hasFailed.current = true;
    const offset = averageItemLength * index;
    list.current?.scrollToOffset({ offset, animated: false });
  };
}
