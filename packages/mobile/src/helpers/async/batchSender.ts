// Sends small receipts one call at a time, gathering those that come meanwhile.

/** `send` deals with its own failures. Nothing is sent a second time. */
export function createBatchSender<Item>(
  mostAtOnce: number,
  send: (items: Item[]) => Promise<unknown>
): (...items: Item[]) => Promise<void> {
  const waiting: Item[] = [];
  let isSending = false;
  return async (...items) => {
    waiting.push(...items);
    if (isSending) return;
    isSending = true;
    while (waiting.length > 0) await send(waiting.splice(0, mostAtOnce));
    isSending = false;
  };
}
