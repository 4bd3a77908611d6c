import { describe, expect, it, onTestFinished } from 'vitest';
import { applyMigrations } from '../../src/database/migrations.js';
import { createTemporaryDatabase } from '../support/database-admin.js';
import { runCli } from '../support/processes.js';

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

describe('migrate', () => {
  it('applies each migration once', async () => {
    const url = await createEmptyDatabase();
    const firstResult = await runCli(url, ['migrate']);
    const secondResult = await runCli(url, ['migrate']);
    expect(firstResult.stdout).toContain('Applied 0001_spots, 0002_reports');
    expect(secondResult.stdout).toBe('No migration is pending.\n');
  });

  it('prints one line when PostgreSQL rejects a statement', async () => {
    const url = new URL(await createEmptyDatabase());
    url.searchParams.set('options', '-c default_transaction_read_only=on');
    expect(await runCli(url.href, ['migrate'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^No migration was applied: .+\n$/),
    });
  });

  it('waits for a simultaneous run', async () => {
    const url = await createEmptyDatabase();
    const nameLists = await Promise.all([
      applyMigrations(url),
      applyMigrations(url),
    ]);
    expect(nameLists.filter(names => names.length > 0)).toHaveLength(1);
  });
});
