import { Command } from 'commander';
import { reportFatalError } from '../common/operator-error.js';
import { addDatabaseCommands } from './database.commands.js';
import { addPlacesCommands } from './places.commands.js';
import { addReportsCommands } from './reports.commands.js';
import { addSpotsCommands } from './spots.commands.js';

const program = new Command('npm run cli --').description(
  'Kokoden operator commands. Each uses the database in DATABASE_URL.',
);
addDatabaseCommands(program);
addPlacesCommands(program);
addSpotsCommands(program);
addReportsCommands(program);

await program.parseAsync().catch(reportFatalError);
