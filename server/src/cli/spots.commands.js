import { InvalidArgumentError } from 'commander';
import { OperatorError } from '../common/operator-error.js';
import { escapeTerminalText } from '../common/terminal-text.js';
import { ExportService } from '../import/export.service.js';
import { ImportModule } from '../import/import.module.js';
import { ImportService } from '../import/import.service.js';
import {
  MAX_CSV_MEGABYTES,
  MAX_INPUT_MEGABYTES,
} from '../import/read-source-files.js';
import { runWithService } from './run-with-service.js';

const MAX_SOURCE_NAME_LENGTH = 100;

export function addSpotsCommands(program) {
  program
    .command('spots:import')
    .description('add and update spots from CSV or GeoJSON, in one transaction')
    .argument(
      '<files...>',
      `CSV or GeoJSON files, plain or .gz, at most ${MAX_INPUT_MEGABYTES} MB in total and ${MAX_CSV_MEGABYTES} MB a CSV`,
    )
    .requiredOption(
      '--source <name>',
      'the source of the files, which the app shows as the credit',
      parseSourceName,
    )
    .option(
      '--encoding <name>',
      'the encoding of the files, such as shift_jis',
      'utf-8',
    )
    .option('--dry-run', 'print the counts and write nothing')
    .option(
      '--prune',
      "remove the source's stores that the files lack, up to a fifth of its spots",
    )
    .action(async (paths, options) => {
      await runImportCommand(service =>
        service.importFiles(paths, {
          sourceName: options.source,
          encoding: options.encoding,
          shouldPrune: options.prune,
          isDryRun: options.dryRun,
          onProgress: text => console.error(`${escapeTerminalText(text)}…`),
        }),
      );
      if (options.dryRun) {
        console.log('Dry run: nothing was written.');
      }
    });

  program
    .command('spots:export')
    .description('print all spots as CSV that imports back unchanged')
    .action(async () => {
      const csvText = await runWithService(
        ImportModule,
        ExportService,
        service => service.exportCsv(),
      );
      // Unlike a write to process.stdout, this ignores a reader that exits early, such as `head`.
      console.log(csvText.replace(/\n$/, ''));
    });

  program
    .command('spots:stats')
    .description(
      'count the spots by status, evidence, category, source and prefecture',
    )
    .action(async () => {
      console.log(
        await runWithService(ImportModule, ExportService, service =>
          service.exportStats(),
        ),
      );
    });

  program
    .command('spots:remove')
    .description(
      'remove spots by id, which later imports respect, or a whole source',
    )
    .argument('[ids...]', 'spot ids')
    .option('--source <name>', 'the source to remove', parseSourceName)
    .action((ids, { source }) => {
      const hasIds = ids.length > 0;
      if (hasIds === Boolean(source)) {
        throw new OperatorError('Pass either spot ids or --source.');
      }
      return runImportCommand(service =>
        source ? service.removeSource(source) : service.removeSpots(ids),
      );
    });

  program
    .command('spots:restore')
    .description(
      "undo the removal or the corrections of spots, which get their sources' values again",
    )
    .argument('<ids...>', 'spot ids')
    .action(ids => runImportCommand(service => service.restoreSpots(ids)));
}

function parseSourceName(text) {
  const sourceName = text.trim();
  if (sourceName === '' || sourceName.length > MAX_SOURCE_NAME_LENGTH) {
    throw new InvalidArgumentError(
      `It must have 1 to ${MAX_SOURCE_NAME_LENGTH} characters.`,
    );
  }
  return sourceName;
}

async function runImportCommand(callback) {
  const summary = await runWithService(ImportModule, ImportService, callback);
  const { compare } = new Intl.Collator('en', { numeric: true });
  for (const warning of summary.warnings.toSorted(compare)) {
    console.error(`warning: ${escapeTerminalText(warning)}`);
  }
  for (const correction of summary.corrections) {
    console.log(`corrected ${escapeTerminalText(correction)}`);
  }
  console.log(summary.formatCounts());
}
