import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service.js';

@Injectable()
@Dependencies(DatabaseService)
export class PlacesImportRepository {
  constructor(database) {
    this.database = database;
  }

  /** Replaces the gazetteer in one transaction. Searches read the previous rows until it commits. */
  async replacePlaces({ placeRows, keyRows, postalCodeRows }) {
    await this.database.runTransaction(async transaction => {
      // This lock mode queues other imports but admits readers, which TRUNCATE would block.
      await transaction.query(
        `LOCK TABLE places IN EXCLUSIVE MODE;
         SET LOCAL work_mem = '128MB';
         DELETE FROM places; DELETE FROM place_keys; DELETE FROM postal_codes`,
      );
      await transaction.query(
        'INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, $1)',
        [JSON.stringify(placeRows)],
      );
      // Rows in index order are inserted faster, and a prefix scan then reads adjacent pages.
      await transaction.query(
        `INSERT INTO place_keys SELECT * FROM json_populate_recordset(NULL::place_keys, $1)
         ORDER BY key_type, key, place_id`,
        [JSON.stringify(keyRows)],
      );
      await transaction.query(
        `INSERT INTO postal_codes SELECT * FROM json_populate_recordset(NULL::postal_codes, $1)
         ORDER BY postal_code`,
        [JSON.stringify(postalCodeRows)],
      );
    });
    await this.database.query(
      'VACUUM (ANALYZE, TRUNCATE false) places, place_keys, postal_codes',
    );
  }
}
