import { useSelector } from 'react-redux';
import {
  selectFavouriteIds,
  selectIsSpotUnlisted,
  selectLatestSpot,
} from '../store/selectors/spotSelectors';

/** Follows a spot through tile refreshes. `snapshot` remains when the spot is no longer listed. */
export function useSpot(snapshot) {
  return {
    spot: useSelector(state => selectLatestSpot(state, snapshot)),
    isUnlisted: useSelector(state => selectIsSpotUnlisted(state, snapshot)),
    isFavourite: useSelector(state =>
      selectFavouriteIds(state).has(snapshot.id),
    ),
  };
}
