import { useSelector } from 'react-redux';
import {
  mapAreaSelected,
  placeSelected,
  selectRecentPlaces,
} from '../store/slices/areaSlice';
import { useActions } from './useActions';

const ACTIONS = { selectPlace: placeSelected, selectMapArea: mapAreaSelected };

export function useArea() {
  return {
    recentPlaces: useSelector(selectRecentPlaces),
    ...useActions(ACTIONS),
  };
}
