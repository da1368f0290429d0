// The one WebSocket endpoint. Its handshake carries the access token.

import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIMITS, SECOND_MS } from '@softpedal/shared';
import { WebSocketServer } from 'ws';
import type { Context } from '../context';
import type { BusEvent } from '../db/busEvents';
import { ApiError } from '../helpers/errors';
import { checkAccessToken } from '../services/signIn/sessions';
import type { Session } from '../services/signIn/tokens';
import { listWaiting } from '../services/notifications/waiting';
import { Connection } from './connection';
import { Connections } from './connections';
import { startRooms } from './rooms';

const CHECK_EVERY_MS = 15 * SECOND_MS;
const CLOSE = { goingAway: 1001, signedOut: 1008, tryAgain: 1013 } as const;

export interface Sockets {
  close(): Promise<void>;
}

function refuse(stream: Duplex, status: number): void {
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(answer, () => stream.destroy());
}

function tokenOf({ headers }: IncomingMessage): string {
  const protocols = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return protocols.find(protocol => protocol !== 'bearer') ?? '';
}

export function attachSockets(context: Context, http: Server): Sockets {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.frameBytes,
    handleProtocols: () => 'bearer',
  });
  const connections = new Connections();
  const rooms = startRooms(context, connections);
  let signOuts = 0;

  /** A session that ends during the check is not among the connections yet. */
  async function checkSession(token: string): Promise<Session> {
    const signOutsBefore = signOuts;
    const session = await checkAccessToken(context, token);
    return signOuts === signOutsBefore ? session : checkSession(token);
  }

  async function welcome(connection: Connection): Promise<void> {
    const { socket } = connection;
    connections.add(connection);
    socket.on('close', () => connections.remove(connection));
    // `ws` has already begun to close it, with the code that says why.
    socket.on('error', err => context.log.debug({ err }, 'A socket failed'));
    socket.on('message', data => {
      const frame = connection.read(data);
      if (frame?.type === 'location') rooms.update(connection, frame);
      else if (frame) connection.send({ type: 'pong' });
    });
    try {
      await rooms.join(connection);
      for (const payload of await listWaiting(context, connection.userId)) {
        connection.send({ type: 'notification', payload });
      }
    } catch (err) {
      context.log.warn({ err }, 'A socket could not be brought up to date');
      socket.close(CLOSE.tryAgain);
    }
  }

  function closeAll(code: number): void {
    for (const { socket } of connections.all()) socket.close(code);
  }

  function hear(event: BusEvent): void {
    rooms.hear(event);
    if (event.kind === 'frame') {
      const json = JSON.stringify(event.frame);
      for (const userId of new Set(event.userIds)) {
        for (const connection of connections.of(userId)) {
          if ('message' in event.frame) connection.sendChat(json);
          else connection.sendText(json);
        }
      }
    } else if (event.kind === 'sessionsEnded') {
      signOuts += 1;
      for (const { socket, sessionId } of connections.all()) {
        if (event.sessionIds.includes(sessionId)) socket.close(CLOSE.signedOut);
      }
    } else if (event.kind === 'busLost') {
      closeAll(CLOSE.tryAgain);
    }
  }
  context.bus.subscribe(hear);

  http.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    try {
      const { userId, sessionId } = await checkSession(tokenOf(request));
      if (!context.bus.isListening()) return refuse(stream, 503);
      server.handleUpgrade(request, stream, head, socket =>
        welcome(new Connection(socket, userId, sessionId))
      );
    } catch (err) {
      if (err instanceof ApiError) return refuse(stream, 401);
      context.log.warn({ err }, 'A socket could not be opened');
      refuse(stream, 503);
    }
  });

  const checks = setInterval(
    () => connections.all().forEach(connection => connection.check()),
    CHECK_EVERY_MS
  );

  return {
    async close() {
      clearInterval(checks);
      closeAll(CLOSE.goingAway);
      const cutOff = setTimeout(
        () => server.clients.forEach(socket => socket.terminate()),
        SECOND_MS
      );
      await new Promise(resolve => server.close(resolve));
      clearTimeout(cutOff);
      await rooms.close();
    },
  };
}
