import { LANGUAGES, type Language } from '@mitaine/contract';
import { STORAGE_KEYS } from '../config/storage';
import { deviceLanguage, i18n } from '../locales';
import { preferences } from './preferences';

/** Shows the app in this language, now and at the next start. */
export function showLanguage(language: Language) {
  void i18n.changeLanguage(language);
  preferences.write(STORAGE_KEYS.language, language);
}

export async function restoreLanguage() {
  const saved = await preferences.read(STORAGE_KEYS.language);
  await i18n.changeLanguage(
    LANGUAGES.find(language => language === saved) ?? deviceLanguage(),
  );
}
