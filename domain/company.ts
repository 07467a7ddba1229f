/** Rules for the company data that receipts and DSFinV-K carry. */

// The shortest DSFinV-K column for a name, street or city.
export const MAX_COMPANY_TEXT_LENGTH = 60;
const MAX_TAX_NUMBER_LENGTH = 20;

export function isValidPostalCode(postalCode: string): boolean {
  return /^\d{5}$/.test(postalCode.trim());
}

/** A German Steuernummer has 10 to 13 digits, grouped differently in each state. */
export function isValidTaxNumber(taxNumber: string): boolean {
  const text = taxNumber.trim();
  return text.length <= MAX_TAX_NUMBER_LENGTH && /^\d{10,13}$/.test(text.replace(/[\s/.-]/g, ''));
}

export function normalizeVatId(vatId: string): string {
  return vatId.replace(/[\s.-]/g, '').toUpperCase();
}

export function isValidVatId(vatId: string): boolean {
  return /^DE\d{9}$/.test(normalizeVatId(vatId));
}
