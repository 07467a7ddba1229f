/** One cashbox: a receipt chain and its TSE, with the middleware's failed and late-signing modes. */
import { randomUUID } from 'node:crypto';
import type { CertifiedKey } from './certificates';
import { ABORT_PROCESS_DATA, RECEIPT_PROCESS_TYPE, type ReceiptRequest } from './receipt-request';
import {
  createFinishItems,
  createItem,
  createStartItem,
  createTransactionItems,
  type SignatureItem,
} from './signature-items';
import { ALGORITHM, CERTIFICATION_ID, createTse, type SignedLog } from './tse';

const STATES = { ok: 0n, inactive: 1n, tseFailed: 2n, lateSigning: 8n, error: 0xeeee_eeeen };

const TSE_FAILED_CAPTION =
  'Kommunikation mit der technischen Sicherheitseinrichtung (TSE) fehlgeschlagen';

export interface BookedReceipt extends Pick<
  ReceiptRequest,
  'kind' | 'reference' | 'isRefund' | 'totalCents' | 'processData'
> {
  middlewareCashboxId: string;
  /** Null if it was booked without the TSE. */
  signatureCounter: number | null;
}

export interface Booking {
  state: bigint;
  items: SignatureItem[];
  stateData?: object;
  log?: SignedLog;
}

export function createErrorBooking(reason: string): Booking {
  return { state: STATES.error, items: [createItem(0x3000, 'FAILURE', reason)] };
}

export class Cashbox {
  readonly queueId = randomUUID();
  readonly serialNumber = Buffer.from(this.queueId.replaceAll('-', ''), 'hex').toString(
    'base64url',
  );
  readonly tse;
  readonly receipts: BookedReceipt[] = [];
  /** The TSE logs that each daily closing collected. */
  readonly journals: { storedAt: Date; logs: SignedLog[] }[] = [];

  private isActive = false;
  private dailyClosingNumber = 0;
  private failedCount = 0;
  private lateSigningCount = 0;
  /** By reference. Null while the start was booked without the TSE. */
  private readonly openTransactions = new Map<string, SignedLog | null>();
  private readonly failedFinishes: SignedLog[] = [];

  constructor(
    readonly id: string,
    authority: CertifiedKey,
  ) {
    this.tse = createTse(authority, this.serialNumber);
  }

  book(request: ReceiptRequest, isTseDown: boolean): Booking {
    const booking = this.process(request, isTseDown);
    if (booking.state !== STATES.error && booking.state !== STATES.inactive) {
      const { kind, reference, isRefund, totalCents, processData } = request;
      this.receipts.push({
        ...{ kind, reference, isRefund, totalCents, processData },
        middlewareCashboxId: this.id,
        signatureCounter: booking.log?.signatureCounter ?? null,
      });
    }
    return booking;
  }

  private process(request: ReceiptRequest, isTseDown: boolean): Booking {
    const { kind, reference } = request;
    if (kind === 'initial-operation') {
      if (isTseDown) return createErrorBooking('The TSE is not reachable.');
      this.isActive = true;
      return { ...this.signImplicitly(request), stateData: this.getTseInfo() };
    }
    if (!this.isActive) return { state: STATES.inactive, items: [] };
    if (request.isLateSigning) {
      this.lateSigningCount++;
      const notice = createItem(0x02, 'Ausfallsnacherfassung', request.earliestMoment);
      return { state: STATES.lateSigning, items: [notice] };
    }
    if (isTseDown || (this.failedCount > 0 && kind !== 'zero-receipt')) {
      return this.bookInFailedMode(request);
    }
    switch (kind) {
      case 'start':
        return this.start(reference);
      case 'abort':
        return this.abort(request);
      case 'zero-receipt':
        return this.endFailureModes(request);
      case 'daily-closing':
        return this.closeDay(request);
      default:
        return this.signImplicitly(request);
    }
  }

  private finish(start: SignedLog, request: ReceiptRequest): Booking {
    const log = this.tse.finishTransaction(start, request.processType, request.processData);
    const items = createTransactionItems(start, log, { ...request, ...this.tse.key });
    return { state: STATES.ok, items, log };
  }

  private signImplicitly(request: ReceiptRequest): Booking {
    return this.finish(this.tse.startTransaction(), request);
  }

  private start(reference: string): Booking {
    if (this.openTransactions.has(reference)) {
      return createErrorBooking(`Transaction ${reference} was already started.`);
    }
    const log = this.tse.startTransaction();
    this.openTransactions.set(reference, log);
    return { state: STATES.ok, items: [createStartItem(log)], log };
  }

  private abort(request: ReceiptRequest): Booking {
    const start = this.openTransactions.get(request.reference);
    if (!start) return createErrorBooking(`No open transaction for ${request.reference}.`);
    this.openTransactions.delete(request.reference);
    return this.finish(start, request);
  }

  private abortStarted(starts: readonly (SignedLog | null)[]): SignatureItem[] {
    return starts
      .filter((start) => start !== null)
      .map((start) => this.tse.finishTransaction(start, RECEIPT_PROCESS_TYPE, ABORT_PROCESS_DATA))
      .flatMap(createFinishItems);
  }

  private bookInFailedMode({ kind, reference }: ReceiptRequest): Booking {
    this.failedCount++;
    if (kind === 'start') this.openTransactions.set(reference, null);
    if (kind === 'daily-closing') this.dailyClosingNumber++;
    if (kind === 'abort') {
      const start = this.openTransactions.get(reference);
      if (start) this.failedFinishes.push(start);
      this.openTransactions.delete(reference);
    }
    return { state: STATES.tseFailed, items: [createItem(0x1000, TSE_FAILED_CAPTION, '')] };
  }

  private endFailureModes(request: ReceiptRequest): Booking {
    const booking = this.signImplicitly(request);
    booking.items.push(...this.abortStarted(this.failedFinishes.splice(0)));
    for (const [reference, start] of this.openTransactions) {
      this.openTransactions.set(reference, start ?? this.tse.startTransaction());
    }
    if (this.failedCount > 0) {
      const summary = `${this.failedCount} Aktionen ohne TSE Kommunikation`;
      booking.items.push(createItem(0x02, 'TSE Kommunikation wiederhergestellt', summary));
    }
    if (this.lateSigningCount > 0) {
      const summary = `${this.lateSigningCount} Aktionen`;
      booking.items.push(createItem(0x02, 'Ausfallsnacherfassung abgeschlossen', summary));
    }
    this.failedCount = 0;
    this.lateSigningCount = 0;
    return { ...booking, stateData: request.isTseInfoRequested ? this.getTseInfo() : undefined };
  }

  private closeDay(request: ReceiptRequest): Booking {
    const abortItems = this.abortStarted([...this.openTransactions.values()]);
    this.openTransactions.clear();
    const booking = this.signImplicitly(request);
    booking.items.push(...abortItems);
    this.journals.push({ storedAt: new Date(), logs: this.tse.exportLogs() });
    return { ...booking, stateData: { DailyClosingNumber: ++this.dailyClosingNumber } };
  }

  private getTseInfo(): object {
    const { publicKey, serialNumber, certificate } = this.tse.key;
    const tseInfo = {
      CertificationIdentification: CERTIFICATION_ID,
      SerialNumberOctet: serialNumber,
      PublicKeyBase64: publicKey,
      SignatureAlgorithm: ALGORITHM,
      CertificatesBase64: [certificate.toString('base64')],
    };
    return { TseInfo: tseInfo };
  }
}
