// React Native's HTTP and WebSocket modules, and NetInfo, in front of a stand-in
// network.

import axios, { isAxiosError } from 'axios';
import type { Socket } from '../../../src/device/network';
import type { Host, NativeModules } from '../host';

const LATENCY_MS = 100;

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data?: { string?: string };
}

interface Answer {
  status: number;
  data?: unknown;
}

/** Rejects when there is no signal. */
export async function fetchText(
  { clock, network }: Host,
  { method, url, headers, data }: NativeRequest
): Promise<{ status: number; text: string }> {
  await new Promise<void>(resolve => clock.after(LATENCY_MS, resolve));
  const { pathname, searchParams } = new URL(url);
  const answer: Answer = await axios({
    method,
    headers: { ...headers },
    adapter: network.httpAdapter,
    url: pathname,
    params: Object.fromEntries(searchParams),
    data: data?.string,
  }).catch(error => {
    if (isAxiosError(error) && error.response) return error.response;
    throw error;
  });
  return { status: answer.status, text: JSON.stringify(answer.data) ?? '' };
}

function httpModule(host: Host): object {
  const { emit, platform } = host;
  let lastId = 0;

  function send(id: number, request: NativeRequest): Promise<void> {
    return fetchText(host, request).then(
      ({ status, text }) => {
        emit('didReceiveNetworkResponse', [id, status, {}, request.url]);
        emit('didReceiveNetworkData', [id, text]);
        emit('didCompleteNetworkResponse', [id, null]);
      },
      (error: Error) => emit('didCompleteNetworkResponse', [id, error.message])
    );
  }

  function sendOnAndroid(
    method: string,
    url: string,
    id: number,
    headers: [string, string][],
    data: NativeRequest['data']
  ): Promise<void> {
    return send(id, {
      method,
      url,
      data,
      headers: Object.fromEntries(headers),
    });
  }

  function sendOnIos(
    request: NativeRequest,
    onId: (id: number) => void
  ): Promise<void> {
    onId(++lastId);
    return send(lastId, request);
  }

  return { sendRequest: platform === 'android' ? sendOnAndroid : sendOnIos };
}

function socketModule({ emit, network }: Host): object {
  const sockets = new Map<number, Socket>();
  return {
    connect(url: string, protocols: string[], _options: object, id: number) {
      const socket = network.openSocket(url, protocols, {
        onOpen: () => emit('websocketOpen', { id }),
        onMessage: data => emit('websocketMessage', { id, type: 'text', data }),
        onClose: () => emit('websocketFailed', { id }),
      });
      sockets.set(id, socket);
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (_code: number, _reason: string, id: number) =>
      sockets.get(id)?.close(),
  };
}

export function networkModules(host: Host): NativeModules {
  let state = {};
  host.network.watch(isConnected => {
    state = { isConnected, type: isConnected ? 'cellular' : 'none' };
    host.emit('netInfo.networkStatusDidChange', state);
  });
  return {
    Networking: httpModule(host),
    WebSocketModule: socketModule(host),
    RNCNetInfo: { getCurrentState: async () => state },
  };
}
