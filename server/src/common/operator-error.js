/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Prints `error` to standard error and makes the process exit with status 1. */
export function reportFatalError(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
