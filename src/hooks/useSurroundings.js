import { useSelector } from 'react-redux';
import { selectEmptyReason } from '../store/selectors/emptyReasonSelector';
import {
  selectFilteredEntries,
  selectNearest,
} from '../store/selectors/spotSelectors';
import { selectSearchLoadStatus } from '../store/selectors/tileSelectors';
import { filtersCleared } from '../store/slices/filtersSlice';
import { radiusChanged, selectRadiusKm } from '../store/slices/settingsSlice';
import { loadSurroundings } from '../store/thunks/tileThunks';
import { RADIUS } from '../config/constants';
import { useActions } from './useActions';
import { useRefresh } from './useRefresh';

const ACTIONS = {
  clearFilters: () => filtersCleared(),
  widenRadius: () => radiusChanged(RADIUS.WIDEST_KM),
};

/** The spots around the origin, which the Map and the Nearby list share. */
export function useSurroundings() {
  return {
    entries: useSelector(selectFilteredEntries),
    nearest: useSelector(selectNearest),
    radiusKm: useSelector(selectRadiusKm),
    loadStatus: useSelector(selectSearchLoadStatus),
    emptyReason: useSelector(selectEmptyReason),
    ...useRefresh(loadSurroundings),
    ...useActions(ACTIONS),
  };
}
