// Where the rider is, for lists and maps of what is nearby.

import type { LatLng } from '@softpedal/shared';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../context/RuntimeContext';

interface MyPosition {
  /** Null without permission or a fix. */
  position: LatLng | null;
  isLocating: boolean;
  /** For a button: asks for permission, or opens Settings once it was refused. */
  locate(): Promise<LatLng | null>;
}

export function useMyPosition(): MyPosition {
  const { display, links, location } = useDevice();
  const [position, setPosition] = useState<LatLng | null>();

  const read = useCallback(async () => {
    const fix = await location.current();
    const found = fix && { lat: fix.lat, lng: fix.lng };
    setPosition(found);
    return found;
  }, [location]);

  useEffect(
    () => display.watchVisible(isVisible => isVisible && read()),
    [display, read]
  );

  const locate = useCallback(async () => {
    const permission = await location.permission();
    if (permission === 'undecided') await location.requestWhileInUse();
    if (permission === 'refused') await links.openAppSettings();
    return read();
  }, [links, location, read]);

  return {
    position: position ?? null,
    isLocating: position === undefined,
    locate,
  };
}
