// The operator's commands on reports.

import { idField } from '@softpedal/shared';
import {
  describeReport,
  listReports,
} from '../../services/moderation/openReports';
import {
  dismissReport,
  removeReported,
} from '../../services/moderation/review';
import { readArgument, type Command } from './command';

function readReportId(typed: string): string {
  return readArgument(idField, typed, "a report's id");
}

export const REPORT_COMMANDS: Command[] = [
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
      await dismissReport(context, readReportId(report));
      return 'Dismissed the report.';
    },
  },
  {
    usage: ['remove', 'REPORT'],
    about: "Delete what was reported, or clear a rider's name and photo",
    async run(context, report) {
      const kind = await removeReported(context, readReportId(report));
      return `Removed the ${kind === 'rider' ? "rider's name and photo" : kind}.`;
    },
  },
];
