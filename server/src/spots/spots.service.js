import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { compressJson } from '../http/compressed-json.js';
import { SpotsRepository } from './spots.repository.js';

const RESPONSE_CACHE_BYTES = 32 * 1024 * 1024;
/** A response for a dense 10 km area takes several megabytes while it is built. */
const MAX_CONCURRENT_BUILD_COUNT = 3;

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

  #limitConcurrency = pLimit(MAX_CONCURRENT_BUILD_COUNT);

  constructor(spotsRepository) {
    this.spotsRepository = spotsRepository;
  }

  /**
   * The version is read before the spots, so a cached response is never older than its cache key.
   *
   * @returns {Promise<import('../http/compressed-json.js').CompressedJson>}
   */
  async getSpotsResponse(tileKeys) {
    const cacheKey = `${tileKeys}@${await this.#versionLoader.load(tileKeys)}`;
    return (
      this.#responseCache.get(cacheKey) ??
      this.#limitConcurrency(() => this.#buildResponse(tileKeys, cacheKey))
    );
  }

  async getTilesResponse() {
    const tileKeys = await this.spotsRepository.findVisibleTileKeys();
    return compressJson(JSON.stringify({ tileKeys }));
  }

  async #buildResponse(tileKeys, cacheKey) {
    // An earlier request in the queue may have built it.
    const response =
      this.#responseCache.get(cacheKey) ??
      (await compressJson(await this.spotsRepository.findTilesJson(tileKeys)));
    this.#responseCache.set(cacheKey, response);
    return response;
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
