import { createSearchKey } from '../../../server/src/places/search-key.js';
import { readOverrides } from './files.js';

/** Replaces each station that a row of `tableName` matches. A row that matches none is an error. */
function applyOverrides(stations, tableName, isMatch, getChanges) {
  const rows = readOverrides(tableName);
  const unusedRows = new Set(rows);
  const changedStations = stations.map(station => {
    const row = rows.find(
      candidate =>
        candidate.name === station.name && isMatch(station, candidate),
    );
    unusedRows.delete(row);
    return row ? { ...station, ...getChanges(station, row) } : station;
  });
  if (unusedRows.size > 0) {
    const names = [...unusedRows].map(row => row.name).join(', ');
    throw new Error(`${tableName}.csv: no station matches ${names}.`);
  }
  return changedStations;
}

const isInRowPrefecture = (station, row) =>
  !row.prefecture || row.prefecture === station.prefecture;

export function applyPrefectureOverrides(stations) {
  return applyOverrides(
    stations,
    'border-stations',
    (station, row) => station.possiblePrefectures.includes(row.prefecture),
    (_station, row) => ({ possiblePrefectures: [row.prefecture] }),
  );
}

function removeRedundantAliases(station) {
  const aliasesByKey = new Map(
    station.aliases.map(alias => [createSearchKey(alias), alias]),
  );
  aliasesByKey.delete(createSearchKey(station.nameEn));
  aliasesByKey.delete('');
  return { ...station, aliases: [...aliasesByKey.values()] };
}

/** Gives each station its current name, its English name and its aliases. */
export function nameStations(stations, romanizeStation) {
  const renamedStations = applyOverrides(
    stations,
    'renamed-stations',
    isInRowPrefecture,
    (station, row) => ({
      name: row.newName,
      aliases: [
        ...station.aliases,
        station.name,
        romanizeStation(station).nameEn,
      ],
    }),
  );
  const romanizedStations = renamedStations.map(station => {
    const { nameEn, readings } = romanizeStation(station);
    return { ...station, nameEn, aliases: [...station.aliases, ...readings] };
  });
  return applyOverrides(
    romanizedStations,
    'station-names',
    isInRowPrefecture,
    (station, row) => ({
      nameEn: row.nameEn,
      aliases: [...station.aliases, ...(row.aliases?.split('|') ?? [])],
    }),
  ).map(removeRedundantAliases);
}
