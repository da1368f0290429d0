// Brings one server instance up from its parts, and down again in order.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@softpedal/shared';
import { buildExpressApp } from './app';
import type { Context, Parts } from './context';
import { OperatorError } from './helpers/errors';
import { JOBS, type Job } from './jobs/schedule';
import { startJobs } from './jobs/startJobs';
import { closeContext, openContext } from './openContext';
import { attachSockets } from './realtime/sockets';
import { prepareDataDir } from './services/operating/dataDir';

const DRAIN_MS = 10 * SECOND_MS;
const SWEEP_MS = 100;
/** Longer than proxies keep an idle connection, or we could close it under an SOS. */
const KEEP_ALIVE_MS = 130 * SECOND_MS;

export interface RunningServer {
  context: Context;
  port: number;
  stop(): Promise<void>;
}

export async function startServer(
  parts: Parts,
  schedule: Job[] = JOBS
): Promise<RunningServer> {
  const { settings } = parts;
  const context = await openContext(parts);
  await prepareDataDir(context);

  const jobs = startJobs(context, schedule);
  const http = createServer(buildExpressApp(context));
  http.keepAliveTimeout = KEEP_ALIVE_MS;
  const sockets = attachSockets(context, http);
  await once(http.listen(settings.PORT, settings.HOST), 'listening').catch(
    (error: Error) => {
      throw new OperatorError(`Cannot listen on PORT: ${error.message}.`);
    }
  );

  async function stop(): Promise<void> {
    const drained = once(http.close(), 'close');
    const cutOff = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    // A kept-alive connection goes idle only once its last answer is out.
    const sweep = setInterval(() => http.closeIdleConnections(), SWEEP_MS);
    await sockets.close();
    await context.liveWriter.close();
    await drained;
    clearTimeout(cutOff);
    clearInterval(sweep);
    await jobs.stop();
    await closeContext(context);
  }

  return { context, port: (http.address() as AddressInfo).port, stop };
}
