// Fetches a GPX file from the server and offers it through the share sheet.

import { useRuntime } from '../../context/RuntimeContext';
import { useAttempt } from '../useAttempt';

/** What a file system or a file address would take for something else. */
const UNSAFE_IN_NAME = /[\s\\/:*?"<>|#%.]+/g;

export function useShareGpx(): (
  path: string,
  title: string
) => Promise<boolean> {
  const { device, http } = useRuntime();
  const attempt = useAttempt();

  async function share(path: string, title: string): Promise<void> {
    const name = `exports/${title.replace(UNSAFE_IN_NAME, '-')}.gpx`;
    await http.download(path, name);
    await device.sharing.shareFile(name, 'application/gpx+xml');
  }

  return (path, title) => attempt(share(path, title));
}
