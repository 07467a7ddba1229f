/**
 * Prepares typed text for xmlbuilder2, which passes on anything that looks like an entity and any
 * character that XML forbids.
 */
export function toXmlText(text: string): string {
  return text.replace(/[\p{Cc}\uFFFE\uFFFF]+/gu, ' ').replaceAll('&', '&amp;');
}
