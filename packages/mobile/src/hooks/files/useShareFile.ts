// Fetches a FIT, TCX or GPX file from the server and offers it through the
// share sheet.

import { FILE_MIME_TYPES, type FileFormat } from '@softpedal/shared';
import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../useAttempt';

/** What a file system or a file address would take for something else. */
const UNSAFE_IN_NAME = /[\s\\/:*?"<>|#%.]+/g;

/** `path` is that of the route or the track. It says whether it worked. */
type ShareFile = (
  path: string,
  title: string,
  format: FileFormat
) => Promise<boolean>;

export function useShareFile(): ShareFile {
  const { device, http } = useRuntime();
  const attempt = useAttempt();

  async function share(
    path: string,
    title: string,
    format: FileFormat
  ): Promise<void> {
    const name = `exports/${title.replace(UNSAFE_IN_NAME, '-')}.${format}`;
    await http.download(`${path}/${format}`, name);
    await device.sharing.shareFile(name, FILE_MIME_TYPES[format]);
  }

  return (path, title, format) => attempt(share(path, title, format));
}
