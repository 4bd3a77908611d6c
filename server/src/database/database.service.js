import { Logger } from '@nestjs/common';
import pg from 'pg';
import { translateDatabaseError } from './database-errors.js';

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_POOL_SIZE = 10;
const TRANSACTION_POOL_SIZE = 5;

// By default pg converts a DATE to midnight in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
// It also sends a Date in that zone, and drops the seconds of a historical UTC offset.
pg.defaults.parseInputDatesAsUTC = true;

/** @typedef {{query: (statement: string | import('pg').QueryConfig, values?: unknown[]) => Promise<import('pg').QueryResult>}} Queryable */

/** The database connections. It is a Queryable, and so is each of its transactions. */
export class DatabaseService {
  #logger = new Logger(DatabaseService.name);
  #databaseUrl;
  #queryPool;
  // Separate, so that reports which wait for an import's row locks leave connections for reads.
  #transactionPool;

  /** @param {import('pg').PoolConfig} poolConfig */
  constructor(poolConfig) {
    this.#databaseUrl = poolConfig.connectionString;
    this.#queryPool = this.#createPool({ max: QUERY_POOL_SIZE, ...poolConfig });
    this.#transactionPool = this.#createPool({
      max: TRANSACTION_POOL_SIZE,
      ...poolConfig,
    });
  }

  query(statement, values) {
    return this.#translateErrors(() =>
      this.#queryPool.query(statement, values),
    );
  }

  /**
   * Commits when `callback` resolves and rolls back when it rejects.
   *
   * @template T
   * @param {(transaction: Queryable) => Promise<T>} callback
   * @returns {Promise<T>}
   */
  async runTransaction(callback) {
    const client = await this.#translateErrors(() =>
      this.#transactionPool.connect(),
    );
    const transaction = {
      query: (statement, values) =>
        this.#translateErrors(() => client.query(statement, values)),
    };
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back without waiting for a server that may not respond.
      client.release(true);
      throw error;
    }
  }

  onApplicationShutdown() {
    return Promise.all([this.#queryPool.end(), this.#transactionPool.end()]);
  }

  #createPool(poolConfig) {
    const pool = new pg.Pool({
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      ...poolConfig,
    });
    // An `error` event without a listener, on the pool or on a client, terminates the process.
    const logConnectionError = error =>
      this.#logger.warn(`Connection lost: ${error.message}`);
    pool.on('error', logConnectionError);
    pool.on('connect', client => client.on('error', logConnectionError));
    return pool;
  }

  async #translateErrors(operation) {
    try {
      return await operation();
    } catch (error) {
      throw translateDatabaseError(error, this.#databaseUrl);
    }
  }
}
