import { getEmailTerm, getQueryWords } from './normalise';

const MIN_EMAIL_PREFIX_LENGTH = 5;
const MIN_TICKET_CODE_PREFIX_LENGTH = 6;

// "4182", "#004182", "R1-4182", "r1 004182", "R1-004182-C1" (a reversal) and "R1004182".
const ORDER_NUMBER_PATTERNS = [
  /^#?\s*()(\d{1,7})$/,
  /^#?\s*([A-Z][A-Z\d]*)[\s\p{Pd}]+(\d{1,7})(?:[\s\p{Pd}]*C\d+)?$/u,
  /^#?\s*([A-Z][A-Z\d]*)(\d{6})$/,
];

/** Every way to read a query. A search returns the orders that match any of them. */
export interface ParsedQuery {
  /** Longest first. */
  nameWords: string[];
  emailPrefix: string | null;
  orderNumber: { numberPrefix: string | null; recordNumber: number } | null;
  shopCode: string | null;
  /** As typed and in lower case, because the codes of online tickets are case-sensitive. */
  ticketCodePrefixes: string[];
}

function parseOrderNumber(query: string): ParsedQuery['orderNumber'] {
  const text = query.toUpperCase();
  const match = ORDER_NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { numberPrefix: match[1] || null, recordNumber: Number(match[2]) } : null;
}

export function parseQuery(query: string): ParsedQuery {
  const compactText = query.replace(/\s/g, '');
  const hasAtSign = query.includes('@');
  const isEmailPrefix =
    hasAtSign || (compactText === query && query.length >= MIN_EMAIL_PREFIX_LENGTH);
  const ticketCodes = new Set([compactText, compactText.replace(/-/g, '').toLowerCase()]);
  const shopCode = compactText.replace(/^#/, '').toUpperCase();
  return {
    nameWords: hasAtSign ? [] : getQueryWords(query).sort((a, b) => b.length - a.length),
    emailPrefix: isEmailPrefix ? getEmailTerm(query) : null,
    orderNumber: parseOrderNumber(query),
    shopCode: /^[A-Z\d]{5,16}$/.test(shopCode) ? shopCode : null,
    ticketCodePrefixes: [...ticketCodes].filter(
      (code) => code.length >= MIN_TICKET_CODE_PREFIX_LENGTH,
    ),
  };
}
