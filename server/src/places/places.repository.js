import { Dependencies, Injectable } from '@nestjs/common';
import { formatPostalCode } from '../common/postal-code.js';
import { DatabaseService } from '../database/database.service.js';
import { MAX_PLACE_COUNT } from './places.schema.js';

// A station has up to three keys with one prefix: shibuya, shibuyaeki and shibuyastation.
const KEY_LIMIT = 3 * MAX_PLACE_COUNT;

const PLACE_COLUMNS = `
  name, name_en AS "nameEn", prefecture, place_type AS "placeType", lat, lng,
  is_approximate AS "isApproximate"`;

// Each key type is one bounded index scan, so a common prefix costs about as much as a rare one.
// Exact keys sort first, and major places are few enough to read without a limit.
const FIND_BY_KEY_PREFIX = `
  WITH matches AS (
    SELECT place_id, min(CASE WHEN key = prefix THEN exact_rank ELSE prefix_rank END) AS rank
    FROM unnest($1::text[]) AS prefix,
      (VALUES
        ('major',      1, 3, NULL),
        ('minor',      1, 4, ${KEY_LIMIT}),
        ('prefecture', 2, 6, ${KEY_LIMIT}),
        ('inner',      5, 8, ${KEY_LIMIT}),
        ('town',       7, 9, ${MAX_PLACE_COUNT})
      ) AS key_types (key_type, exact_rank, prefix_rank, key_limit),
      LATERAL (
        SELECT key, place_id FROM place_keys
        WHERE key_type = key_types.key_type AND key >= prefix AND key < prefix || U&'\\+10FFFF'
          AND area ^@ ANY($2)
        ORDER BY key, place_id LIMIT key_limit
      ) AS keys
    GROUP BY place_id ORDER BY rank, place_id LIMIT ${MAX_PLACE_COUNT}
  )
  SELECT ${PLACE_COLUMNS} FROM matches JOIN places ON id = place_id ORDER BY rank, id`;

@Injectable()
@Dependencies(DatabaseService)
export class PlacesRepository {
  constructor(database) {
    this.database = database;
  }

  /** Returns the places in `areas` with a key that starts with one of `prefixes`, best first. */
  async findByKeyPrefix(prefixes, areas) {
    const { rows } = await this.database.query({
      name: 'find-places-by-key-prefix',
      text: FIND_BY_KEY_PREFIX,
      values: [prefixes, areas],
    });
    return rows;
  }

  /** Returns the places in `areas` that are named by the longest of `keys` that names any. */
  async findByLongestKey(keys, areas) {
    const { rows } = await this.database.query({
      name: 'find-places-by-longest-key',
      text: `SELECT ${PLACE_COLUMNS} FROM places
             WHERE id IN (
               SELECT place_id FROM place_keys
               WHERE key_type IN ('major', 'minor', 'town') AND key = ANY($1) AND area ^@ ANY($2)
               ORDER BY length(key) DESC FETCH FIRST ROW WITH TIES
             )
             ORDER BY id LIMIT ${MAX_PLACE_COUNT}`,
      values: [keys, areas],
    });
    return rows;
  }

  /** Returns one place for each town that has the code. A code without a town has its municipality's centre. */
  async findByPostalCode(postalCode) {
    const { rows } = await this.database.query({
      name: 'find-places-by-postal-code',
      text: `SELECT $2 || name AS name, $2 || name_en AS "nameEn", prefecture,
               'postal_code' AS "placeType", lat, lng,
               is_approximate OR place_type = 'municipality' AS "isApproximate"
             FROM postal_codes JOIN places ON id = place_id
             WHERE postal_code = $1 ORDER BY "isApproximate", id LIMIT ${MAX_PLACE_COUNT}`,
      values: [postalCode, `${formatPostalCode(postalCode)} `],
    });
    return rows;
  }
}
