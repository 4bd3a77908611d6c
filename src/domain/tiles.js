import geohash from 'ngeohash';
import { API, METERS_PER_KM, TILE_CACHE } from '../config/constants';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from './distance';
import { isExpired } from './expiry';

const TILE_KEY_LENGTH = 5;
const TILE_SIZE_DEGREES = 360 / 2 ** 13;

/** @typedef {{tileKey: string, spots: import('../api/schema').Spot[], fetchedAt: string}} CachedTile */

export function getTileKey({ lat, lng }) {
  return geohash.encode(lat, lng, TILE_KEY_LENGTH);
}

/**
 * Returns the sorted keys of the tiles within `radiusKm` of any point in the centre tile. It takes
 * no position: the exact cover of a circle would tell the server where in the tile the user is.
 */
export function getTileKeysAround(centreTileKey, radiusKm) {
  const { latitude, longitude } = geohash.decode(centreTileKey);
  const radiusMeters = radiusKm * METERS_PER_KM;
  const tileHeightMeters = TILE_SIZE_DEGREES * METERS_PER_LATITUDE_DEGREE;
  // Tiles narrow towards the north, so the northernmost width never overestimates a gap.
  const northernmostLat =
    latitude +
    TILE_SIZE_DEGREES / 2 +
    radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const tileWidthMeters =
    TILE_SIZE_DEGREES * getMetersPerLongitudeDegree(northernmostLat);
  const maxRowOffset = Math.ceil(radiusMeters / tileHeightMeters);
  const maxColumnOffset = Math.ceil(radiusMeters / tileWidthMeters);

  const tileKeys = [];
  for (
    let rowOffset = -maxRowOffset;
    rowOffset <= maxRowOffset;
    rowOffset += 1
  ) {
    for (
      let columnOffset = -maxColumnOffset;
      columnOffset <= maxColumnOffset;
      columnOffset += 1
    ) {
      const gapMeters = Math.hypot(
        countTilesBetween(rowOffset) * tileHeightMeters,
        countTilesBetween(columnOffset) * tileWidthMeters,
      );
      if (gapMeters <= radiusMeters) {
        const lat = latitude + rowOffset * TILE_SIZE_DEGREES;
        const lng = longitude + columnOffset * TILE_SIZE_DEGREES;
        tileKeys.push(getTileKey({ lat, lng }));
      }
    }
  }
  return tileKeys.sort();
}

/** Splits `tileKeys` into batches that each fit in one request. */
export function splitIntoBatches(tileKeys) {
  const batchSize = API.MAX_TILES_PER_REQUEST;
  const batches = [];
  for (let index = 0; index < tileKeys.length; index += batchSize) {
    batches.push(tileKeys.slice(index, index + batchSize));
  }
  return batches;
}

/** True when a cached tile or tile list is missing or past its validity. */
export function needsFetch(cacheEntry, nowMs) {
  return (
    !cacheEntry ||
    isExpired(Date.parse(cacheEntry.fetchedAt), TILE_CACHE.MAX_AGE_MS, nowMs)
  );
}

/** Sorts tiles from the oldest to the newest. */
export function compareFetchTimes(first, second) {
  return Date.parse(first.fetchedAt) - Date.parse(second.fetchedAt);
}

/** Keeps one tile for each key: the newest. */
export function keepNewestTiles(tiles) {
  const oldestFirst = [...tiles].sort(compareFetchTimes);
  return [...new Map(oldestFirst.map(tile => [tile.tileKey, tile])).values()];
}

/** A tile that is absent from `tileList` had no spot when the list was fetched. */
export function getKnownEmptyTiles(tileKeys, tileList) {
  if (!tileList) {
    return [];
  }
  return tileKeys
    .filter(tileKey => !tileList.tileKeys.includes(tileKey))
    .map(tileKey => ({ tileKey, spots: [], fetchedAt: tileList.fetchedAt }));
}

/** A spot that moved can be in two cached tiles; the newer tile takes precedence. */
export function indexSpotsById(tiles) {
  const spotsById = new Map();
  for (const tile of [...tiles].sort(compareFetchTimes)) {
    for (const spot of tile.spots) {
      spotsById.set(spot.id, spot);
    }
  }
  return spotsById;
}

function countTilesBetween(offset) {
  return Math.max(Math.abs(offset) - 1, 0);
}
