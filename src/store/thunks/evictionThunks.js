import { TILE_CACHE } from '../../config/constants';
import { compareFetchTimes } from '../../domain/tiles';
import {
  listStoredTileKeys,
  readTiles,
  removeTiles,
} from '../persistence/tileStorage';
import { selectProtectedTileKeys } from '../selectors/tileSelectors';

async function listEvictableTileKeys(storage, getState) {
  const storedKeys = await listStoredTileKeys(storage);
  // Without its record, a download cannot be distinguished from the cache.
  if (getState().persistence.unreadableEntryNames.includes('downloads')) {
    return [];
  }
  const protectedKeys = selectProtectedTileKeys(getState());
  return storedKeys.filter(tileKey => !protectedKeys.has(tileKey));
}

/** Once the cache is over its limit, keeps only its newest tiles. */
export const evictOldTiles =
  () =>
  async (_dispatch, getState, { storage }) => {
    const evictableKeys = await listEvictableTileKeys(storage, getState);
    if (evictableKeys.length <= TILE_CACHE.MAX_TILE_COUNT) {
      return;
    }
    const tiles = await readTiles(storage, evictableKeys);
    const newestTiles = tiles
      .sort(compareFetchTimes)
      .slice(-TILE_CACHE.TILE_COUNT_AFTER_EVICTION);
    const keptKeys = new Set(newestTiles.map(tile => tile.tileKey));
    // A download can start, and protect more tiles, while the cache is being read.
    const currentEvictableKeys = await listEvictableTileKeys(storage, getState);
    await removeTiles(
      storage,
      currentEvictableKeys.filter(tileKey => !keptKeys.has(tileKey)),
    );
  };

export const evictUnprotectedTiles =
  () =>
  async (_dispatch, getState, { storage }) => {
    await removeTiles(storage, await listEvictableTileKeys(storage, getState));
  };
