import { isAnyOf } from '@reduxjs/toolkit';
import { localDataCleared } from '../actions';
import { selectIsActive } from '../selectors/appSelectors';
import { selectIsAwaitingOrigin } from '../selectors/originSelectors';
import { selectRequiredTileKeys } from '../selectors/tileSelectors';
import { clockTicked, connectivityChanged } from '../slices/deviceSlice';
import { loadSurroundings } from '../thunks/tileThunks';
import { hasChanged } from './hasChanged';

const selectCanLoad = state =>
  selectIsActive(state) && !selectIsAwaitingOrigin(state);
const hasRequirementChanged = hasChanged(selectCanLoad, selectRequiredTileKeys);
const isRetryTrigger = isAnyOf(
  clockTicked,
  connectivityChanged,
  localDataCleared,
);

/** Keeps the required tiles loaded. It sends no request while they are all fresh. */
export const tileListener = {
  predicate: (action, state, previousState) =>
    selectCanLoad(state) &&
    (isRetryTrigger(action) ||
      hasRequirementChanged(action, state, previousState)),
  effect: (_action, { dispatch }) => dispatch(loadSurroundings()),
};
