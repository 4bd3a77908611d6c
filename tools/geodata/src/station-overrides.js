import { createSearchKey } from '../../../server/src/places/search-key.js';
import { readOverrides } from './files.js';
import { groupStops } from './railways.js';
import { romanizeStation } from './station-romanizer.js';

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
    (station, row) => station.candidatePrefectures.includes(row.prefecture),
    (_station, row) => ({ candidatePrefectures: [row.prefecture] }),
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
export function assignStationNames(stations, dictionary) {
  const renamedStations = applyOverrides(
    stations,
    'renamed-stations',
    isInRowPrefecture,
    (station, row) => ({
      name: row.newName,
      aliases: [
        ...station.aliases,
        station.name,
        ...romanizeStation(station, dictionary).readings,
      ],
    }),
  );
  // Renaming gave two stations at Haneda Airport the same name.
  const romanizedStations = groupStops(renamedStations).map(([station]) => {
    const { nameEn, readings } = romanizeStation(station, dictionary);
    return { ...station, nameEn, aliases: [...station.aliases, ...readings] };
  });
  const namedStations = applyOverrides(
    romanizedStations,
    'station-names',
    isInRowPrefecture,
    (station, row) => ({
      nameEn: row.nameEn,
      aliases: [...station.aliases, ...(row.aliases?.split('|') ?? [])],
    }),
  );
  const stationsWithoutReading = namedStations.filter(
    station => !station.nameEn,
  );
  if (stationsWithoutReading.length > 0) {
    const names = stationsWithoutReading
      .map(station => station.name)
      .join(', ');
    throw new Error(
      `No source gives the reading of ${names}. Add each to station-names.csv.`,
    );
  }
  return namedStations.map(removeRedundantAliases);
}
