import { selectIsSpotUnlisted } from '../selectors/spotSelectors';
import {
  favouriteAdded,
  favouriteRemoved,
  selectFavourite,
} from '../slices/favouritesSlice';
import { toastShown } from '../slices/toastSlice';

export const toggleFavourite =
  spot =>
  (dispatch, getState, { clock }) => {
    if (selectFavourite(getState(), spot.id)) {
      dispatch(favouriteRemoved(spot.id));
    } else {
      const addedAt = new Date(clock.getNowMs()).toISOString();
      const isListed = !selectIsSpotUnlisted(getState(), spot);
      dispatch(
        favouriteAdded({ spotId: spot.id, addedAt, snapshot: spot, isListed }),
      );
    }
  };

/** For the Favourites list, where the star disappears with its row. */
export const removeFavouriteWithUndo = spot => (dispatch, getState) => {
  const favourite = selectFavourite(getState(), spot.id);
  if (favourite) {
    dispatch(favouriteRemoved(spot.id));
    dispatch(toastShown('favouriteRemoved', favouriteAdded(favourite)));
  }
};
