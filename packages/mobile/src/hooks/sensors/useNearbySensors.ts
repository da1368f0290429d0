// Scans for sensors that this phone has not paired, for as long as it is mounted.

import { useEffect, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import type { Advert } from '../../device/bluetooth';
import { scanForSensors } from '../../sensors/pairing';
import { selectPairedSensors } from '../../store/riding/sensors';
import { useAppSelector } from '../useStore';

/** A sensor advertises many times a second, and its name may come late. */
function withAdvert(found: Advert[], advert: Advert): Advert[] {
  const known = found.find(({ deviceId }) => deviceId === advert.deviceId);
  if (!known) return [...found, advert];
  if (known.name || !advert.name) return found;
  return found.map(other => (other === known ? advert : other));
}

export function useNearbySensors(): Advert[] {
  const { bluetooth } = useDevice();
  const paired = useAppSelector(selectPairedSensors);
  const [found, setFound] = useState<Advert[]>([]);

  useEffect(
    () =>
      scanForSensors(bluetooth, advert =>
        setFound(earlier => withAdvert(earlier, advert))
      ),
    [bluetooth]
  );
  return found.filter(
    ({ deviceId }) => !paired.some(sensor => sensor.deviceId === deviceId)
  );
}
