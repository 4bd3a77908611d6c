/** A fault in the developer's environment or arguments. Its message is one line that names the fix. */
export class SetupError extends Error {}

/** Prints `error`, a SetupError without its stack trace, and exits with status 1. */
export function exitWithError(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
