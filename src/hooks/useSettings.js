import { useSelector } from 'react-redux';
import { selectPendingReportCount } from '../store/slices/reportsSlice';
import {
  languageChanged,
  radiusChanged,
  selectLanguageSetting,
  selectRadiusKm,
} from '../store/slices/settingsSlice';
import { openWebPage } from '../store/thunks/linkThunks';
import { clearLocalData } from '../store/thunks/userDataThunks';
import { useActions } from './useActions';

const ACTIONS = {
  setRadiusKm: radiusChanged,
  setLanguage: languageChanged,
  clearLocalData,
  openWebPage,
};

export function useSettings() {
  return {
    radiusKm: useSelector(selectRadiusKm),
    language: useSelector(selectLanguageSetting),
    pendingReportCount: useSelector(selectPendingReportCount),
    ...useActions(ACTIONS),
  };
}
