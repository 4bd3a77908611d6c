import { useSelector } from 'react-redux';
import {
  selectNeedsLocationExplanation,
  selectPositionInJapan,
} from '../store/selectors/originSelectors';
import { selectIsLocationGranted } from '../store/slices/locationSlice';
import { locationExplained } from '../store/slices/settingsSlice';
import {
  openSystemSettings,
  requestLocationPermission,
  returnToPosition,
} from '../store/thunks/locationThunks';
import { useActions } from './useActions';

const ACTIONS = {
  dismissExplanation: () => locationExplained(),
  requestPermission: requestLocationPermission,
  returnToPosition,
  openSystemSettings,
};

export function useLocation() {
  return {
    position: useSelector(selectPositionInJapan),
    isGranted: useSelector(selectIsLocationGranted),
    needsExplanation: useSelector(selectNeedsLocationExplanation),
    ...useActions(ACTIONS),
  };
}
