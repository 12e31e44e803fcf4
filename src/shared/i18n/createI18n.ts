// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from './language';
import {stringsIn, type Strings} from './allStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Strings};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {[language]: {translation: stringsIn(language)}},
    initAsync: false,
    // React draws strings as text, so escaping them would show "&amp;".
    interpolation: {escapeValue: false},
  });
  return instance;
}
