// Finds the operator's command for what was typed.

import type { OperatorContext } from '../../context';
import { OperatorError } from '../../helpers/errors';
import { ACCOUNT_COMMANDS } from './accounts';
import { REPORT_COMMANDS } from './reports';
import { STATUS_COMMAND } from './status';

const COMMANDS = [STATUS_COMMAND, ...REPORT_COMMANDS, ...ACCOUNT_COMMANDS];

const HELP = [
  'Usage: npm run operator -- COMMAND\n',
  ...COMMANDS.map(
    ({ usage, about }) => `  ${usage.join(' ').padEnd(23)}${about}`
  ),
].join('\n');

export function readCommand([name, ...typed]: string[]): (
  context: OperatorContext
) => Promise<string> {
  const command = COMMANDS.find(
    ({ usage }) => usage[0] === name && usage.length === typed.length + 1
  );
  if (!command) throw new OperatorError(HELP);
  return context => command.run(context, ...typed);
}
