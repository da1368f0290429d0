// The operator's commands, run on a test's server.

import { readCommand } from '../../../src/scripts/commands';
import type { StandInServer } from '../../standInServer';

export function operatorOf({
  context,
}: StandInServer): (...typed: string[]) => Promise<string> {
  return async (...typed) =>
    readCommand(typed)({
      ...context,
      withServerContext: work => work(context),
    });
}
