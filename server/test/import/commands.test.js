import { describe, expect, it } from 'vitest';
import { runCli } from '../support/processes.js';
import { createCsv, createStores, getLat } from './support/source-files.js';
import { setUpImporter } from './support/test-importer.js';

const importer = setUpImporter();

const runCommand = (...commandArguments) =>
  runCli(importer.testApp.databaseUrl, commandArguments);

async function runImport(content, ...options) {
  return runCommand(
    'spots:import',
    await importer.writeFile(content),
    '--source',
    'survey',
    ...options,
  );
}

describe('spots:import', () => {
  it('ends with the counts by reason', async () => {
    expect(
      await runImport(
        createCsv(
          { hasOutlet: 'あり' },
          { lat: getLat(500), hasOutlet: 'なし' },
        ),
      ),
    ).toMatchObject({
      exitCode: 0,
      stdout:
        'added: 1\nupdated: 0\nunchanged: 0\nmerged: 0\nskipped: 1\n  no outlet: 1\nremoved: 0\n',
    });
  });

  it('passes on --prune and --dry-run', async () => {
    await importer.importCsv(...createStores(5));
    const { stdout } = await runImport(
      createCsv(...createStores(4)),
      '--prune',
      '--dry-run',
    );
    expect(stdout).toContain('removed: 1');
    expect(await importer.getSpots()).toHaveLength(5);
  });

  it("escapes a file's values in an error", async () => {
    const { exitCode, stderr } = await runImport('{"a": \u001b[2J');
    expect(exitCode).toBe(1);
    expect(stderr).toContain('\\u001b[2J');
  });

  it('rejects an unknown encoding', async () => {
    const { stderr } = await runImport(createCsv({}), '--encoding', 'morse');
    expect(stderr).toContain('--encoding "morse" is not an encoding name');
  });
});

describe('spots:export', () => {
  it('prints only the CSV', async () => {
    await importer.importCsv({});
    expect((await runCommand('spots:export')).stdout).toBe(
      await importer.exportCsv(),
    );
  });
});

describe('spots:stats', () => {
  it('counts the spots in each dimension', async () => {
    await importer.importCsv({ hours: '7:00-22:00' });
    await importer.importOsm(...createStores(3));
    expect((await runCommand('spots:stats')).stdout).toContain(
      [
        'Spots: 3\nPrefectures: 1 of 47\nWith hours: 1 (33.3%)',
        'By status\n  3  active',
        'By evidence\n  2  chain\n  1  store',
        'By category\n  3  cafe',
        'By source\n  2  OpenStreetMap\n  1  survey',
        'By prefecture\n  3  東京都\n  0  北海道',
      ].join('\n\n'),
    );
  });

  it('accepts an empty database', async () => {
    expect((await runCommand('spots:stats')).stdout).toBe('Spots: 0\n');
  });
});

describe('spots:remove', () => {
  it.each([
    ['an id', id => [id]],
    ['a source', () => ['--source', 'survey']],
  ])('removes by %s', async (_description, getArguments) => {
    await importer.importCsv({});
    await runCommand(
      'spots:remove',
      ...getArguments((await importer.getOnlySpot()).id),
    );
    expect(await importer.getSpots()).toEqual([]);
  });

  it.each([[[]], [['a', '--source', 'survey']]])(
    'fails with the arguments %j',
    async commandArguments => {
      expect(
        await runCommand('spots:remove', ...commandArguments),
      ).toMatchObject({
        exitCode: 1,
        stderr: 'Pass either spot ids or --source.\n',
      });
    },
  );
});
