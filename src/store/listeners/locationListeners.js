import { AREA_SEARCH } from '../../config/constants';
import { selectIsActive } from '../selectors/appSelectors';
import { selectOrigin } from '../selectors/originSelectors';
import { searchedAreaCleared } from '../slices/areaSlice';
import {
  appForegrounded,
  clockTicked,
  selectNowMs,
} from '../slices/deviceSlice';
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

/** Otherwise the card would give walking minutes from a place that was searched days ago. */
const searchedAreaExpiryListener = {
  predicate: (action, state, previousState) =>
    appForegrounded.match(action) &&
    selectNowMs(state) - selectNowMs(previousState) >
      AREA_SEARCH.MAX_BACKGROUND_MS,
  effect: (_action, { dispatch }) => dispatch(searchedAreaCleared()),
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
  searchedAreaExpiryListener,
  lastCentreListener,
];
