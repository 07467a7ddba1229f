import type { TicketDetail } from '@/domain/api/order-search';
import { formatInstant } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatCents } from '@/domain/money';
import { getTranslator } from '@/locales';
import type { DocumentBlock, PrintDocument, TextBlock } from './blocks';
import { buildCentredBlocks, buildRowBlocks, type Seller } from './seller-blocks';

export interface TicketInput {
  organisation: Pick<Seller, 'name' | 'timeZone'>;
  language: Language;
  /** A box-office order's number or an online order's code. */
  orderNumber: string;
  order: { eventTitle: string; venue: string };
  ticket: Pick<
    TicketDetail,
    'code' | 'slotStartsAt' | 'priceCategoryName' | 'priceCents' | 'seatLabel' | 'holderName'
  >;
  isReprint?: boolean;
}

/** Null for an online ticket whose slot is not in the catalogue. Its code admits all the same. */
function formatSlot({ ticket, language, organisation }: TicketInput): string | null {
  if (ticket.slotStartsAt === null) return null;
  const display = { language, timeZone: organisation.timeZone };
  const date = formatInstant(ticket.slotStartsAt, 'weekdayDate', display);
  return `${date} · ${formatInstant(ticket.slotStartsAt, 'time', display)}`;
}

function buildHeadlineBlocks(text: string | null, size: TextBlock['size']): DocumentBlock[] {
  return text ? [{ type: 'text', text, size, align: 'center', isBold: true }] : [];
}

export function buildTicketDocument(input: TicketInput): PrintDocument {
  const { organisation, language, order, ticket } = input;
  const t = getTranslator(language);
  const slotText = formatSlot(input);
  return [
    ...buildCentredBlocks([organisation.name]),
    { type: 'rule' },
    ...buildHeadlineBlocks(order.eventTitle, 'large'),
    ...buildCentredBlocks([order.venue]),
    { type: 'space' },
    ...(slotText ? ([{ type: 'banner', text: slotText }, { type: 'space' }] as const) : []),
    ...buildHeadlineBlocks(ticket.seatLabel, 'large'),
    ...buildHeadlineBlocks(ticket.holderName, 'tall'),
    ...(ticket.seatLabel || ticket.holderName ? [{ type: 'space' } as const] : []),
    { type: 'qr', data: ticket.code },
    { type: 'space' },
    ...buildCentredBlocks([ticket.code]),
    { type: 'rule' },
    {
      type: 'row',
      label: ticket.priceCategoryName,
      value: formatCents(ticket.priceCents, language),
      size: 'tall',
      isBold: true,
    },
    ...buildRowBlocks([[t('documents.ticket.order'), input.orderNumber]]),
    ...(input.isReprint ? [{ type: 'banner', text: t('documents.reprint') } as const] : []),
  ];
}

/** Row and seat come before the zone, so that truncating the line never removes them. */
function listSeatParts(seatLabel: string | null): string[] {
  const parts = seatLabel?.split(' · ') ?? [];
  return [...parts.slice(-2), ...parts.slice(0, -2)];
}

/** Fits the 54 mm height of a plastic card, so no line wraps. */
export function buildCardDocument(input: TicketInput): PrintDocument {
  const { organisation, order, ticket } = input;
  const t = getTranslator(input.language);
  const buildLine = (parts: (string | null)[], style: Partial<TextBlock> = {}): TextBlock => ({
    type: 'text',
    text: parts.filter(Boolean).join(' · '),
    align: 'center',
    isSingleLine: true,
    ...style,
  });
  return [
    buildLine([organisation.name]),
    buildLine([order.eventTitle], { size: 'large', isBold: true }),
    buildLine([formatSlot(input)]),
    buildLine([...listSeatParts(ticket.seatLabel), ticket.priceCategoryName]),
    { type: 'space' },
    { type: 'qr', data: ticket.code, isCompact: true },
    { type: 'space' },
    buildLine([ticket.holderName], { isBold: true }),
    buildLine([input.orderNumber, input.isReprint ? t('documents.reprint') : null]),
  ];
}
