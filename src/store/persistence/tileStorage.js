import { STORAGE_KEYS } from '../../config/storageKeys';
import { isCachedTile, isTileList } from '../../domain/shapes';
import { parseEntry, serializeEntry } from './entryFormat';

const toStorageKey = tileKey => `${STORAGE_KEYS.TILE_PREFIX}${tileKey}`;

/** A cache entry that cannot be read is a cache miss. */
async function readCacheEntries(storage, storageKeys, isValid) {
  const texts = await storage.getItems(storageKeys).catch(() => []);
  return texts.map(text => parseEntry(text).data).filter(isValid);
}

/** @returns {Promise<import('../../domain/tiles').CachedTile[]>} Those of `tileKeys` that are stored and intact. */
export function readTiles(storage, tileKeys) {
  return readCacheEntries(storage, tileKeys.map(toStorageKey), isCachedTile);
}

export function writeTiles(storage, tiles) {
  return storage.setItems(
    tiles.map(tile => [toStorageKey(tile.tileKey), serializeEntry(tile)]),
  );
}

export function removeTiles(storage, tileKeys) {
  return storage.removeItems(tileKeys.map(toStorageKey));
}

export async function listStoredTileKeys(storage) {
  const storageKeys = await storage.getAllKeys();
  return storageKeys
    .filter(storageKey => storageKey.startsWith(STORAGE_KEYS.TILE_PREFIX))
    .map(storageKey => storageKey.slice(STORAGE_KEYS.TILE_PREFIX.length));
}

export async function readTileList(storage) {
  const [tileList = null] = await readCacheEntries(
    storage,
    [STORAGE_KEYS.TILE_LIST],
    isTileList,
  );
  return tileList;
}

export function writeTileList(storage, tileList) {
  return storage.setItems([[STORAGE_KEYS.TILE_LIST, serializeEntry(tileList)]]);
}
