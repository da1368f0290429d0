// What the rider has heard: the last sentences and tones.

import { useSyncExternalStore, type ReactElement } from 'react';
import type { World } from '../../standIns/world';

const NEWEST = -6;

interface HeardProps {
  world: World;
}

export default function Heard({ world }: HeardProps): ReactElement {
  const { spoken, tones } = useSyncExternalStore(world.subscribe, world.get);
  const lines = [
    ...tones.map(({ atMs, tone }) => ({ atMs, text: `♪ ${tone}` })),
    ...spoken,
  ].sort((a, b) => a.atMs - b.atMs);
  return (
    <section>
      <h2>What the phone says</h2>
      {lines.length === 0 && <p>Nothing has been said yet.</p>}
      {lines.slice(NEWEST).map(({ atMs, text }, index) => (
        <p key={index}>
          <strong>{new Date(atMs).toLocaleTimeString()}</strong> {text}
        </p>
      ))}
    </section>
  );
}
