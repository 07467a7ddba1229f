export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among the device's preferences, or English. */
export function pickLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
