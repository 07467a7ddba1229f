import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // Renderers escape for their own medium. Values are never parsed as nested keys.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

const sharedInstance = createI18n('en');

/** For text outside React: printouts, e-mail and server-rendered pages. */
export function getTranslator(language: Language): Translator {
  return sharedInstance.getFixedT(language);
}
