// What left the app: its notifications, and what it handed to other apps.

import { useSyncExternalStore, type ReactElement } from 'react';
import type { World } from '../../standIns/world';
import { pickDocument } from '../device/pickers';

const NEWEST = -3;

interface OutputsProps {
  world: World;
}

export default function Outputs({ world }: OutputsProps): ReactElement {
  const { shown, handovers } = useSyncExternalStore(world.subscribe, world.get);

  async function openFile(): Promise<void> {
    const file = await pickDocument();
    if (file) world.openFile(file);
  }

  return (
    <section>
      <h2>Notifications and other apps</h2>
      {shown.slice(NEWEST).map(({ id, title, body, link }) => (
        <button key={id} className="wide" onClick={() => world.openLink(link)}>
          <strong>{title}</strong> {body}
        </button>
      ))}
      {handovers.slice(NEWEST).map(({ to, text }, index) => (
        <p key={index}>
          <strong>{to}</strong> {text}
        </p>
      ))}
      <button onClick={() => world.openLink(prompt('Link') ?? '')}>
        Open a link in the app
      </button>
      <button onClick={openFile}>Open a file in the app</button>
      <button onClick={world.wake}>Wake the app</button>
    </section>
  );
}
