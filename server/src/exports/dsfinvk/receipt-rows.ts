/** Each row spreads its key last: Node 20 builds a literal that starts with a spread far slower. */
import type { FiscalRecordType } from '@/domain/api/fiscal';
import { calculateVatCents } from '@/domain/money';
import type { FiscalLine } from '../../fiscal/tables';
import type { ClosingScope } from './closing-scope';
import { getBusinessCase, type Receipt } from './receipt';
import { formatAmount, formatPreciseAmount, getVatKey, PAYMENT_COLUMNS } from './values';

type ReceiptKey = ClosingScope['key'] & { BON_ID: number };

const RECEIPT_NAMES: Partial<Record<FiscalRecordType, string>> = {
  sale: 'Verkauf',
  reversal: 'Storno',
  abort: 'Abgebrochener Verkauf',
  float: 'Wechselgeld',
  cash_in: 'Einlage',
  cash_out: 'Entnahme',
  difference: 'Kassendifferenz',
  removal: 'Entnahme Tagesabschluss',
};

function addLineRows(
  { addRow }: ClosingScope,
  key: ReceiptKey & { POS_ZEILE: number },
  { eventId, eventTitle }: Receipt,
  {
    businessCase,
    description,
    priceCategoryId,
    quantity,
    unitPriceCents,
    vatRatePercent,
  }: FiscalLine,
): void {
  addRow('lines', {
    ARTIKELTEXT: eventTitle ? `${eventTitle}: ${description}` : description,
    GV_TYP: businessCase,
    P_STORNO: 0,
    AGENTUR_ID: 0,
    ART_NR: priceCategoryId,
    WARENGR_ID: eventId,
    WARENGR: eventTitle,
    MENGE: `${quantity},000`,
    STK_BR: formatAmount(unitPriceCents),
    ...key,
  });
  const grossCents = quantity * unitPriceCents;
  const vatMillicents = calculateVatCents(1000 * grossCents, vatRatePercent);
  addRow('lines_vat', {
    UST_SCHLUESSEL: getVatKey(businessCase, vatRatePercent),
    POS_BRUTTO: formatPreciseAmount(1000 * grossCents),
    POS_NETTO: formatPreciseAmount(1000 * grossCents - vatMillicents),
    POS_UST: formatPreciseAmount(vatMillicents),
    ...key,
  });
}

/** A receipt that was signed after an outage keeps the outage's text beside its signature. */
function addTseRow({ addRow, tseDevices }: ClosingScope, key: ReceiptKey, receipt: Receipt): void {
  const { signature, failureReason, outageCause } = receipt;
  if (!signature) {
    addRow('transactions_tse', { TSE_TA_FEHLER: `TSE-Ausfall: ${failureReason}`, ...key });
    return;
  }
  addRow('transactions_tse', {
    TSE_ID:
      tseDevices.findIndex(({ serialNumber }) => serialNumber === signature.tseSerialNumber) + 1,
    TSE_TANR: signature.transactionNumber,
    TSE_TA_START: new Date(signature.startTime).toISOString(),
    TSE_TA_ENDE: new Date(signature.endTime).toISOString(),
    TSE_TA_VORGANGSART: signature.processType,
    TSE_TA_SIGZ: signature.signatureCounter,
    TSE_TA_SIG: signature.signature,
    TSE_TA_FEHLER: outageCause && `Nach Ausfall signiert: ${outageCause}`,
    TSE_VORGANGSDATEN: signature.processData,
    ...key,
  });
}

export function addReceiptRows(scope: ClosingScope, receipt: Receipt): void {
  const { addRow, formatTimestamp } = scope;
  const { type, lines, paymentType, original } = receipt;
  const key = { BON_ID: receipt.bonId, ...scope.key };
  const total = formatAmount(receipt.totalCents);

  addRow('transactions', {
    BON_NR: receipt.bonNr,
    BON_TYP: type === 'abort' ? 'AVBelegabbruch' : 'Beleg',
    BON_NAME: RECEIPT_NAMES[type],
    BON_STORNO: type === 'reversal' ? 1 : 0,
    BON_START: formatTimestamp(receipt.startedAt),
    BON_ENDE: formatTimestamp(receipt.occurredAt),
    BEDIENER_ID: receipt.cashierId,
    BEDIENER_NAME: receipt.cashierName,
    UMS_BRUTTO: total,
    BON_NOTIZ: `Belegnummer ${receipt.receiptNumber}`,
    ...key,
  });
  lines.forEach((line, index) =>
    addLineRows(scope, { POS_ZEILE: index + 1, ...key }, receipt, line),
  );
  for (const { vatRatePercent, grossCents, netCents, vatCents } of receipt.vatTotals) {
    addRow('transactions_vat', {
      UST_SCHLUESSEL: getVatKey(getBusinessCase(receipt), vatRatePercent),
      BON_BRUTTO: formatAmount(grossCents),
      BON_NETTO: formatAmount(netCents),
      BON_UST: formatAmount(vatCents),
      ...key,
    });
  }
  if (paymentType) {
    addRow('datapayment', { BASISWAEH_BETRAG: total, ...PAYMENT_COLUMNS[paymentType], ...key });
  }
  if (original) {
    addRow('references', {
      REF_TYP: 'Transaktion',
      REF_DATUM: formatTimestamp(original.timestamp),
      REF_Z_KASSE_ID: original.registerId,
      REF_Z_NR: original.zNumber,
      REF_BON_ID: original.bonId,
      ...key,
    });
  }
  addTseRow(scope, key, receipt);
}
