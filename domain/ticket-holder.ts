import { emailSchema } from './api/fields';

/** Collapses the spaces, tabs and line breaks of a typed or pasted name. */
export function normalizeHolderName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The same rule as the server's, so that an order is never refused for an accepted address. */
export function isValidEmail(text: string): boolean {
  return emailSchema.safeParse(text).success;
}
