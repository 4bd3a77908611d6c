import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** Runs a tile-loading thunk at the user's request and tracks its progress. */
export function useRefresh(createLoadThunk) {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTiles() {
    setIsRefreshing(true);
    await dispatch(createLoadThunk({ isForced: true }));
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshTiles };
}
