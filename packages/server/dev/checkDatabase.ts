// Runs before `npm test`, so that a database that cannot be used is said once,
// and not by every test file.

import { runMain } from '../src/helpers/process';
import { createScratchDatabase } from './databases';

await runMain(async () => {
  const database = await createScratchDatabase();
  await database.drop();
});
