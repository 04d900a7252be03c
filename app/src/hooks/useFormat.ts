import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../locales';
import { createFormat, type Format } from '../utils/format';

const FORMATS = { fr: createFormat('fr'), en: createFormat('en') };

export function useFormat(): Format {
  // Renders the caller again when the language changes.
  useTranslation();
  return FORMATS[currentLanguage()];
}
