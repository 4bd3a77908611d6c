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
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [response, setResponse] = useState(null);

  useEffect(() => {
    if (query === null || isDisconnected) {
      return undefined;
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      const places = await api
        .searchPlaces(query, controller.signal)
        .catch(() => null);
      if (!controller.signal.aborted) {
        setResponse({ query, attemptIndex, places });
      }
    }, AREA_SEARCH.DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [api, query, attemptIndex, isDisconnected]);

  /** @returns {'idle' | 'loading' | 'failed' | 'notFound' | 'found'} */
  function getStatus() {
    if (query === null) {
      return 'idle';
    }
    if (response?.query !== query || response.attemptIndex !== attemptIndex) {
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
    retrySearch: () => setAttemptIndex(index => index + 1),
  };
}
