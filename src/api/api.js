import axios from 'axios';
import { API } from '../config/constants';
import { isArrayOf, isPlace, isString, isTile } from '../domain/shapes';

/** The statuses that end a report. Any other response, 200 included, is a failure to retry. */
const REPORT_OUTCOME_BY_STATUS = {
  201: 'accepted',
  409: 'duplicate',
  422: 'rejected',
};

/**
 * Creates one function per route. Each rejects when the response is not what the API documents,
 * such as a Wi-Fi login page with status 200.
 *
 * @param {import('axios').CreateAxiosDefaults} axiosConfig At least `baseURL`.
 */
export function createApi(axiosConfig) {
  const client = axios.create({ timeout: API.TIMEOUT_MS, ...axiosConfig });

  async function getArray(url, propertyName, isItem, requestConfig) {
    const { data } = await client.get(url, requestConfig);
    if (!isArrayOf(data?.[propertyName], isItem)) {
      throw new Error(`The response has no valid "${propertyName}" array.`);
    }
    return data[propertyName];
  }

  return {
    /** @returns {Promise<import('./schema').Tile[]>} */
    async getTiles(tileKeys) {
      const tiles = await getArray(
        `/spots?tiles=${tileKeys.join(',')}`,
        'tiles',
        isTile,
      );
      return tileKeys.map(requestedKey => {
        const tile = tiles.find(({ tileKey }) => tileKey === requestedKey);
        if (!tile) {
          throw new Error(`The response lacks tile ${requestedKey}.`);
        }
        return tile;
      });
    },

    /** @returns {Promise<import('./schema').TilesResponse['tileKeys']>} */
    getTileKeys() {
      return getArray('/tiles', 'tileKeys', isString);
    },

    /** @returns {Promise<import('./schema').Place[]>} */
    searchPlaces(query, signal) {
      return getArray('/places', 'places', isPlace, {
        params: { q: query },
        signal,
      });
    },

    /**
     * @param {import('./schema').ReportRequest} report
     * @returns {Promise<'accepted' | 'duplicate' | 'rejected'>}
     */
    async postReport({ id, spotId, reason, comment, deviceToken, createdAt }) {
      const response = await client.post(
        '/reports',
        { id, spotId, reason, comment, deviceToken, createdAt },
        { validateStatus: status => status in REPORT_OUTCOME_BY_STATUS },
      );
      return REPORT_OUTCOME_BY_STATUS[response.status];
    },
  };
}
