// Passes on what reaches the app from outside, and holds the latest item until
// a screen is there to take it.

import type { Unsubscribe } from '@softpedal/shared';

export interface Mailbox<Item> {
  post(item: Item): void;
  listen(onItem: (item: Item) => void): Unsubscribe;
}

export function createMailbox<Item>(): Mailbox<Item> {
  const listeners = new Set<(item: Item) => void>();
  let unheard: Item | null = null;
  return {
    post(item) {
      if (listeners.size === 0) unheard = item;
      listeners.forEach(onItem => onItem(item));
    },
    listen(onItem) {
      listeners.add(onItem);
      if (unheard) onItem(unheard);
      unheard = null;
      return () => {
        listeners.delete(onItem);
      };
    },
  };
}
