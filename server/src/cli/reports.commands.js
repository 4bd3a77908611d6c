import { InvalidArgumentError } from 'commander';
import { parseTimeInterval } from '../common/japan-time.js';
import { OperatorError } from '../common/operator-error.js';
import { ReviewModule } from '../reports/review.module.js';
import { ReviewService } from '../reports/review.service.js';
import {
  formatDismissal,
  formatReviewQueue,
  formatVerification,
} from './review-output.js';
import { runWithService } from './run-with-service.js';

const DEFAULT_SPOT_LIMIT = 20;

const runReview = callback =>
  runWithService(ReviewModule, ReviewService, callback);

export function addReportsCommands(program) {
  program
    .command('spots:verify')
    .description(
      'mark spots as verified today, which makes them active and dismisses their reports',
    )
    .argument('<spot-id...>')
    .action(verifySpots);

  program
    .command('reports:list')
    .description('list the spots that need attention, worst first')
    .option('--spot <spot-id...>', 'only these spots')
    .option(
      '--limit <count>',
      'the maximum number of spots',
      parseLimit,
      DEFAULT_SPOT_LIMIT,
    )
    .action(listReports);

  program
    .command('reports:dismiss')
    .description(
      "dismiss the reports that match every given filter, and recompute their spots' status",
    )
    .argument('[report-id...]')
    .option('--spot <spot-id...>', 'reports about these spots')
    .option('--from <time>', 'reports received from this time', parseTime)
    .option(
      '--to <time>',
      'reports received up to and including this day, minute or second',
      parseTime,
    )
    .option('--dry-run', 'print the result without changing anything')
    .addHelpText(
      'after',
      '\nA time such as 2027-01-08 or "2027-01-08 14:30" is in Japan time unless it has an offset.',
    )
    .action(dismissReports);
}

async function verifySpots(spotIds) {
  const changes = await runReview(service => service.verifySpots(spotIds));
  console.log(formatVerification(changes));
}

async function listReports({ spot: spotIds, limit }) {
  const queue = await runReview(service =>
    service.getReviewQueue({ spotIds, limit }),
  );
  console.log(formatReviewQueue(queue));
}

async function dismissReports(reportIds, options) {
  const filter = {
    reportIds:
      reportIds.length > 0 ? reportIds.map(id => id.toLowerCase()) : undefined,
    spotIds: options.spot,
    start: options.from?.start,
    end: options.to?.end,
  };
  if (Object.values(filter).every(value => value === undefined)) {
    throw new OperatorError('Give a report id, --spot, --from or --to.');
  }
  if (filter.start && filter.end && filter.start >= filter.end) {
    throw new OperatorError('--from must not be later than --to.');
  }
  const isDryRun = Boolean(options.dryRun);
  const result = await runReview(service =>
    service.dismissReports(filter, { isDryRun }),
  );
  console.log(formatDismissal({ ...result, isDryRun }));
}

function parseLimit(text) {
  const limit = Number(text);
  if (!Number.isSafeInteger(limit) || limit < 1) {
    throw new InvalidArgumentError('It must be a positive integer.');
  }
  return limit;
}

function parseTime(text) {
  const interval = parseTimeInterval(text);
  if (!interval) {
    throw new InvalidArgumentError(
      'It must be a date with an optional time, such as "2027-01-08 14:30".',
    );
  }
  return interval;
}
