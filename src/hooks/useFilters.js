import { useSelector } from 'react-redux';
import {
  categoryToggled,
  openNowToggled,
  pcAndWifiToggled,
  selectFilters,
} from '../store/slices/filtersSlice';
import { useActions } from './useActions';

const ACTIONS = {
  onToggleCategory: categoryToggled,
  onToggleOpenNow: () => openNowToggled(),
  onTogglePcAndWifi: () => pcAndWifiToggled(),
};

/** Returns the props of FilterChips. */
export function useFilters() {
  return { filters: useSelector(selectFilters), ...useActions(ACTIONS) };
}
