import { emailSchema } from './api/fields';

/** Collapses whitespace and control characters: the server would reject a sale with U+0000. */
export function normalizeHolderName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The same rule as the server's, so that an order is never refused for an accepted address. */
export function isValidEmail(text: string): boolean {
  return emailSchema.safeParse(text).success;
}
