import { LOCATION, MINUTE_MS } from '../../config/constants';
import { isExpired } from '../../domain/expiry';
import { selectIsActive } from '../selectors/appSelectors';
import { searchedAreaCleared } from '../slices/areaSlice';
import {
  locatingFailed,
  locatingStarted,
  permissionChecked,
  positionReceived,
  selectIsLocationGranted,
} from '../slices/locationSlice';
import { locationExplained } from '../slices/settingsSlice';
import { toastShown } from '../slices/toastSlice';

/** Requests one fix. There is no continuous watch: the user's battery is low. */
export const refreshPosition =
  () =>
  async (dispatch, getState, { location, clock }) => {
    if (
      !selectIsActive(getState()) ||
      !selectIsLocationGranted(getState()) ||
      getState().location.isLocating
    ) {
      return;
    }
    dispatch(locatingStarted(clock.getNowMs()));
    // The request continues after this timer, and a fix that arrives later is still used.
    const timeoutId = setTimeout(
      () => dispatch(locatingFailed()),
      LOCATION.TIMEOUT_MS,
    );
    try {
      dispatch(positionReceived(await location.getPosition()));
    } catch {
      dispatch(locatingFailed());
    } finally {
      clearTimeout(timeoutId);
    }
  };

/** The age counts from the start of the attempt's minute, because the next check is a minute later. */
export const refreshPositionIfExpired =
  () =>
  (dispatch, getState, { clock }) => {
    const { lastAttemptAtMs } = getState().location;
    if (
      lastAttemptAtMs === null ||
      isExpired(
        Math.floor(lastAttemptAtMs / MINUTE_MS) * MINUTE_MS,
        LOCATION.MAX_POSITION_AGE_MS,
        clock.getNowMs(),
      )
    ) {
      dispatch(refreshPosition());
    }
  };

/** Reads the permission without prompting. */
export const syncLocationPermission =
  () =>
  async (dispatch, getState, { location }) => {
    dispatch(
      permissionChecked(await location.checkPermission().catch(() => 'denied')),
    );
    // After a failure, the user may have left the app to turn the device's location on.
    dispatch(
      getState().location.hasLastAttemptFailed
        ? refreshPosition()
        : refreshPositionIfExpired(),
    );
  };

/** Shows the system prompt if the system allows it, and resolves to the permission. */
export const requestLocationPermission =
  () =>
  async (dispatch, _getState, { location }) => {
    dispatch(locationExplained());
    const permission = await location.requestPermission().catch(() => 'denied');
    dispatch(permissionChecked(permission));
    dispatch(refreshPosition());
    return permission;
  };

/** Leaves the searched area for a new position, and resolves to the permission. */
export const returnToPosition = () => async (dispatch, getState) => {
  dispatch(searchedAreaCleared());
  if (!selectIsLocationGranted(getState())) {
    return dispatch(requestLocationPermission());
  }
  await dispatch(refreshPosition());
  const { permission, isLocating, hasLastAttemptFailed } = getState().location;
  if (hasLastAttemptFailed && !isLocating && selectIsActive(getState())) {
    dispatch(toastShown('locatingFailed'));
  }
  return permission;
};

export const openSystemSettings =
  () =>
  (dispatch, _getState, { location }) =>
    location.openSettings().catch(() => dispatch(toastShown('settingsFailed')));
