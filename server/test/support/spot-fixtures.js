import pg from 'pg';

export const SHIBUYA_TILE_KEY = 'xn76f';
export const TILE_PATH = `/spots?tiles=${SHIBUYA_TILE_KEY}`;

const DEFAULT_COLUMNS = {
  name: '喫茶こもれび 渋谷店',
  category: 'cafe',
  lat: 35.659,
  lng: 139.7,
  address: '東京都渋谷区道玄坂1丁目',
  prefecture: '東京都',
  source_name: 'test',
};

/** Inserts a spot in the Shibuya tile, with `overrides` by column name, and returns its id. */
export async function insertSpot(database, overrides = {}) {
  const row = { ...DEFAULT_COLUMNS, ...overrides };
  const columnList = Object.keys(row).map(pg.escapeIdentifier).join(', ');
  const { rows } = await database.query(
    `INSERT INTO spots (${columnList})
     SELECT ${columnList} FROM jsonb_populate_record(NULL::spots, $1) RETURNING id`,
    [row],
  );
  return rows[0].id;
}
