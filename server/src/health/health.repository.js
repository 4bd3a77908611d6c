import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';

@Injectable()
@Dependencies(DatabaseService)
export class HealthRepository {
  constructor(database) {
    this.database = database;
  }

  /** Rejects when the database is unreachable or has no `spots` table. */
  async probeDatabase() {
    await this.database.query('SELECT FROM spots LIMIT 0');
  }
}
