// Where the rider is, for lists and maps of what is nearby.

import { useFocusEffect } from '@react-navigation/native';
import { metresBetween, type LatLng } from '@softpedal/shared';
import { useCallback, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { Fix, Location } from '../../device/location';

interface MyPosition {
  /** Null without permission or a fix. */
  position: LatLng | null;
  isLocating: boolean;
  /** For a button: asks for permission, or opens Settings once it was refused. */
  locate(): Promise<LatLng | null>;
}

/** A fix wavers by this much, which must not reload a list or move a map. */
const SAME_PLACE_M = 30;

const awaitedFixes = new WeakMap<Location, Promise<Fix | null>>();

/** Several parts of a screen ask as it opens, and one fix answers them all. */
function sharedFix(location: Location): Promise<Fix | null> {
  const fix =
    awaitedFixes.get(location) ??
    location.current().finally(() => awaitedFixes.delete(location));
  awaitedFixes.set(location, fix);
  return fix;
}

export function useMyPosition(): MyPosition {
  const { display, links, location } = useDevice();
  const [position, setPosition] = useState<LatLng | null>();

  const read = useCallback(async () => {
    const fix = await sharedFix(location);
    const found = fix && { lat: fix.lat, lng: fix.lng };
    setPosition(known =>
      known && found && metresBetween(known, found) < SAME_PLACE_M
        ? known
        : found
    );
    return found;
  }, [location]);

  // A tab stays mounted for a whole ride, so it looks again on each return.
  useFocusEffect(
    useCallback(
      () => display.watchVisible(isVisible => isVisible && read()),
      [display, read]
    )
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
