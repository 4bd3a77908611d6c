import { Injectable } from '@nestjs/common';
import pg from 'pg';
import { groupBy } from '../common/group-by.js';
import { SPOT_COLUMNS } from '../spots/spots.repository.js';

const getColumnName = fieldName =>
  fieldName.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Groups objects with Spot fields by the fields that they have, for one statement a group. */
function createBatches(spots) {
  const rows = spots.map(spot =>
    Object.fromEntries(
      Object.entries(spot).map(([fieldName, value]) => [
        getColumnName(fieldName),
        value,
      ]),
    ),
  );
  return [...groupBy(rows, row => Object.keys(row).join()).values()].map(
    batchRows => ({
      columns: Object.keys(batchRows[0])
        .filter(columnName => columnName !== 'id')
        .map(pg.escapeIdentifier),
      rowsJson: JSON.stringify(batchRows),
    }),
  );
}

/** The operator commands' statements on `spots`. Each method takes a Queryable. */
@Injectable()
export class SpotTableRepository {
  /** Returns the ids of the spots credited to `sourceName`, or of all spots. */
  async findSpotIds(queryable, sourceName = null) {
    const { rows } = await queryable.query(
      'SELECT id FROM spots WHERE $1::text IS NULL OR source_name = $1',
      [sourceName],
    );
    return rows.map(row => row.id);
  }

  /** Returns the spots in `ids`, or all spots, in an order that is the same in every database. */
  async findSpots(queryable, ids = null) {
    const { rows } = await queryable.query(
      `SELECT ${SPOT_COLUMNS} FROM spots WHERE $1::text[] IS NULL OR id = ANY($1)
       ORDER BY prefecture COLLATE "C", name COLLATE "C", id COLLATE "C"`,
      [ids],
    );
    return rows;
  }

  /** Returns the spots with `newestReportAt`. No report for them is stored until the commit. */
  async lockSpots(transaction, ids) {
    // A separate statement, so that the next one sees the reports that committed during the wait.
    await transaction.query(
      'SELECT FROM spots WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
      [ids],
    );
    const { rows } = await transaction.query(
      `SELECT ${SPOT_COLUMNS},
         (SELECT max(received_at) FROM reports WHERE spot_id = spots.id AND state <> 'dismissed')
           AS "newestReportAt"
       FROM spots WHERE id = ANY($1)`,
      [ids],
    );
    return rows;
  }

  async insertSpots(transaction, spots) {
    for (const { columns, rowsJson } of createBatches(spots)) {
      await transaction.query(
        `INSERT INTO spots (id, ${columns})
         SELECT id, ${columns} FROM json_populate_recordset(NULL::spots, $1)`,
        [rowsJson],
      );
    }
  }

  /** Assigns only the fields in each patch, because assigning last_verified_at resets the reports. */
  async updateSpots(transaction, patches) {
    for (const { columns, rowsJson } of createBatches(patches)) {
      await transaction.query(
        `UPDATE spots SET ${columns.map(column => `${column} = patch.${column}`)}
         FROM json_populate_recordset(NULL::spots, $1) AS patch WHERE spots.id = patch.id`,
        [rowsJson],
      );
    }
  }

  async deleteSpots(transaction, ids) {
    await transaction.query('DELETE FROM spots WHERE id = ANY($1)', [ids]);
  }

  /** Returns `{dimension, value, spotCount}` rows, largest count first. */
  async countSpots(queryable) {
    const { rows } = await queryable.query(
      `SELECT dimension, value, count(*)::integer AS "spotCount"
       FROM spots, LATERAL (VALUES
         ('hours', CASE WHEN hours = '[]' THEN 'unknown' ELSE 'known' END),
         ('status', status), ('evidence', outlet_evidence), ('category', category),
         ('source', source_name), ('prefecture', prefecture)
       ) AS dimensions (dimension, value)
       GROUP BY dimension, value ORDER BY "spotCount" DESC, value COLLATE "C"`,
    );
    return rows;
  }
}
