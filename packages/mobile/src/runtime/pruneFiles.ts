// Clears out old offline copies, photos, voice notes and shared GPX files, which
// the server can send again.

import { DAY_MS } from '@softpedal/shared';
import type { Core } from '../services/core';
import { COPIES_FOLDER } from '../services/transport/offlineCopies';
import { hasType, selectUnsentEntries } from '../store/outbox';

const KEPT_FOR_MS = 60 * DAY_MS;

export async function pruneFiles({
  device: { clock, files },
  ready,
  store,
}: Core): Promise<void> {
  await ready;
  for (const folder of [COPIES_FOLDER, 'media', 'exports']) {
    const old = await files.writtenBefore(folder, clock.now() - KEPT_FOR_MS);
    const unsent = selectUnsentEntries(store.getState()).filter(
      hasType('uploadMedia')
    );
    for (const name of old) {
      if (!unsent.some(({ command }) => command.file.name === name))
        await files.remove(name);
    }
  }
}
