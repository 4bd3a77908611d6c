import { Logger } from '@nestjs/common';
import pg from 'pg';
import { translateDatabaseError } from './database-errors.js';

const CONNECTION_TIMEOUT_MS = 3000;

// By default pg converts a DATE to midnight in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

/** @typedef {{query: (statement: string | import('pg').QueryConfig, values?: unknown[]) => Promise<import('pg').QueryResult>}} Queryable */

/** The connection pool. It is a Queryable, and so is each of its transactions. */
export class DatabaseService {
  #logger = new Logger(DatabaseService.name);
  #databaseUrl;
  #pool;

  /** @param {import('pg').PoolConfig} poolConfig */
  constructor(poolConfig) {
    this.#databaseUrl = poolConfig.connectionString;
    this.#pool = new pg.Pool({
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      ...poolConfig,
    });

    // An `error` event without a listener, on the pool or on a client, terminates the process.
    const logConnectionError = error =>
      this.#logger.warn(`Connection lost: ${error.message}`);
    this.#pool.on('error', logConnectionError);
    this.#pool.on('connect', client => client.on('error', logConnectionError));
  }

  query(statement, values) {
    return this.#translateErrors(this.#pool.query(statement, values));
  }

  /**
   * Commits when `callback` resolves and rolls back when it rejects.
   *
   * @template T
   * @param {(transaction: Queryable) => Promise<T>} callback
   * @returns {Promise<T>}
   */
  async runTransaction(callback) {
    const client = await this.#translateErrors(this.#pool.connect());
    const transaction = {
      query: (statement, values) =>
        this.#translateErrors(client.query(statement, values)),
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
    return this.#pool.end();
  }

  async #translateErrors(promise) {
    try {
      return await promise;
    } catch (error) {
      throw translateDatabaseError(error, this.#databaseUrl);
    }
  }
}
