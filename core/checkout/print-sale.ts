import type { NewPrintJob } from '@/core/printing/print-job';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { selectOrganisation, selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import type { BoundRegister, Organisation } from '@/domain/api/accounts';
import { buildReceiptDocument } from '@/domain/documents/receipt';
import { buildTicketDocument } from '@/domain/documents/ticket';
import type { Sale } from './sale';
import { selectSale } from './selectors';
import { waitForSignature } from './signing';
import { printStepReached } from './slice';

type BuildJobs = (sale: Sale, organisation: Organisation, register: BoundRegister) => NewPrintJob[];

const buildTicketJobs: BuildJobs = ({ order, number }, organisation) =>
  order.tickets.map((ticket) => ({
    id: ticket.id,
    kind: 'ticket',
    document: buildTicketDocument({
      organisation,
      language: order.language,
      orderNumber: number,
      order,
      ticket,
    }),
  }));

const buildReceiptJobs: BuildJobs = (sale, organisation, register) => [
  {
    id: sale.order.id,
    kind: 'receipt',
    document: buildReceiptDocument({
      organisation,
      language: sale.order.language,
      registerName: register.name,
      registerSerialNumber: register.serialNumber,
      cashierName: sale.cashierName,
      orderNumber: sale.number,
      order: sale.order,
      fiscalResult: sale.fiscalResult ?? { state: 'pending' },
    }),
  },
];

function enqueueJobs(
  orderId: string,
  buildJobs: BuildJobs,
  nextStep: Sale['printStep'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sale = selectSale(getState(), orderId);
    const organisation = selectOrganisation(getState());
    const register = selectRegister(getState());
    // Printing resumes when the sale's account has a register again.
    if (!sale || !organisation || !register) return;
    const jobs = buildJobs(sale, organisation, register);
    await dispatch(enqueuePrintJobs({ groupId: orderId, label: sale.number }, jobs)).catch(
      // The jobs are queued in memory all the same, and the queue reports their faults.
      (error: unknown) => console.warn(`Storing the print jobs of ${sale.number} failed`, error),
    );
    dispatch(printStepReached({ orderId, printStep: nextStep }));
  };
}

/** Queues the documents that are still missing: tickets at once, the receipt after its signature. */
export function printSale(orderId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sale = selectSale(getState(), orderId);
    if (!sale) return;
    const signatureWait = dispatch(waitForSignature(sale));
    if (sale.printStep === 'tickets') {
      await dispatch(enqueueJobs(orderId, buildTicketJobs, 'receipt'));
    }
    await signatureWait;
    await dispatch(enqueueJobs(orderId, buildReceiptJobs, 'done'));
  };
}
