// Whether the phone can speak the rider's language, looked at again on each
// return to the app.

import { useEffect, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';
import { useMe } from '../useMe';

export function useHasVoice(): boolean {
  const { display, sound } = useDevice();
  const { language } = useMe();
  const [hasVoice, setHasVoice] = useState(true);
  useEffect(
    () =>
      display.watchVisible(isVisible => {
        if (isVisible) void sound.hasVoice(language).then(setHasVoice);
      }),
    [display, language, sound]
  );
  return hasVoice;
}
