import { closeDay, updateCashCount } from '@/core/cash-book/day-close';
import { recordCashMovement, recordOpeningFloat } from '@/core/cash-book/movements';
import { payCash } from '@/core/checkout/commit-payment';
import { createNodeDependencies } from '@/dev/backend/node-dependencies';
import { signInStore, startNodeStore } from '@/dev/backend/node-store';
import { RECEIPT_INPUT, TICKET_INPUT } from '@/dev/fakes/documents';
import { createFakePrinter } from '@/dev/fakes/printer';
import { fillCart } from '@/dev/seed/cart';
import type { Printout } from '@/dev/simulators/printer/printout';
import type { PrinterControls } from '@/dev/simulators/printer/virtual-printer';
import type { PrinterColumnCount } from '@/domain/api/printers';
import type { PrintDocument } from '@/domain/documents/blocks';
import { buildReceiptDocument } from '@/domain/documents/receipt';
import { buildTestPageDocument } from '@/domain/documents/test-page';
import { buildCardDocument, buildTicketDocument } from '@/domain/documents/ticket';
import { createHttpApi } from '@/services/api/http-api';
import { renderEscPos } from '@/services/printer/escpos-renderer';
import { LONG_NAMES } from '../long-names';
import type { Scenes } from '../scene';

/** Resolves to the printout at `index`, counted from the printer's first. */
function waitForPrintout(printer: PrinterControls, index: number): Promise<Printout> {
  return new Promise((resolve) => {
    const resolveIfPrinted = (): void => {
      const printout = printer.getPrintouts()[index];
      if (printout) resolve(printout);
    };
    printer.subscribe(resolveIfPrinted);
    resolveIfPrinted();
  });
}

export const scenes: Scenes = {
  async 'trading day'({ backend, language, capturePrintout }) {
    const { login, cashiers, register } = backend.organisation;
    const api = createHttpApi(backend.gateway.apiUrl);
    const store = await startNodeStore(createNodeDependencies(api, { language }));
    let printoutCount = 0;
    const captureNext = async (name: string): Promise<void> =>
      capturePrintout(name, await waitForPrintout(backend.printer, printoutCount++));
    try {
      await signInStore(store, { login, cashier: cashiers.manager, registerId: register.id });
      await store.dispatch(recordOpeningFloat(20_000));
      await fillCart(store, 1);
      await store.dispatch(payCash(2000));
      await captureNext('ticket');
      await captureNext('receipt');
      await store.dispatch(
        recordCashMovement({
          direction: 'cash_out',
          category: 'other',
          amountCents: 5000,
          reason: language === 'de' ? 'Münzen für die Garderobe' : 'Coins for the cloakroom',
        }),
      );
      await captureNext('cash-voucher');
      store.dispatch(updateCashCount({ mode: 'amount', amountCents: 16_000 }));
      await store.dispatch(closeDay());
      await captureNext('z-report');
    } finally {
      store.stop();
    }
  },

  async layouts({ language, capturePrintout }) {
    async function captureDocument(
      name: string,
      document: PrintDocument,
      columnCount: PrinterColumnCount,
    ): Promise<void> {
      const printer = createFakePrinter({ columnCount });
      await (await printer.connect()).write(renderEscPos(document, columnCount));
      await capturePrintout(name, await waitForPrintout(printer, 0));
    }

    const ticket = { ...TICKET_INPUT, language };
    const receipt = { ...RECEIPT_INPUT, language };
    const reversal = buildReceiptDocument({
      ...receipt,
      reversedOrderNumber: 'R1-004100',
      fiscalResult: { state: 'pending' },
    });
    const testPage = buildTestPageDocument({ ...receipt, columnCount: 48 });
    await captureDocument('seated-ticket', buildTicketDocument(ticket), 48);
    await captureDocument('reprint-58mm', buildTicketDocument({ ...ticket, isReprint: true }), 32);
    await captureDocument('plastic-card', buildCardDocument(ticket), 48);
    await captureDocument('receipt-58mm', buildReceiptDocument(receipt), 32);
    await captureDocument('reversal-tse-failure', reversal, 42);
    await captureDocument('test-page', testPage, 48);

    const { eventTitle, venue, pass: priceCategoryName, holder: holderName, zone } = LONG_NAMES;
    const longTicket = {
      ...ticket,
      order: { eventTitle, venue },
      ticket: {
        ...ticket.ticket,
        priceCategoryName,
        holderName,
        seatLabel: `${zone} · Reihe 12 · Platz 108`,
      },
    };
    const tickets = receipt.order.tickets.map((soldTicket) => ({
      ...soldTicket,
      priceCategoryName,
    }));
    const longReceipt = { ...receipt, order: { ...receipt.order, eventTitle, tickets } };
    await captureDocument('long-names-ticket', buildTicketDocument(longTicket), 32);
    await captureDocument('long-names-card', buildCardDocument(longTicket), 48);
    await captureDocument('long-names-receipt', buildReceiptDocument(longReceipt), 32);
  },
};
