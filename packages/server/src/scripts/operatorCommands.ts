// The operator's commands. Each takes its arguments as typed and gives the
// text to print.

import path from 'node:path';
import { inspect } from 'node:util';
import { DAY_MS, codeRequest, idField } from '@softpedal/shared';
import { z } from 'zod';
import { fromNow } from '../helpers/clock';
import { OperatorError } from '../helpers/errors';
import { localDate } from '../helpers/weeks';
import { announceChange } from '../services/announce';
import { mediaFolder } from '../services/media/files';
import {
  dismissReport,
  listReports,
  removeReported,
  type OpenReport,
  type OperatorContext,
} from '../services/moderation/review';
import { grantPlus, withdrawPlus } from '../services/plans/subscriptions';

interface Command {
  /** Its name, then its arguments. */
  usage: string[];
  about: string;
  run(context: OperatorContext, ...typed: string[]): Promise<string>;
}

const daysField = z.coerce.number().int().min(1).max(36_500);

function read<Value>(
  field: z.ZodType<Value>,
  typed: string,
  kind: string
): Value {
  const result = field.safeParse(typed);
  if (!result.success) throw new OperatorError(`"${typed}" is not ${kind}.`);
  return result.data;
}

async function accountIdOf(
  { db }: OperatorContext,
  typed: string
): Promise<string> {
  const email = read(codeRequest.shape.email, typed, 'an e-mail address');
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new OperatorError(`There is no account for ${email}.`)
    );
  return id;
}

/** Escapes control characters, which would otherwise command the terminal. */
function quote(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

function describeReport(context: OperatorContext, report: OpenReport): string {
  const folder = mediaFolder(context, 'full');
  return [
    `${report.id}  ${report.kind}, ${report.reason}, ${localDate(report.createdAt, 'UTC')}`,
    `  Author:   ${report.authorEmail}`,
    `  Text:     ${quote(report.quotedText)}`,
    ...report.storagePaths.map(
      file => `  File:     ${path.join(folder, file)}`
    ),
    `  Reporter: ${report.reporterEmail ?? 'a deleted account'}`,
    `  Note:     ${quote(report.note)}`,
  ].join('\n');
}

const COMMANDS: Command[] = [
  {
    usage: ['reports'],
    about: 'List the open reports, oldest first',
    async run(context) {
      const reports = await listReports(context);
      if (reports.length === 0) return 'There are no open reports.';
      return reports
        .map(report => describeReport(context, report))
        .join('\n\n');
    },
  },
  {
    usage: ['dismiss', 'REPORT'],
    about: 'Close a report and leave the content',
    async run(context, report) {
      await dismissReport(context, read(idField, report, "a report's id"));
      return 'Dismissed the report.';
    },
  },
  {
    usage: ['remove', 'REPORT'],
    about: "Remove the message, the post, or the rider's name and photo",
    async run(context, report) {
      const kind = await removeReported(
        context,
        read(idField, report, "a report's id")
      );
      return `Removed the ${kind === 'rider' ? "rider's name and photo" : kind}.`;
    },
  },
  {
    usage: ['grant-plus', 'EMAIL', 'DAYS'],
    about: 'Give a rider Plus for that many days from now',
    async run(context, email, typedDays) {
      const days = read(
        daysField,
        typedDays,
        'a number of days, from 1 to 36500'
      );
      const userId = await accountIdOf(context, email);
      const until = fromNow(context.clock, days * DAY_MS);
      await grantPlus(context, userId, until);
      await announceChange(context, [userId], 'account');
      return `${email} has Plus until ${localDate(until, 'UTC')}.`;
    },
  },
  {
    usage: ['withdraw-plus', 'EMAIL'],
    about: 'Take back the Plus that you gave',
    async run(context, email) {
      const userId = await accountIdOf(context, email);
      await withdrawPlus(context, userId);
      await announceChange(context, [userId], 'account');
      return `Withdrew Plus from ${email}. Any that they pay for runs on.`;
    },
  },
];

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
