// `npm run server:dev`: the server alone, with its stand-ins and the demo club.

import { readEnvironment } from '../src/config/settings';
import { runMain, stopOnSignal } from '../src/helpers/process';
import { startDevServer } from './devServer';

await runMain(async () => {
  const server = await startDevServer(readEnvironment());
  stopOnSignal(server.stop);
  console.log(`The server is at ${server.url}. Sign-in codes appear here.`);
});
