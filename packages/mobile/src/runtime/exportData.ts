// Downloads a copy of everything that is the rider's, and offers it to other apps.

import type { Core } from '../services/core';

const EXPORT_FILE = 'export/softpedal.zip';

/** It waits for the next launch: the app it went to may still be reading it. */
export function removeExport({ device }: Core): Promise<void> {
  return device.files.remove(EXPORT_FILE);
}

export async function exportData(core: Core): Promise<void> {
  await removeExport(core);
  await core.http.download('/me/export', EXPORT_FILE);
  await core.device.sharing.shareFile(EXPORT_FILE, 'application/zip');
}
