import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { evaluateReports } from '../../src/reports/report-rules.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const STATUS_BY_INSTALL_COUNT = [
  'active',
  'active',
  'active',
  'flagged',
  'flagged',
  'hidden',
  'hidden',
];

const reportsArbitrary = fc
  .array(fc.record({ dayIndex: fc.nat(300), installIndex: fc.nat(5) }), {
    maxLength: 16,
    size: 'max',
  })
  .map(entries =>
    entries
      .toSorted((first, second) => first.dayIndex - second.dayIndex)
      .map(({ dayIndex, installIndex }, index) => ({
        id: `report-${index}`,
        deviceToken: `install-${installIndex}`,
        receivedAt: new Date(dayIndex * DAY_MS),
      })),
  );

const countInstalls = reports =>
  new Set(reports.map(report => report.deviceToken)).size;

describe('evaluateReports', () => {
  it('equals a separate count of the 90 days up to each report', () => {
    fc.assert(
      fc.property(reportsArbitrary, reports => {
        const windows = reports.map(({ receivedAt }, index) =>
          reports
            .slice(0, index + 1)
            .filter(report => receivedAt - report.receivedAt <= 90 * DAY_MS),
        );
        const installCounts = [0, ...windows.map(countInstalls)];
        const appliedReports = windows
          .filter(window => countInstalls(window) >= 3)
          .flat();

        expect(evaluateReports(reports)).toEqual({
          status: STATUS_BY_INSTALL_COUNT[Math.max(...installCounts)],
          reportCount: installCounts.at(-1),
          appliedIds: [...new Set(appliedReports.map(report => report.id))],
        });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
