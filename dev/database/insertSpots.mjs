const convertToSnakeCase = fieldName =>
  fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** Inserts complete Spot objects, with their ids and statuses, in one statement. */
export async function insertSpots(client, spots) {
  const rows = spots.map(spot =>
    Object.fromEntries(
      Object.entries(spot).map(([fieldName, value]) => [
        convertToSnakeCase(fieldName),
        value,
      ]),
    ),
  );
  const columns = Object.keys(rows[0]).map(client.escapeIdentifier).join(', ');
  await client.query(
    `INSERT INTO spots (${columns})
     SELECT ${columns} FROM jsonb_populate_recordset(NULL::spots, $1)`,
    [JSON.stringify(rows)],
  );
}
