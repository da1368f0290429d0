// The one WebSocket endpoint. Its handshake carries the access token.

import type { Server } from 'node:http';
import { LIMITS } from '@softpedal/shared';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context';
import { checkAccessToken } from '../services/accounts/sessions';

export interface Sockets {
  close(): Promise<void>;
}

export function attachSockets(context: Context, http: Server): Sockets {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.frameBytes,
  });
  const users = new WeakMap<WebSocket, string>();

  http.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    const token = request.headers['sec-websocket-protocol']?.split(/, */)[1];
    try {
      const { userId } = await checkAccessToken(context, token ?? '');
      server.handleUpgrade(request, stream, head, socket => {
        users.set(socket, userId);
        socket.on('error', () => socket.terminate());
        socket.on('message', () => socket.send('{"type":"pong"}'));
      });
    } catch {
      stream.end('HTTP/1.1 401 Unauthorized\r\n\r\n');
    }
  });

  context.bus.subscribe(event => {
    if (event.kind !== 'frame') return;
    for (const socket of server.clients) {
      if (event.userIds.includes(users.get(socket) ?? ''))
        socket.send(JSON.stringify(event.frame));
    }
  });

  return {
    close: async () => server.clients.forEach(socket => socket.terminate()),
  };
}
