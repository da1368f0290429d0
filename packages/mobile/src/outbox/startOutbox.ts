// Delivers everything that must reach the server: each queue in order, again
// and again until the server has answered. Ids are made on the phone, so a
// repeat is harmless.

import { v4 as uuid } from 'uuid';
import { definitionOf, queueOf, type Command } from '../commands';
import type { Core } from '../services/core';
import { selectIsSignedIn } from '../store/account';
import { connected } from '../store/connection';
import {
  entryAdded,
  entryDiscarded,
  entryMoved,
  entryRewritten,
  selectEntries,
  selectUnsentEntries,
  type OutboxEntry,
} from '../store/outbox';
import { awaitedBy, refusalsOf } from '../store/unsent';
import { selectHoldsPositions } from './positionHold';
import { createSender } from './sending/sender';
import { retryWhenStorageGrows } from './sending/storageRetry';

export interface Outbox {
  /**
   * The entry is in the store at once, and on disk when this resolves.
   * `waitsFor` adds to what the command's definition names.
   */
  add(
    command: Command,
    options?: Partial<Pick<OutboxEntry, 'id' | 'waitsFor'>>
  ): Promise<void>;
  /** Tries now, along with any refused entry that it waits for. */
  retry(id: string): void;
  /** Its own media leave the phone with it, and what waits for it goes without. */
  discard(id: string): void;
  /** Takes a photo out of an entry, which is discarded if nothing is left of it. */
  leaveOut(id: string, mediaId: string): void;
}

export function startOutbox(core: Core): Outbox {
  const { clock, files, log, network } = core.device;
  const { store } = core;
  const { sendDue, sendNow } = createSender(core);
  const unsent = (): OutboxEntry[] => selectUnsentEntries(store.getState());
  const find = (id: string): OutboxEntry | undefined =>
    selectEntries(store.getState()).find(entry => entry.id === id);
  const sendAllNow = (): void => sendNow(unsent());

  function remove(id: string): void {
    const command = find(id)?.command;
    if (!command) return;
    store.dispatch(entryDiscarded(id));
    definitionOf(command).ownMedia?.(command).forEach(remove);
    if (command.type !== 'uploadMedia') return;
    files.remove(command.file.name).catch(log.errorIn('remove media'));
    for (const other of unsent()) {
      if (other.waitsFor.includes(id)) leaveOut(other, id);
    }
  }

  function leaveOut(
    { id, command, waitsFor }: OutboxEntry,
    mediaId: string
  ): void {
    const { ownMedia, withoutMedia } = definitionOf(command);
    const rest = withoutMedia?.(command, mediaId);
    if (!rest) return remove(id);
    store.dispatch(
      entryRewritten({
        id,
        command: { ...command, ...rest },
        waitsFor: waitsFor.filter(awaitedId => awaitedId !== mediaId),
      })
    );
    if (ownMedia?.(command).includes(mediaId)) remove(mediaId);
  }

  function retry(id: string): void {
    const entry = find(id);
    if (!entry) return;
    for (const refused of refusalsOf(entry, unsent()))
      store.dispatch(entryMoved({ id: refused.id, state: 'queued' }));
    sendNow([entry, ...awaitedBy(entry, unsent())]);
  }

  core.watch(selectIsSignedIn, sendAllNow);
  core.watch(selectHoldsPositions, sendDue);
  core.listen({ actionCreator: connected, effect: sendAllNow });
  network.watch(isConnected => isConnected && sendAllNow());
  retryWhenStorageGrows(core, retry);

  return {
    retry,
    async add(command, { id, waitsFor = [] } = {}) {
      const definition = definitionOf(command);
      const entry: OutboxEntry = {
        id: id ?? definition.id?.(command) ?? uuid(),
        command,
        waitsFor: [...(definition.waitsFor?.(command) ?? []), ...waitsFor],
        state: 'queued',
        queuedAt: clock.now(),
      };
      const ahead = unsent().filter(
        other => queueOf(other.command) === queueOf(command)
      );
      store.dispatch(entryAdded(entry));
      if (definition.replacesUnsent) ahead.forEach(other => remove(other.id));
      sendNow([...ahead, ...awaitedBy(entry, unsent())]);
      await core.flush();
    },
    discard(id) {
      remove(id);
      sendDue();
    },
    leaveOut(id, mediaId) {
      const entry = find(id);
      if (entry) leaveOut(entry, mediaId);
      sendDue();
    },
  };
}
