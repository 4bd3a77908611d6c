/** The reasons that count toward flagging and hiding a spot. */
export const COUNTING_REASONS = [
  'no_outlet',
  'not_for_customers',
  'closed_permanently',
];

const FLAG_INSTALL_COUNT = 3;
const HIDE_INSTALL_COUNT = 5;
const WINDOW_MS = 90 * 24 * 60 * 60 * 1000;
const STATUSES_BY_SEVERITY = ['active', 'flagged', 'hidden'];

/**
 * Slides the 90-day window over a spot's reports. The window with the most installs decides
 * `status`, so a flag does not expire. The window of the latest report gives `reportCount`.
 *
 * @param {{id: string, deviceToken: string, receivedAt: Date}[]} reports
 *   The spot's undismissed reports with a counting reason, oldest first.
 * @returns {{status: string, reportCount: number, appliedIds: string[]}}
 */
export function evaluateReports(reports) {
  const lastIndexByInstall = new Map();
  const appliedIds = [];
  let startIndex = 0;
  let firstUnappliedIndex = 0;
  let maxInstallCount = 0;

  reports.forEach((report, index) => {
    lastIndexByInstall.set(report.deviceToken, index);
    while (report.receivedAt - reports[startIndex].receivedAt > WINDOW_MS) {
      const { deviceToken } = reports[startIndex];
      if (lastIndexByInstall.get(deviceToken) === startIndex) {
        lastIndexByInstall.delete(deviceToken);
      }
      startIndex += 1;
    }
    maxInstallCount = Math.max(maxInstallCount, lastIndexByInstall.size);
    if (lastIndexByInstall.size >= FLAG_INSTALL_COUNT) {
      const newlyApplied = reports.slice(
        Math.max(startIndex, firstUnappliedIndex),
        index + 1,
      );
      appliedIds.push(...newlyApplied.map(({ id }) => id));
      firstUnappliedIndex = index + 1;
    }
  });

  return {
    status: getStatus(maxInstallCount),
    reportCount: lastIndexByInstall.size,
    appliedIds,
  };
}

export function getMoreSevereStatus(...statuses) {
  return STATUSES_BY_SEVERITY.findLast(status => statuses.includes(status));
}

function getStatus(installCount) {
  if (installCount >= HIDE_INSTALL_COUNT) {
    return 'hidden';
  }
  return installCount >= FLAG_INSTALL_COUNT ? 'flagged' : 'active';
}
