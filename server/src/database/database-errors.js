import pg from 'pg';
import { OperatorError } from '../common/operator-error.js';

const FIX_BY_SQL_STATE = {
  25006: 'Point DATABASE_URL at a server that accepts writes.',
  28000: 'Correct the user and password in DATABASE_URL.',
  '28P01': 'Correct the user and password in DATABASE_URL.',
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
  '40P01': 'Another operation changed the same rows. Try again.',
  42501:
    'Make the user in DATABASE_URL the owner of the database and its tables.',
  '42P01': 'Run `npm run migrate`.',
};
const DEFAULT_FIX =
  'Check that PostgreSQL is running there, or correct DATABASE_URL.';

// SQLSTATE classes: connection exception, insufficient resources, object not in prerequisite
// state, operator intervention.
const UNAVAILABLE_SQL_STATE = /^(08|53|55|57)/;

/** The database cannot serve a valid query. The HTTP layer answers 503. */
export class DatabaseUnavailableError extends OperatorError {
  constructor(databaseUrl, cause) {
    const { host, pathname } = new URL(databaseUrl);
    const fix = FIX_BY_SQL_STATE[cause.code] ?? DEFAULT_FIX;
    super(
      `Cannot use PostgreSQL at ${host}${pathname}: ${cause.message || cause.code}. ${fix}`,
      { cause },
    );
  }
}

/** Wraps an error from pg in DatabaseUnavailableError, unless PostgreSQL rejected the statement itself. */
export function translateDatabaseError(error, databaseUrl) {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !(error.code in FIX_BY_SQL_STATE) &&
    !UNAVAILABLE_SQL_STATE.test(error.code);
  return isStatementError
    ? error
    : new DatabaseUnavailableError(databaseUrl, error);
}
