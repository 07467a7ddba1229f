import { recordCardOutcomeEndpoint } from '@/domain/api/card-terminal';
import { recordCashMovementEndpoint, recordFloatEndpoint } from '@/domain/api/cash-book';
import type { EndpointInput } from '@/domain/api/endpoint';
import { recordTerminalRefundEndpoint } from '@/domain/api/order-cancellation';
import { abortOrderEndpoint, reprintOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { emailReceiptEndpoint } from '@/domain/api/receipt-emails';

/**
 * The writes that can wait in the outbox. Each endpoint is idempotent by an id in its input. The
 * keys are stored on devices: renaming one orphans the entries of an older app version.
 */
export const OUTBOX_ENDPOINTS = {
  orderPayment: submitOrderEndpoint,
  orderAbort: abortOrderEndpoint,
  float: recordFloatEndpoint,
  cashMovement: recordCashMovementEndpoint,
  reprint: reprintOrderEndpoint,
  receiptEmail: emailReceiptEndpoint,
  terminalRefund: recordTerminalRefundEndpoint,
  cardOutcome: recordCardOutcomeEndpoint,
} as const;

export type OutboxKind = keyof typeof OUTBOX_ENDPOINTS;

export type OutboxRequest = {
  [Kind in OutboxKind]: { kind: Kind; input: EndpointInput<(typeof OUTBOX_ENDPOINTS)[Kind]> };
}[OutboxKind];
