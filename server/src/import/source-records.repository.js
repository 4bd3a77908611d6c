import { Injectable } from '@nestjs/common';
import { SourceRecord } from './source-record.js';

/** The importer's own tables. Each method takes the transaction that holds the import lock. */
@Injectable()
export class SourceRecordsRepository {
  /** Waits until every other import or removal has committed. */
  async acquireImportLock(transaction) {
    await transaction.query(
      `SELECT pg_advisory_xact_lock(hashtext('spot_import'))`,
    );
  }

  async findRecords(transaction) {
    const { rows } = await transaction.query(
      `SELECT source_name AS "sourceName", record_key AS key, spot_id AS "spotId", fields
       FROM source_records`,
    );
    return rows.map(
      ({ fields, ...columns }) => new SourceRecord(fields, columns),
    );
  }

  async saveRecords(transaction, records) {
    const rows = records.map(
      ({ sourceName, key, spotId, origin, ...fields }) => ({
        source_name: sourceName,
        record_key: key,
        spot_id: spotId,
        fields,
      }),
    );
    await transaction.query(
      `INSERT INTO source_records SELECT * FROM json_populate_recordset(NULL::source_records, $1)
       ON CONFLICT (source_name, record_key)
       DO UPDATE SET spot_id = excluded.spot_id, fields = excluded.fields`,
      [JSON.stringify(rows, (_key, value) => value ?? undefined)],
    );
  }

  async deleteRecords(transaction, records) {
    await transaction.query(
      `DELETE FROM source_records
       WHERE (source_name, record_key) IN (SELECT * FROM unnest($1::text[], $2::text[]))`,
      [
        records.map(record => record.sourceName),
        records.map(record => record.key),
      ],
    );
  }

  async findDerivedFieldsById(transaction) {
    const { rows } = await transaction.query(
      'SELECT spot_id, fields FROM derived_spots',
    );
    return new Map(rows.map(row => [row.spot_id, row.fields]));
  }

  async saveDerivedFields(transaction, stores) {
    await transaction.query(
      `INSERT INTO derived_spots SELECT * FROM json_populate_recordset(NULL::derived_spots, $1)
       ON CONFLICT (spot_id) DO UPDATE SET fields = excluded.fields`,
      [
        JSON.stringify(
          stores.map(({ id, fields }) => ({ spot_id: id, fields })),
        ),
      ],
    );
  }

  async deleteDerivedFields(transaction, spotIds) {
    await transaction.query(
      'DELETE FROM derived_spots WHERE spot_id = ANY($1)',
      [spotIds],
    );
  }
}
