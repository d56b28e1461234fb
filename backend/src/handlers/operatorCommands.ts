import { writeFile } from 'node:fs/promises';
import { inspect } from 'node:util';

import { idSchema } from '@sameroll/contracts/common';
import { normalizeUsername } from '@sameroll/contracts/users';

import type { Dependencies } from '../services/dependencies';
import {
  countPhotosToDelete,
  findMediaMismatches,
  type MediaMismatches,
  repairMedia,
} from '../services/mediaRepair';
import {
  dismissReport,
  listOpenReports,
  readReportedPhoto,
  removeReportedContent,
  setAccountStatus,
  type StoredReport,
} from '../services/moderation';

interface OperatorCommand {
  name: string;
  parameterNames: string[];
  /** Resolves the text to print. */
  runCommand(dependencies: Dependencies, ...values: string[]): Promise<string>;
}

function parseReportId(text: string): string {
  const { data: reportId } = idSchema.safeParse(text.trim());
  if (!reportId) {
    throw new Error(`REPORT_ID must be a UUID, received ${text}`);
  }
  return reportId;
}

/** Escapes control characters, so that a member's text cannot forge lines or drive the terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity, maxStringLength: null });
}

function formatReport(report: StoredReport): string {
  const { reporterUsername } = report;
  return [
    `${report.id}  ${report.createdAt}`,
    `  Reason    ${report.reason}`,
    `  Reporter  ${reporterUsername ? `@${reporterUsername}` : 'deleted account'}`,
    `  Details   ${quoteText(report.details)}`,
    `  Account   @${report.reportedUsername} (reports in total: ${report.reportCount})`,
    `  Content   ${report.targetKind} ${quoteText(report.targetText)}`,
    `  Photo     ${report.mediaKey ? 'yes' : 'no'}`,
  ].join('\n');
}

function formatMismatches(mismatches: MediaMismatches): string {
  const photoCount = countPhotosToDelete(mismatches);
  const instantCount = mismatches.instantsWithoutFiles.length;
  if (photoCount + instantCount === 0) {
    return 'Every row has its files, and every file has its row.';
  }
  return [
    `Instants without a file  ${instantCount}`,
    `Photos without a file    ${mismatches.photosWithoutFiles.length}`,
    `Photos without a row     ${mismatches.keysWithoutRows.length}`,
    `To expire these Instants and delete these photos, stop the backend and run: repair-media ${photoCount}`,
  ].join('\n');
}

const COMMANDS: OperatorCommand[] = [
  {
    name: 'reports',
    parameterNames: [],
    async runCommand(dependencies) {
      const reports = await listOpenReports(dependencies);
      return reports.map(formatReport).join('\n\n') || 'No open reports.';
    },
  },
  {
    name: 'photo',
    parameterNames: ['REPORT_ID', 'OUTPUT_FILE'],
    async runCommand(dependencies, reportId, outputPath) {
      const jpeg = await readReportedPhoto(
        dependencies,
        parseReportId(reportId),
      );
      await writeFile(outputPath, jpeg, { flag: 'wx', mode: 0o600 });
      return `Wrote ${outputPath}.`;
    },
  },
  {
    name: 'dismiss',
    parameterNames: ['REPORT_ID'],
    async runCommand(dependencies, reportId) {
      await dismissReport(dependencies, parseReportId(reportId));
      return `Dismissed report ${reportId}.`;
    },
  },
  {
    name: 'remove',
    parameterNames: ['REPORT_ID'],
    async runCommand(dependencies, reportId) {
      await removeReportedContent(dependencies, parseReportId(reportId));
      return `Removed the content of report ${reportId}.`;
    },
  },
  {
    name: 'suspend',
    parameterNames: ['USERNAME'],
    async runCommand(dependencies, username) {
      await setAccountStatus(
        dependencies,
        normalizeUsername(username),
        'suspended',
      );
      return `Suspended ${username}.`;
    },
  },
  {
    name: 'restore',
    parameterNames: ['USERNAME'],
    async runCommand(dependencies, username) {
      await setAccountStatus(
        dependencies,
        normalizeUsername(username),
        'active',
      );
      return `Restored ${username}.`;
    },
  },
  {
    name: 'check-media',
    parameterNames: [],
    async runCommand(dependencies) {
      return formatMismatches(await findMediaMismatches(dependencies));
    },
  },
  {
    name: 'repair-media',
    parameterNames: ['PHOTO_COUNT'],
    async runCommand(dependencies, photoCount) {
      const { instantsWithoutFiles } = await repairMedia(
        dependencies,
        Number(photoCount),
      );
      return `Expired ${instantsWithoutFiles.length} Instants and deleted ${photoCount} photos.`;
    },
  },
];

function formatUsage({ name, parameterNames }: OperatorCommand): string {
  return ['  npm run operator --', name, ...parameterNames].join(' ');
}

export async function runOperatorCommand(
  dependencies: Dependencies,
  [commandName, ...values]: string[],
): Promise<string> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== values.length) {
    throw new Error(
      ['expected one of these commands:', ...COMMANDS.map(formatUsage)].join(
        '\n',
      ),
    );
  }
  return command.runCommand(dependencies, ...values);
}
