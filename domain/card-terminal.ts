export const DEFAULT_TERMINAL_PORT = 20007;

export function isTerminalPassword(text: string): boolean {
  return /^\d{6}$/.test(text);
}

/** Why no money moved. Each has a text in plain words. */
export type DeclineReason =
  | 'declined_by_bank'
  | 'card_expired'
  | 'card_unreadable'
  | 'cancelled'
  | 'no_bank_connection'
  | 'end_of_day_due'
  | 'already_reversed'
  | 'not_reversible'
  | 'interrupted'
  | 'terminal_busy'
  | 'terminal_error'
  | 'terminal_unreachable'
  | 'wrong_terminal'
  | 'storage_failed';

/** What the terminal is waiting for; `text` is its own display text, if it sent any. */
export interface TerminalPrompt {
  step: 'present_card' | 'see_pin_pad' | 'wrong_pin' | 'wait' | 'remove_card' | 'reversing';
  text: string | null;
}

export interface TerminalReceipt {
  type: 'merchant' | 'customer' | 'administration' | 'unspecified';
  lines: { text: string; isCentered: boolean }[];
}

// 14 to 19 digits or mask characters, optionally in groups. A letter before them marks an AID.
const CARD_NUMBER = /\b\d{4}(?: ?[\d*#xX]){10,15}\b/g;

/** Masks all but the last four digits of each card number, keeping the layout. */
export function maskCardNumbers(text: string): string {
  return text.replace(CARD_NUMBER, (cardNumber) =>
    cardNumber.slice(0, -4).replace(/\d/g, '*').concat(cardNumber.slice(-4)),
  );
}
