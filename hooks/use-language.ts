import { useTranslation } from 'react-i18next';
import { pickLanguage, type Language } from '@/domain/language';

export function useLanguage(): Language {
  return pickLanguage([useTranslation().i18n.language]);
}
