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
    const favourite = selectFavourite(getState(), spot.id);
    if (favourite) {
      dispatch(favouriteRemoved(spot.id));
      dispatch(toastShown('favouriteRemoved', favouriteAdded(favourite)));
    } else {
      const addedAt = new Date(clock.getNowMs()).toISOString();
      const isListed = !selectIsSpotUnlisted(getState(), spot);
      dispatch(
        favouriteAdded({ spotId: spot.id, addedAt, snapshot: spot, isListed }),
      );
    }
  };
