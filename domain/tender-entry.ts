import { MAX_AMOUNT_CENTS } from './limits';

/** The amount on the Cash Payment screen. Digits fill it from the right: 3, 0, 00 is €30.00. */
export interface TenderEntry {
  amountCents: number;
  /** False after a note or the exact amount, when the next key starts a new amount. */
  isTyped: boolean;
}

export type TenderInput =
  | { type: 'digits'; digits: string }
  | { type: 'note'; noteCents: number }
  | { type: 'set'; amountCents: number }
  | { type: 'delete' };

export const EMPTY_TENDER: TenderEntry = { amountCents: 0, isTyped: false };

function calculateNextEntry(entry: TenderEntry, input: TenderInput): TenderEntry {
  const typedCents = entry.isTyped ? entry.amountCents : 0;
  switch (input.type) {
    case 'digits':
      return { amountCents: Number(`${typedCents}${input.digits}`), isTyped: true };
    case 'delete':
      return { amountCents: Math.floor(typedCents / 10), isTyped: true };
    case 'note':
      return { amountCents: entry.amountCents + input.noteCents, isTyped: false };
    case 'set':
      return { amountCents: input.amountCents, isTyped: false };
  }
}

/** Ignores an input that would exceed `MAX_AMOUNT_CENTS`. */
export function applyTenderInput(entry: TenderEntry, input: TenderInput): TenderEntry {
  const nextEntry = calculateNextEntry(entry, input);
  return nextEntry.amountCents <= MAX_AMOUNT_CENTS ? nextEntry : entry;
}
