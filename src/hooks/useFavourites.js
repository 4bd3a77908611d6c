import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsActive } from '../store/selectors/appSelectors';
import { selectFavouriteEntries } from '../store/selectors/spotSelectors';
import {
  selectFavouriteTileKeys,
  selectOfflineDataTimestamp,
} from '../store/selectors/tileSelectors';
import { selectIsDisconnected } from '../store/slices/deviceSlice';
import { removeFavouriteWithUndo } from '../store/thunks/favouriteThunks';
import { loadFavouriteTiles } from '../store/thunks/tileThunks';
import { useActions } from './useActions';
import { useRefresh } from './useRefresh';

const ACTIONS = { removeFavouriteWithUndo };

/** Returns the favourites, and refreshes their stale tiles on focus, resume and reconnection. */
export function useFavourites() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isActive = useSelector(selectIsActive);
  const isDisconnected = useSelector(selectIsDisconnected);

  useEffect(() => {
    if (isFocused && isActive) {
      dispatch(loadFavouriteTiles());
    }
  }, [dispatch, isFocused, isActive, isDisconnected]);

  return {
    entries: useSelector(selectFavouriteEntries),
    offlineDataTimestamp: useSelector(state =>
      selectOfflineDataTimestamp(state, selectFavouriteTileKeys(state)),
    ),
    ...useRefresh(loadFavouriteTiles),
    ...useActions(ACTIONS),
  };
}
