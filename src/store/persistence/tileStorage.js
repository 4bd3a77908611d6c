import { STORAGE_KEYS } from '../../config/storageKeys';
import { isCachedTile, isTileList } from '../../domain/shapes';
import { parseEntry, serializeEntry } from './entryFormat';

const toStorageKey = tileKey => `${STORAGE_KEYS.TILE_PREFIX}${tileKey}`;

/** An entry that is invalid or cannot be read is a cache miss: null. */
async function readCacheEntry(storage, storageKey, isValid) {
  const text = await storage.getItem(storageKey).catch(() => null);
  const { data } = parseEntry(text);
  return isValid(data) ? data : null;
}

/** @returns {Promise<import('../../domain/tiles').CachedTile[]>} Those of `tileKeys` that are stored and intact. */
export async function readTiles(storage, tileKeys) {
  const tiles = await Promise.all(
    tileKeys.map(tileKey =>
      readCacheEntry(storage, toStorageKey(tileKey), isCachedTile),
    ),
  );
  return tiles.filter(Boolean);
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

export function readTileList(storage) {
  return readCacheEntry(storage, STORAGE_KEYS.TILE_LIST, isTileList);
}

export function writeTileList(storage, tileList) {
  return storage.setItems([[STORAGE_KEYS.TILE_LIST, serializeEntry(tileList)]]);
}
