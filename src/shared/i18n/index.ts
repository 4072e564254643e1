import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/pt-br';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { pt } from './pt';

export type Language = 'en' | 'pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Sets the language of translated strings, dates and numbers together. */
export function applyLanguage(language: Language): void {
  moment.locale(language.toLowerCase());
  void i18next.changeLanguage(language);
}

export function getLanguage(): Language {
  return resolveLanguage(i18next.language);
}

/** Maps a BCP 47 `languageTag` to the nearest supported language. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.toLowerCase().startsWith('pt') ? 'pt-BR' : 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en, 'pt-BR': pt },
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names such as "A & B".
  interpolation: { escapeValue: false },
});
applyLanguage('en');
