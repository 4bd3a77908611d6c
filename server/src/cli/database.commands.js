import { parseConfig } from '../config/environment.js';
import { applyMigrations } from '../database/migrations.js';

export function addDatabaseCommands(program) {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
      const migrationNames = await applyMigrations(
        parseConfig(process.env).databaseUrl,
      );
      console.log(
        migrationNames.length > 0
          ? `Applied ${migrationNames.join(', ')}.`
          : 'No migration is pending.',
      );
    });
}
