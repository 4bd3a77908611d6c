import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createI18n } from '../i18n/i18n';
import { selectLanguage } from '../store/selectors/appSelectors';

export function useI18n() {
  const language = useSelector(selectLanguage);
  return useMemo(() => createI18n(language), [language]);
}
