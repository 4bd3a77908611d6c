import { formatJapanTime } from '../common/japan-time.js';
import { escapeTerminalText } from '../common/terminal-text.js';

// Enough to recognize one install across spots, but not to send reports as that install.
const INSTALL_PREFIX_LENGTH = 8;

const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
const joinLines = lines => lines.map(escapeTerminalText).join('\n');

export function formatReviewQueue({ spots, totalCount }) {
  if (totalCount === 0) {
    return 'No spot needs attention.';
  }
  return joinLines([
    ...spots.flatMap(spot => [
      `${spot.id}  ${spot.status}  ${formatCount(spot.reportCount, 'install')}  ${spot.name}  ${spot.address}`,
      ...spot.reports.flatMap(formatReportLines),
      '',
    ]),
    `Showing ${spots.length} of ${formatCount(totalCount, 'spot')}. Times are in Japan time.`,
  ]);
}

export function formatDismissal({ dismissedCount, changes, isDryRun }) {
  return joinLines([
    ...changes.map(formatStatusChange),
    `${isDryRun ? 'Would dismiss' : 'Dismissed'} ${formatCount(dismissedCount, 'report')} about ${formatCount(changes.length, 'spot')}.`,
  ]);
}

export function formatVerification(changes) {
  return joinLines([
    ...changes.map(formatStatusChange),
    `Verified ${formatCount(changes.length, 'spot')}.`,
  ]);
}

function formatReportLines({ id, receivedAt, deviceToken, reason, comment }) {
  const installPrefix = deviceToken.slice(0, INSTALL_PREFIX_LENGTH);
  const line = `  ${id}  ${formatJapanTime(receivedAt)}  install ${installPrefix}  ${reason}`;
  return comment === '' ? [line] : [line, `    > ${comment}`];
}

function formatStatusChange({ id, name, previousStatus, status }) {
  const change =
    status === previousStatus
      ? `stays ${status}`
      : `${previousStatus} -> ${status}`;
  return `${id}  ${change}  ${name}`;
}
