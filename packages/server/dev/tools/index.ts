// A small second server for the preview and the acceptance checks: caught mail,
// recorded pushes and the picture of the map. It listens on loopback only.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { Router } from 'express';
import type { StandInServer } from '../standInServer';
import { readMapPicture, type Shape } from './mapPicture';

export interface DevTools {
  url: string;
  stop(): void;
}

export async function startDevTools(
  server: StandInServer,
  ...moreTools: Router[]
): Promise<DevTools> {
  const tools = Router();

  tools.get('/mail', (_request, response) => {
    response.json(server.mail.inbox);
  });

  tools.get('/pushes', (_request, response) => {
    response.json(server.pushes);
  });

  let picture: Promise<Shape[]> | undefined;
  tools.get('/map', async (_request, response) => {
    picture ??= readMapPicture(server.context);
    response.json(await picture);
  });

  const http = express()
    .use('/dev-tools', express.json({ limit: '10mb' }), tools, ...moreTools)
    .listen(0, '127.0.0.1');
  await once(http, 'listening');
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    stop: () => http.close().closeAllConnections(),
  };
}
