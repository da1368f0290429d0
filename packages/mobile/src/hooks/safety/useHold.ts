// Times a press that must be held. A Pressable's own long press gives up when
// the finger drifts a few points, as a shaking hand does.

import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../context/RuntimeContext';

interface Hold {
  isHolding: boolean;
  begin(): void;
  release(): void;
}

export function useHold(durationMs: number, onHeld: () => void): Hold {
  const { clock } = useDevice();
  const [isHolding, setIsHolding] = useState(false);
  const complete = useEffectEvent(() => {
    setIsHolding(false);
    onHeld();
  });

  useEffect(() => {
    if (isHolding) return clock.after(durationMs, () => complete());
  }, [clock, durationMs, isHolding]);

  return {
    isHolding,
    begin: () => setIsHolding(true),
    release: () => setIsHolding(false),
  };
}
