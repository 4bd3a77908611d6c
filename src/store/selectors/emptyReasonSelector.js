import { RADIUS } from '../../config/constants';
import { selectRadiusKm } from '../slices/settingsSlice';
import { selectIsAwaitingOrigin } from './originSelectors';
import { selectEntriesInRadius, selectFilteredEntries } from './spotSelectors';
import { selectRadiusLoadStatus } from './tileSelectors';

/**
 * Explains why the card or the list has no spot in the radius, when it has none.
 *
 * @returns {'loading' | 'notLoaded' | 'flaggedOnly' | 'filtered' | 'empty' | 'emptyAtWidest'}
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
  return selectRadiusKm(state) === RADIUS.WIDEST_KM ? 'emptyAtWidest' : 'empty';
}
