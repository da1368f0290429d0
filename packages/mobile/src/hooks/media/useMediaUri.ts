// The local address of a photo or voice note, downloading it if need be.

import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { mediaUri, type MediaVariant } from '../../services/mediaFiles';
import { selectIsOffline } from '../../store/connection';
import { useAppSelector } from '../useStore';

/**
 * Undefined while the file is on its way, and null if it could not be had. It
 * tries again when the signal returns.
 */
export function useMediaUri(
  path: string | null,
  variant: MediaVariant
): string | null | undefined {
  const { http, device } = useRuntime();
  const isOffline = useAppSelector(selectIsOffline);
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    if (!path) return;
    let isWanted = true;
    setFound(earlier => (earlier?.uri ? earlier : undefined));
    void mediaUri({ http, files: device.files }, path, variant)
      .catch(device.log.errorIn('download media'))
      .then(uri => isWanted && setFound({ path, uri }));
    return () => {
      isWanted = false;
    };
  }, [device, http, isOffline, path, variant]);

  return found?.path === path ? found.uri : undefined;
}
