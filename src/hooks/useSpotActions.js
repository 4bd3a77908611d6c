import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../config/routes';
import { toggleFavourite } from '../store/thunks/favouriteThunks';
import { openDirections } from '../store/thunks/linkThunks';
import { submitReport } from '../store/thunks/reportThunks';
import { useActions } from './useActions';

const ACTIONS = { openDirections, submitReport, toggleFavourite };

/** Each function takes a spot and keeps its identity, so memoized rows can receive it. */
export function useSpotActions() {
  const navigation = useNavigation();
  // The route keeps the whole spot, so that the screen can still show it after it is hidden.
  const openDetail = useCallback(
    spot => navigation.navigate(ROUTES.SPOT_DETAIL, { spot }),
    [navigation],
  );
  return { openDetail, ...useActions(ACTIONS) };
}
