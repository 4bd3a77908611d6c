import { useSelector } from 'react-redux';
import { selectLocationNotice } from '../store/selectors/originSelectors';
import {
  selectOfflineDataTimestamp,
  selectRequiredTileKeys,
} from '../store/selectors/tileSelectors';

export function useNotices() {
  return {
    locationNotice: useSelector(selectLocationNotice),
    offlineDataTimestamp: useSelector(state =>
      selectOfflineDataTimestamp(state, selectRequiredTileKeys(state)),
    ),
  };
}
