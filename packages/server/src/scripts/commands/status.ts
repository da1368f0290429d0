// The `status` command. It fails if anything is unwell, so a monitor can run it.

import { checkStatus, type Finding } from '../../services/operating/status';
import { UnwellError, type Command } from './command';

function describeFinding({ name, isWell, detail }: Finding): string {
  return name.padEnd(10) + (isWell ? 'ok' : 'PROBLEM').padEnd(9) + detail;
}

export const STATUS_COMMAND: Command = {
  usage: ['status'],
  about: 'Say whether the database, mail, disk, map and jobs are well',
  async run(context) {
    const findings = await context.withServerContext(checkStatus);
    const text = findings.map(describeFinding).join('\n');
    if (findings.every(finding => finding.isWell)) return text;
    throw new UnwellError(text);
  },
};
