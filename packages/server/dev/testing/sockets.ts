// A rider's socket in a test, which keeps every frame that it gets.

import { once } from 'node:events';
import { SECOND_MS, type LiveRider, type ServerFrame } from '@softpedal/shared';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

const PATIENCE = { timeout: 15 * SECOND_MS, interval: 10 };

export interface TestSocket {
  socket: WebSocket;
  frames: ServerFrame[];
  send(frame: object): void;
  /** The first such frame, whether it has come already or is yet to. */
  waitFor<Type extends ServerFrame['type']>(
    type: Type,
    matches?: (frame: FrameOf<Type>) => boolean
  ): Promise<FrameOf<Type>>;
  /** All that `location` frames have said of a rider, oldest first. */
  viewsOf(rider: { id: string }): LiveRider[];
  /** Waits until the latest word on a rider matches. */
  waitForRider(
    rider: { id: string },
    matches?: (view: LiveRider) => boolean
  ): Promise<LiveRider>;
  /** Resolves once the server has read all that was sent before. */
  roundTrip(): Promise<void>;
  /** Gives the close code. */
  closed: Promise<number>;
}

export async function connect(
  server: { url: string },
  { accessToken }: { accessToken: string }
): Promise<TestSocket> {
  const socket = new WebSocket(`${server.url}/ws`, ['bearer', accessToken]);
  const frames: ServerFrame[] = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const countPongs = (): number =>
    frames.filter(frame => frame.type === 'pong').length;
  const viewsOf = ({ id }: { id: string }): LiveRider[] =>
    frames
      .flatMap(frame => (frame.type === 'location' ? frame.riders : []))
      .filter(view => view.userId === id);

  return {
    socket,
    frames,
    send: frame => socket.send(JSON.stringify(frame)),
    waitFor: (type, matches = () => true) =>
      vi.waitUntil(
        () =>
          frames
            .filter(
              (frame): frame is FrameOf<typeof type> => frame.type === type
            )
            .find(matches),
        PATIENCE
      ),
    viewsOf,
    waitForRider: (rider, matches = () => true) =>
      vi.waitUntil(() => viewsOf(rider).slice(-1).find(matches), PATIENCE),
    async roundTrip() {
      const before = countPongs();
      socket.send('{"type":"ping"}');
      await vi.waitUntil(() => countPongs() > before, PATIENCE);
    },
    closed: new Promise(resolve => socket.once('close', resolve)),
  };
}
