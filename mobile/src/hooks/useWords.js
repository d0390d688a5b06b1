import { useTranslation } from 'react-i18next';

import { createFormatters } from '../utils/formatters';

/** `createFormatters` for the current language. */
export function useWords() {
  const { t, i18n } = useTranslation();
  return createFormatters(t, i18n.language);
}
