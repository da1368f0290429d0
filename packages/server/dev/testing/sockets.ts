// A rider's socket in a test, which keeps every frame that it gets.

import { once } from 'node:events';
import { SECOND_MS, type ServerFrame } from '@softpedal/shared';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface TestSocket {
  socket: WebSocket;
  frames: ServerFrame[];
  send(frame: object): void;
  /** The first such frame, whether it has come already or is yet to. */
  waitFor<Type extends ServerFrame['type']>(
    type: Type,
    matches?: (frame: FrameOf<Type>) => boolean
  ): Promise<FrameOf<Type>>;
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
        { timeout: 15 * SECOND_MS, interval: 10 }
      ),
  };
}
