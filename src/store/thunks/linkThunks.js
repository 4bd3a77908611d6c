import { createDirectionsUrl } from '../../domain/directions';
import { selectOrigin } from '../selectors/originSelectors';
import { selectPosition } from '../slices/locationSlice';
import { toastShown } from '../slices/toastSlice';

export const openDirections =
  spot =>
  async (dispatch, getState, { links }) => {
    // The map app starts its route from the user's position, also while an area is searched.
    const routeStart = selectPosition(getState()) ?? selectOrigin(getState());
    try {
      await links.openUrl(
        createDirectionsUrl(spot, routeStart, links.mapsPlatform),
      );
    } catch {
      dispatch(toastShown('directionsFailed'));
    }
  };

export const openWebPage =
  url =>
  (dispatch, _getState, { links }) =>
    links.openUrl(url).catch(() => dispatch(toastShown('linkFailed')));
