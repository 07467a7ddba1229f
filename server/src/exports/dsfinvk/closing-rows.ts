import { sumCents } from '@/domain/money';
import type { Closing } from '../closings';
import type { ClosingScope } from './closing-scope';
import type { ClosingTotals } from './closing-totals';
import { splitCertificate } from './schema';
import { formatAmount, PAYMENT_COLUMNS, VAT_KEYS } from './values';

function addMasterDataRows(
  { key, addRow, tseDevices }: ClosingScope,
  { masterData }: Closing,
): void {
  const { location, register, company } = masterData;
  addRow('location', {
    ...key,
    LOC_NAME: location.name,
    LOC_STRASSE: location.street,
    LOC_PLZ: location.postalCode,
    LOC_ORT: location.city,
    LOC_LAND: 'DEU',
    LOC_USTID: company.vatId,
  });
  addRow('cashregister', {
    ...key,
    KASSE_BRAND: register.brand,
    KASSE_MODELL: register.model,
    KASSE_SERIENNR: register.serialNumber,
    KASSE_SW_BRAND: register.brand,
    KASSE_SW_VERSION: register.softwareVersion,
    KASSE_BASISWAEH_CODE: 'EUR',
    KEINE_UST_ZUORDNUNG: 0,
  });
  tseDevices.forEach((tse, index) =>
    addRow('tse', {
      ...key,
      TSE_ID: index + 1,
      TSE_SERIAL: tse.serialNumber,
      TSE_SIG_ALGO: tse.algorithm,
      TSE_ZEITFORMAT: tse.logTimeFormat,
      TSE_PD_ENCODING: 'UTF-8',
      TSE_PUBLIC_KEY: tse.publicKey,
      ...splitCertificate(tse.certificates[0] ?? ''),
    }),
  );
  for (const { key: vatKey, ratePercent, description } of VAT_KEYS) {
    addRow('vat', {
      ...key,
      UST_SCHLUESSEL: vatKey,
      UST_SATZ: `${ratePercent},00`,
      UST_BESCHR: description,
    });
  }
}

function addTotalRows({ key, addRow }: ClosingScope, totals: ClosingTotals): void {
  for (const { businessCase, vatKey, grossCents, vatCents } of totals.businessCases.values()) {
    addRow('businesscases', {
      ...key,
      GV_TYP: businessCase,
      AGENTUR_ID: 0,
      UST_SCHLUESSEL: vatKey,
      Z_UMS_BRUTTO: formatAmount(grossCents),
      Z_UMS_NETTO: formatAmount(grossCents - vatCents),
      Z_UST: formatAmount(vatCents),
    });
  }
  for (const [paymentType, amountCents] of totals.centsByPaymentType) {
    addRow('payment', {
      ...key,
      ...PAYMENT_COLUMNS[paymentType],
      Z_ZAHLART_BETRAG: formatAmount(amountCents),
    });
  }
}

export function addClosingRows(scope: ClosingScope, closing: Closing, totals: ClosingTotals): void {
  const { key, addRow } = scope;
  const {
    businessDate,
    masterData: { company },
  } = closing;
  const cashTotal = formatAmount(totals.centsByPaymentType.get('cash') ?? 0);
  addRow('cashpointclosing', {
    ...key,
    Z_BUCHUNGSTAG: key.Z_ERSTELLUNG.startsWith(businessDate) ? null : businessDate,
    TAXONOMIE_VERSION: '2.4',
    Z_START_ID: totals.firstBonId,
    Z_ENDE_ID: totals.lastBonId,
    NAME: company.name,
    STRASSE: company.street,
    PLZ: company.postalCode,
    ORT: company.city,
    LAND: 'DEU',
    STNR: company.taxNumber,
    USTID: company.vatId,
    Z_SE_ZAHLUNGEN: formatAmount(sumCents([...totals.centsByPaymentType.values()])),
    Z_SE_BARZAHLUNGEN: cashTotal,
  });
  addRow('cash_per_currency', { ...key, ZAHLART_WAEH: 'EUR', ZAHLART_BETRAG_WAEH: cashTotal });
  addMasterDataRows(scope, closing);
  addTotalRows(scope, totals);
}
