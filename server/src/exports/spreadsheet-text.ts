/**
 * Fits typed text into an export's field of `maxLength` characters. It stays on one line, and an
 * apostrophe keeps a spreadsheet from running it as a formula.
 */
export function toSpreadsheetText(text: string, maxLength: number): string {
  const safeText = text
    .replace(/[\p{Cc}\p{Zl}\p{Zp}\uFFFE\uFFFF]+/gu, ' ')
    .trim()
    .replace(/^[=+\-@]/, "'$&");
  return safeText.length <= maxLength ? safeText : [...safeText].slice(0, maxLength).join('');
}
