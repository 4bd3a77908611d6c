import { describe, expect, it } from 'vitest';
import { runCli } from '../support/processes.js';
import { setUpReportedSpot } from '../support/reported-spot.js';

const spot = setUpReportedSpot();

const runCommand = (...commandArguments) =>
  runCli(spot.testApp.databaseUrl, commandArguments);

async function submitReportAt(receivedAt, overrides) {
  const [report] = await spot.submitReports(1, overrides);
  await spot.testApp.database.query(
    'UPDATE reports SET received_at = $1 WHERE id = $2',
    [receivedAt, report.id],
  );
  return report;
}

describe('reports:list', () => {
  it('prints each report with its reason and comment, in Japan time', async () => {
    const report = await submitReportAt('2027-01-07T15:30:05Z', {
      comment: 'テープでふさがれていた',
      deviceToken: '0123abcd-0000-4000-8000-000000000000',
    });
    const { stdout } = await runCommand('reports:list');
    expect(stdout.split('\n')).toEqual([
      `${spot.id}  active  1 install  喫茶こもれび 渋谷店  東京都渋谷区道玄坂1丁目`,
      `  ${report.id}  2027-01-08 00:30:05  install 0123abcd  no_outlet`,
      '    > テープでふさがれていた',
      '',
      'Showing 1 of 1 spot. Times are in Japan time.',
      '',
    ]);
  });

  it('prints control characters in names and comments as text', async () => {
    await spot.submitReports(1, { comment: '\u202egnorw' });
    await spot.testApp.database.query('UPDATE spots SET name = $1', [
      '\u001b[2J',
    ]);
    const { stdout } = await runCommand('reports:list');
    expect(stdout).toContain('\\u001b[2J');
    expect(stdout).toContain('\\u202egnorw');
  });
});

describe('reports:dismiss', () => {
  it('dismisses by id in any letter case, and prints the new status', async () => {
    const [report] = await spot.submitReports(3);
    expect(
      await runCommand('reports:dismiss', report.id.toUpperCase()),
    ).toEqual({
      exitCode: 0,
      stdout: `${spot.id}  flagged -> active  喫茶こもれび 渋谷店\nDismissed 1 report about 1 spot.\n`,
      stderr: '',
    });
  });

  it('reads --from and --to as an inclusive range in Japan time', async () => {
    await submitReportAt('2026-12-07T23:59:59+09:00');
    await submitReportAt('2026-12-08T00:00:00+09:00');
    await submitReportAt('2026-12-08T23:59:59+09:00');
    await submitReportAt('2026-12-09T00:00:00+09:00');
    await runCommand(
      'reports:dismiss',
      '--from',
      '2026-12-08',
      '--to',
      '2026-12-08',
    );
    expect(await spot.getState()).toEqual({
      status: 'active',
      reportCount: 2,
      reportStates: ['new', 'dismissed', 'dismissed', 'new'],
    });
  });

  it('changes nothing with --dry-run', async () => {
    await spot.submitReports(3);
    const stateBefore = await spot.getState();
    const { stdout } = await runCommand(
      'reports:dismiss',
      '--spot',
      spot.id,
      '--dry-run',
    );
    expect(stdout).toContain('Would dismiss 3 reports about 1 spot.');
    expect(await spot.getState()).toEqual(stateBefore);
  });

  it.each([
    [[], 'Give a report id, --spot, --from or --to.'],
    [['--spot', ''], 'No spot has the id "".'],
    [['--from', '2020-01-08', '14:30'], 'No report has the id "14:30".'],
    [['--to', '2099-02-30'], 'It must be a date'],
    [['--from', '2099-01-02', '--to', '2099-01-01'], 'must not be later'],
  ])('rejects the arguments %j', async (commandArguments, expectedMessage) => {
    await spot.submitReports(1);
    const { exitCode, stderr } = await runCommand(
      'reports:dismiss',
      ...commandArguments,
    );
    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedMessage);
    expect(await spot.getState()).toMatchObject({ reportStates: ['new'] });
  });
});

describe('spots:verify', () => {
  it('resets a hidden spot', async () => {
    await spot.submitReports(5);
    const { stdout } = await runCommand('spots:verify', spot.id);
    expect(stdout).toContain('hidden -> active');
    expect(await spot.getState()).toEqual({
      status: 'active',
      reportCount: 0,
      reportStates: Array(5).fill('dismissed'),
    });
  });

  it('changes nothing when one id is unknown', async () => {
    await spot.submitReports(3);
    expect(await runCommand('spots:verify', spot.id, 'typo')).toMatchObject({
      exitCode: 1,
      stderr: 'No spot has the id "typo". Nothing was changed.\n',
    });
    expect(await spot.getState()).toMatchObject({ status: 'flagged' });
  });
});
