import type {OpenReport} from './reports.service';

// JSON.stringify leaves DEL, C1 controls, line separators and bidirectional controls unescaped.
const TERMINAL_CONTROL_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Quotes a user's text on one line, without any character that a terminal would interpret. */
export function quoteUserText(text: string): string {
  return JSON.stringify(text).replace(
    TERMINAL_CONTROL_CHARACTER,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatReport(report: OpenReport): string {
  const suspensionMark = report.authorSuspendedAt ? ' (suspended)' : '';
  return [
    `Report ${report.id}, ${report.createdAt}`,
    `  target:   ${report.targetType} ${report.targetId}`,
    `  author:   ${report.authorId} ${quoteUserText(report.authorName)}${suspensionMark}`,
    `  reporter: ${report.reporterId ?? '(deleted account)'}`,
    `  reason:   ${report.reason} ${quoteUserText(report.note)}`,
    `  content:  ${quoteUserText(report.contentText)}`,
    ...report.photoUrls.map(photoUrl => `  photo:    ${photoUrl}`),
  ].join('\n');
}

export function formatReportList(reports: OpenReport[]): string {
  const summary = `Showing ${reports.length} of ${reports[0]?.totalCount ?? 0} open reports`;
  return [...reports.map(formatReport), summary].join('\n\n');
}
