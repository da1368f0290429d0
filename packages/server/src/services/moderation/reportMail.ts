// Mails reports to the operator.

import { MINUTE_MS } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { supportAddress } from '../accounts/support';
import { describeReport, listReports } from './openReports';

async function mailReports(
  context: Context,
  which: RawBuilder<boolean>
): Promise<void> {
  for (const report of await listReports(
    context,
    sql`not mailed and ${which}`
  )) {
    await context.mailer.send({
      to: supportAddress(context.settings),
      subject: `[Report] ${report.kind}, ${report.reason}`,
      text: [
        `${describeReport(context, report)}\n`,
        `To remove it: npm run operator -- remove ${report.id}`,
        `To leave it:  npm run operator -- dismiss ${report.id}`,
      ].join('\n'),
    });
    await context.db
      .updateTable('reports')
      .set({ mailed: true })
      .where('id', '=', report.id)
      .execute();
  }
}

/** The report is stored already, so a failure here is not the reporter's. */
export function mailReport(context: Context, reportId: string): Promise<void> {
  return mailReports(context, sql`reports.id = ${reportId}`).catch(
    (err: unknown) =>
      context.log.error({ err }, 'A report was not mailed, and will be later')
  );
}

export function mailOverdueReports(context: Context): Promise<void> {
  const before = fromNow(context.clock, -MINUTE_MS);
  return mailReports(context, sql`reports.created_at < ${before}`);
}
