import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text literally, and the PDF templates do their own escaping.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;

/** Translates outside React components. */
export const t = i18next.t;
