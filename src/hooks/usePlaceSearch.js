import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { AREA_SEARCH } from '../config/constants';
import { selectIsDisconnected } from '../store/slices/deviceSlice';
import { useServices } from './useServices';

/**
 * Searches for `query` once it stops changing. While it loads, `places` holds the previous results.
 *
 * @param {string | null} query Null sends no request.
 */
export function usePlaceSearch(query) {
  const { api } = useServices();
  const isDisconnected = useSelector(selectIsDisconnected);
  // `places` is null in the response of a failed request.
  const [response, setResponse] = useState(null);
  const hasResponse = response?.query === query;

  // Clearing the field discards the results. Disconnecting discards a failure, so reconnecting retries.
  if (response && (query === null || (isDisconnected && !response.places))) {
    setResponse(null);
  }

  useEffect(() => {
    if (query === null || hasResponse || isDisconnected) {
      return undefined;
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      const places = await api
        .searchPlaces(query, controller.signal)
        .catch(() => null);
      if (!controller.signal.aborted) {
        setResponse({ query, places });
      }
    }, AREA_SEARCH.DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [api, query, hasResponse, isDisconnected]);

  /** @returns {'idle' | 'loading' | 'failed' | 'notFound' | 'found'} */
  function getStatus() {
    if (query === null) {
      return 'idle';
    }
    if (!hasResponse) {
      return isDisconnected ? 'failed' : 'loading';
    }
    if (response.places === null) {
      return 'failed';
    }
    return response.places.length > 0 ? 'found' : 'notFound';
  }

  const status = getStatus();
  return {
    status,
    places: (['loading', 'found'].includes(status) && response?.places) || [],
    retrySearch: () => setResponse(null),
  };
}
