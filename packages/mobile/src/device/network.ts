// The way to the server.

import type { Unsubscribe } from '@softpedal/shared';
import type { AxiosAdapter } from 'axios';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, whether the socket failed or ended, but not after `close`. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Such as `https://rides.example.org`, with no slash at the end. */
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(
    url: string,
    protocols: string[],
    listener: SocketListener
  ): Socket;
  /** Reports whether the phone has a connection, at first and on each change. */
  watch(onChange: (connected: boolean) => void): Unsubscribe;
}
