import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../common/group-by.js';
import { compressJson } from '../http/compressed-json.js';
import { SpotsRepository } from './spots.repository.js';

const RESPONSE_CACHE_BYTES = 48 * 1024 * 1024;

const omitTileKey = ({ tileKey, ...spot }) => spot;

@Injectable()
@Dependencies(SpotsRepository)
export class SpotsService {
  #responseCache = new LRUCache({
    maxSize: RESPONSE_CACHE_BYTES,
    sizeCalculation: (response, cacheKey) =>
      response.gzipBytes.buffer.byteLength + cacheKey.length,
  });

  /** The requests of one event loop iteration share one query. Nothing is kept between iterations. */
  #versionLoader = new DataLoader(tileSets => this.#loadVersions(tileSets), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  constructor(spotsRepository) {
    this.spotsRepository = spotsRepository;
  }

  /**
   * The version is read before the spots, so a cached response is never older than its cache key.
   *
   * @returns {Promise<import('../http/compressed-json.js').CompressedJson>}
   */
  async getSpotsResponse(tileKeys) {
    const version = await this.#versionLoader.load(tileKeys);
    const cacheKey = `${tileKeys}@${version}`;
    let response = this.#responseCache.get(cacheKey);
    if (!response) {
      response = await compressJson({ tiles: await this.loadTiles(tileKeys) });
      this.#responseCache.set(cacheKey, response);
    }
    return response;
  }

  async getTilesResponse() {
    return compressJson({
      tileKeys: await this.spotsRepository.findVisibleTileKeys(),
    });
  }

  async loadTiles(tileKeys) {
    const spotsByTileKey = groupBy(
      await this.spotsRepository.findVisibleSpots(tileKeys),
      spot => spot.tileKey,
    );
    return tileKeys.map(tileKey => ({
      tileKey,
      spots: (spotsByTileKey.get(tileKey) ?? []).map(omitTileKey),
    }));
  }

  async #loadVersions(tileSets) {
    const versionsByKey = await this.spotsRepository.findTileVersions(
      tileSets.flat(),
    );
    return tileSets.map(tileKeys =>
      tileKeys.map(tileKey => versionsByKey.get(tileKey)).join(),
    );
  }
}
