// A small second server for the preview and the acceptance checks: caught mail,
// recorded pushes and the picture of the map. It listens on loopback only.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { Router } from 'express';
import type { StandInServer } from '../standInServer';

export interface DevTools {
  url: string;
  stop(): void;
}

export async function startDevTools(server: StandInServer): Promise<DevTools> {
  const tools = Router();

  tools.get('/mail', (_request, response) => {
    response.json(server.mail.inbox);
  });

  tools.get('/pushes', (_request, response) => {
    response.json(server.pushes);
  });

  tools.get('/streets', async (_request, response) => {
    response.json(
      await server.context.db
        .selectFrom('streets')
        .select(['polyline', 'roadClass'])
        .execute()
    );
  });

  const http = express()
    .use('/dev-tools', express.json(), tools)
    .listen(0, '127.0.0.1');
  await once(http, 'listening');
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    stop: () => http.close().closeAllConnections(),
  };
}
