import { formatServerRecordNumber } from '@/domain/order';
import { parseOrderNumber, type TypedOrderNumber } from '@/domain/order-number';
import { getEmailTerm, getQueryWords } from '@/domain/search-words';

const NAME_PREFIX_PATTERN = /\p{L}{3}/u;
const MIN_EMAIL_PREFIX_LENGTH = 5;
const MIN_TICKET_CODE_PREFIX_LENGTH = 6;

/** Every way to read a query. A search returns the orders that match any of them. */
export interface ParsedQuery {
  /** Longest first. */
  nameWords: string[];
  /** False if each word was typed with fewer than 3 letters, and one has to match a whole word. */
  isNamePrefix: boolean;
  emailPrefix: string | null;
  orderNumber: TypedOrderNumber | null;
  /** Such as "R1-S00007", from a cancellation receipt. */
  reversalNumber: string | null;
  shopCode: string | null;
  /** As typed and in lower case, because the codes of online tickets are case-sensitive. */
  ticketCodePrefixes: string[];
}

/** Accepts "R1-S00007", "R1-S7" and "R1S7". */
function parseReversalNumber(upperCaseText: string): string | null {
  const [, numberPrefix, digits] = /^(R\d+)[-–]?S(\d{1,7})$/.exec(upperCaseText) ?? [];
  return numberPrefix ? formatServerRecordNumber(numberPrefix, Number(digits)) : null;
}

export function parseQuery(query: string): ParsedQuery {
  const compactText = query.replace(/\s/g, '');
  const hasAtSign = query.includes('@');
  const isEmailPrefix =
    hasAtSign || (compactText === query && query.length >= MIN_EMAIL_PREFIX_LENGTH);
  const ticketCodes = new Set([compactText, compactText.replace(/-/g, '').toLowerCase()]);
  const upperCaseText = compactText.replace(/^#/, '').toUpperCase();
  return {
    nameWords: hasAtSign ? [] : getQueryWords(query).sort((a, b) => b.length - a.length),
    // As typed: normalising shortens "Mue" to "mu".
    isNamePrefix: NAME_PREFIX_PATTERN.test(query),
    emailPrefix: isEmailPrefix ? getEmailTerm(query) : null,
    orderNumber: parseOrderNumber(query),
    reversalNumber: parseReversalNumber(upperCaseText),
    shopCode: /^[A-Z\d]{5,16}$/.test(upperCaseText) ? upperCaseText : null,
    ticketCodePrefixes: [...ticketCodes].filter(
      (code) => code.length >= MIN_TICKET_CODE_PREFIX_LENGTH,
    ),
  };
}
