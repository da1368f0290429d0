// Reads and touches the views, as a rider would.

import { SECOND_MS } from '@softpedal/shared';
import type { SkippingClock } from '../standIns/clock';
import type { View, Views } from './views';

const TAP_MS = 50;

export interface Screen {
  /** Every text and accessibility label. */
  words(): string[];
  /** Touches the topmost view with these words, and gives the app a second. */
  press(words: string, forMs?: number): Promise<void>;
  renderCount(): number;
}

/** A text's characters are children of it, which cannot be touched themselves. */
function wordsOf({ children, props }: View): string[] {
  const texts = children.map(child => child.props.text);
  return [props.accessibilityLabel, ...texts].filter(
    words => typeof words === 'string'
  );
}

export function createScreen(views: Views, clock: SkippingClock): Screen {
  const words = (): string[] => views.all().flatMap(wordsOf);

  function touch(view: View, event: 'topTouchStart' | 'topTouchEnd'): void {
    const finger = {
      identifier: 0,
      target: view.tag,
      timestamp: clock.now(),
      pageX: 0,
      pageY: 0,
    };
    const touches = event === 'topTouchStart' ? [finger] : [];
    views.fire(view, event, { ...finger, touches, changedTouches: [finger] });
  }

  return {
    words,
    renderCount: views.commits,
    async press(wanted, forMs = TAP_MS) {
      const view = views.all().findLast(one => wordsOf(one).includes(wanted));
      if (!view) throw new Error(`No "${wanted}" in: ${words().join(' | ')}`);
      touch(view, 'topTouchStart');
      await clock.skip(forMs);
      touch(view, 'topTouchEnd');
      await clock.skip(SECOND_MS);
    },
  };
}
