import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';

/** The select list that gives a `spots` row the API's Spot shape. */
export const SPOT_COLUMNS = `
  id, name, name_en AS "nameEn", category, lat, lng, address, postal_code AS "postalCode",
  prefecture, is_inside_gate AS "isInsideGate", outlet_note AS "outletNote",
  outlet_evidence AS "outletEvidence", pc_friendly AS "pcFriendly", has_wifi AS "hasWifi",
  hours, holiday_hours AS "holidayHours", closed_days AS "closedDays", hours_note AS "hoursNote",
  source_name AS "sourceName", status, report_count AS "reportCount",
  last_verified_at AS "lastVerifiedAt",
  to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"`;

@Injectable()
@Dependencies(DatabaseService)
export class SpotsRepository {
  constructor(database) {
    this.database = database;
  }

  /** Returns the JSON text of a SpotsResponse. Parsing the rows here would take most of a request's time and memory. */
  async findTilesJson(tileKeys) {
    const { rows } = await this.database.query(
      `SELECT json_build_object('tiles', json_agg(tile))::text AS json FROM (
         SELECT requested_key AS "tileKey", ARRAY(
           SELECT to_json(spot) FROM (
             SELECT ${SPOT_COLUMNS} FROM spots
             WHERE tile_key = requested_key AND status <> 'hidden' ORDER BY id
           ) AS spot
         ) AS spots
         FROM unnest($1::text[]) AS requested_key
       ) AS tile`,
      [tileKeys],
    );
    return rows[0].json;
  }

  async findVisibleTileKeys() {
    const { rows } = await this.database.query(
      `SELECT DISTINCT tile_key FROM spots WHERE status <> 'hidden' ORDER BY tile_key`,
    );
    return rows.map(row => row.tile_key);
  }

  /** Maps tile keys to versions. A tile's version changes whenever one of its spots does. */
  async findTileVersions(tileKeys) {
    const { rows } = await this.database.query({
      name: 'find-tile-versions',
      text: 'SELECT tile_key, version FROM tile_versions WHERE tile_key = ANY($1)',
      values: [tileKeys],
      rowMode: 'array',
    });
    return new Map(rows);
  }
}
