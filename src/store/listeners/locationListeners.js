import { selectIsActive } from '../selectors/appSelectors';
import { selectOrigin } from '../selectors/originSelectors';
import { clockTicked } from '../slices/deviceSlice';
import { lastCentreChanged } from '../slices/settingsSlice';
import {
  refreshPositionIfExpired,
  syncLocationPermission,
} from '../thunks/locationThunks';
import { hasChanged } from './hasChanged';

/** The user can change the permission in the system settings, so it is read on every resume. */
const permissionListener = {
  predicate: hasChanged(selectIsActive),
  effect(_action, { dispatch, getState }) {
    if (selectIsActive(getState())) {
      dispatch(syncLocationPermission());
    }
  },
};

const positionExpiryListener = {
  actionCreator: clockTicked,
  effect: (_action, { dispatch }) => dispatch(refreshPositionIfExpired()),
};

const lastCentreListener = {
  predicate: hasChanged(selectOrigin),
  effect(_action, { dispatch, getState }) {
    const origin = selectOrigin(getState());
    if (origin.type === 'searchedArea' || origin.type === 'position') {
      dispatch(lastCentreChanged(origin));
    }
  },
};

export const locationListeners = [
  permissionListener,
  positionExpiryListener,
  lastCentreListener,
];
