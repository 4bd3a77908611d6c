import { RADIUS } from '../../config/constants';
import { selectRadiusKm } from '../slices/settingsSlice';
import { selectIsAwaitingOrigin } from './originSelectors';
import {
  selectEntriesInRadius,
  selectFilteredEntries,
  selectIsNearestFilteredOut,
} from './spotSelectors';
import {
  selectRadiusLoadStatus,
  selectSearchLoadStatus,
} from './tileSelectors';

/**
 * Explains why the card or the list has no spot in the radius, when it has none.
 *
 * @returns {'loading' | 'notLoaded' | 'flaggedOnly' | 'filtered' | 'filteredBeyondRadius' | 'empty' | 'emptyAtWidest'}
 */
export function selectEmptyReason(state) {
  const loadStatus = selectRadiusLoadStatus(state);
  if (loadStatus === 'loading' || selectIsAwaitingOrigin(state)) {
    return 'loading';
  }
  if (selectEntriesInRadius(state).length > 0) {
    return selectFilteredEntries(state).length > 0 ? 'flaggedOnly' : 'filtered';
  }
  if (loadStatus === 'failed') {
    return 'notLoaded';
  }
  if (
    selectIsNearestFilteredOut(state) &&
    selectSearchLoadStatus(state) === 'loaded'
  ) {
    return 'filteredBeyondRadius';
  }
  return selectRadiusKm(state) === RADIUS.WIDEST_KM ? 'emptyAtWidest' : 'empty';
}
