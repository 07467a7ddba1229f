import type { FiscalResult } from '@/domain/api/fiscal';
import type { Payment } from '@/domain/api/orders';
import { formatInstant } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { calculateChangeCents, calculateVatTotals, formatCents, sumCents } from '@/domain/money';
import { groupTickets, type LineTicket, type OrderLine } from '@/domain/order-lines';
import { getTranslator } from '@/locales';
import type { DocumentBlock, PrintDocument } from './blocks';
import {
  buildCentredBlocks,
  buildRowBlocks,
  buildSellerBlocks,
  type Seller,
} from './seller-blocks';
import { buildTseBlocks } from './tse-blocks';
import { buildVatTable, VAT_LETTERS } from './vat-table';

/** A `PaidOrder` fits. A reversal passes the cancelled tickets with their positive prices. */
export interface ReceiptOrder {
  eventTitle: string;
  startedAt: string;
  paidAt: string;
  tickets: readonly LineTicket[];
  payment: Payment;
}

export interface ReceiptInput {
  organisation: Seller;
  language: Language;
  registerName: string;
  /** Printed with "TSE failure". A signature has its own. */
  registerSerialNumber: string | null;
  cashierName: string;
  orderNumber: string;
  order: ReceiptOrder;
  fiscalResult: FiscalResult;
  /** Makes it the receipt of a reversal of that order, with negated quantities and amounts. */
  reversedOrderNumber?: string | null;
  isReprint?: boolean;
}

function buildDetailBlocks(input: ReceiptInput): DocumentBlock[] {
  const { language, organisation, order, orderNumber, reversedOrderNumber = null } = input;
  const t = getTranslator(language);
  const display = { language, timeZone: organisation.timeZone };
  const label = t(reversedOrderNumber ? 'documents.receipt.reversal' : 'documents.receipt.title');
  return [
    { type: 'row', label, value: orderNumber, isBold: true },
    ...buildRowBlocks([
      [t('documents.receipt.reversedOrder'), reversedOrderNumber],
      [t('documents.receipt.start'), formatInstant(order.startedAt, 'dateTimeSeconds', display)],
      [t('documents.receipt.end'), formatInstant(order.paidAt, 'dateTimeSeconds', display)],
      [t('documents.receipt.register'), input.registerName],
      [t('documents.receipt.cashier'), input.cashierName],
    ]),
  ];
}

function buildLineBlocks(
  lines: OrderLine[],
  { language, organisation }: ReceiptInput,
): DocumentBlock[] {
  const t = getTranslator(language);
  const display = { language, timeZone: organisation.timeZone };
  return lines.flatMap((line, index) => {
    const blocks: DocumentBlock[] = [];
    if (line.slotStartsAt !== lines[index - 1]?.slotStartsAt) {
      const slot = formatInstant(line.slotStartsAt, 'dateTime', display);
      blocks.push({ type: 'text', text: t('documents.receipt.admission', { slot }) });
    }
    blocks.push({
      type: 'row',
      label: `${line.quantity} × ${line.priceCategoryName}`,
      value: `${formatCents(line.grossCents, language)} ${VAT_LETTERS[line.vatRatePercent]}`,
    });
    if (Math.abs(line.quantity) > 1) {
      const price = formatCents(line.priceCents, language);
      blocks.push({ type: 'text', text: `    ${t('documents.receipt.unitPrice', { price })}` });
    }
    return blocks;
  });
}

function buildPaymentBlocks(
  totalCents: number,
  { language, order: { payment }, reversedOrderNumber }: ReceiptInput,
): DocumentBlock[] {
  const t = getTranslator(language);
  const total = formatCents(totalCents, language);
  if (payment.method === 'cash') {
    const changeCents = calculateChangeCents(payment.tenderedCents, totalCents);
    const hasChange = !reversedOrderNumber && changeCents > 0;
    return buildRowBlocks([
      [t('documents.receipt.cash'), total],
      [
        t('documents.receipt.tendered'),
        hasChange ? formatCents(payment.tenderedCents, language) : null,
      ],
      [t('documents.receipt.change'), hasChange ? formatCents(changeCents, language) : null],
    ]);
  }
  const amountBlocks = buildRowBlocks([[t(`documents.receipt.cards.${payment.cardType}`), total]]);
  if (payment.method === 'card_external') return amountBlocks;
  const { cardName, cardLastDigits, ...terminal } = payment.terminal;
  const card = [cardName, cardLastDigits && `**** ${cardLastDigits}`].filter(Boolean).join(' ');
  return amountBlocks.concat(
    buildRowBlocks([
      [t('documents.receipt.card'), card],
      [t('documents.receipt.terminalId'), terminal.terminalId],
      [t('documents.receipt.terminalReceiptNumber'), terminal.receiptNumber],
      [t('documents.receipt.traceNumber'), terminal.traceNumber],
      [t('documents.receipt.authorisationCode'), terminal.authorisationCode],
    ]),
  );
}

function buildVatBlocks(lines: OrderLine[], language: Language): DocumentBlock[] {
  const t = getTranslator(language);
  const vatTotals = calculateVatTotals(lines);
  const blocks = [buildVatTable(vatTotals, language)];
  // § 33 UStDV requires a note on the exemption.
  if (vatTotals.some(({ vatRatePercent }) => vatRatePercent === 0)) {
    blocks.push({ type: 'text', text: t('documents.vat.exempt', { letter: VAT_LETTERS[0] }) });
  }
  return blocks;
}

/** The receipt of a sale or a reversal under § 6 KassenSichV. It holds no buyer data. */
export function buildReceiptDocument(input: ReceiptInput): PrintDocument {
  const { language, order, reversedOrderNumber } = input;
  const t = getTranslator(language);
  const lines = groupTickets(order.tickets, reversedOrderNumber ? -1 : 1);
  const totalCents = sumCents(lines.map(({ grossCents }) => grossCents));
  const banners = [
    input.isReprint && t('documents.reprint'),
    reversedOrderNumber && t('documents.receipt.cancellation'),
  ].flatMap((text): DocumentBlock[] => (text ? [{ type: 'banner', text }, { type: 'space' }] : []));
  return [
    ...buildSellerBlocks(input.organisation, language),
    { type: 'space' },
    ...banners,
    ...buildDetailBlocks(input),
    { type: 'rule' },
    { type: 'text', text: order.eventTitle, isBold: true },
    ...buildLineBlocks(lines, input),
    { type: 'rule' },
    {
      type: 'row',
      label: t(reversedOrderNumber ? 'documents.receipt.refund' : 'documents.receipt.total'),
      value: formatCents(totalCents, language),
      size: 'tall',
      isBold: true,
    },
    ...buildPaymentBlocks(totalCents, input),
    { type: 'space' },
    ...buildVatBlocks(lines, language),
    { type: 'rule' },
    ...buildTseBlocks(input.fiscalResult, input),
    { type: 'space' },
    ...buildCentredBlocks([reversedOrderNumber ? null : t('documents.receipt.thanks')]),
  ];
}
