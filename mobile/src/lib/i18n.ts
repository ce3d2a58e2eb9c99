import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from '../data/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...english } },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React Native draws strings as text, so there is no HTML to escape.
  interpolation: { escapeValue: false },
});
