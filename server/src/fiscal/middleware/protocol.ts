/** Values of the fiskaltrust POS System API v2 for Germany. They exceed 2^53, so all are bigint. */

/** "DE" in the top 16 bits. */
const GERMANY = 0x4445_0000_0000_0000n;

export const RECEIPT_CASES = {
  initialOperation: GERMANY | 0x2000_0000_4001n,
  zeroReceipt: GERMANY | 0x2000_0000_2000n,
  dailyClosing: GERMANY | 0x2000_0000_2011n,
  monthlyClosing: GERMANY | 0x2000_0000_2012n,
  yearlyClosing: GERMANY | 0x2000_0000_2013n,
  sale: GERMANY | 0x2000_0000_0001n,
  cashMovement: GERMANY | 0x2000_0000_0002n,
  startTransaction: GERMANY | 0x2011_0000_3001n,
  abortTransaction: GERMANY | 0x2041_0000_3001n,
};

export const RECEIPT_FLAGS = { refund: 0x0100_0000n, tseInfo: 0x0010_0000n };

export const SERVICE_CASES_BY_VAT_RATE = {
  19: GERMANY | 0x2000_0000_0023n,
  7: GERMANY | 0x2000_0000_0021n,
  0: GERMANY | 0x2000_0000_0027n,
};

export const CASH_ITEM_CASES = {
  transit: GERMANY | 0x2091_0000_00a8n,
  difference: GERMANY | 0x2095_0000_00a8n,
  other: GERMANY | 0x2000_0000_00a8n,
};

export const PAY_ITEMS = {
  cash: { Description: 'Bar', ftPayItemCase: GERMANY | 0x2000_0000_0001n },
  debit_card: { Description: 'Debitkarte', ftPayItemCase: GERMANY | 0x2000_0000_0004n },
  credit_card: { Description: 'Kreditkarte', ftPayItemCase: GERMANY | 0x2000_0000_0005n },
};

export const STATE_MASK = 0xffff_ffffn;
export const ERROR_STATES = [0xeeee_eeeen, 0xffff_ffffn];
export const STATE_BITS = { queueInactive: 0x1n, lateSigning: 0x8n, messagePending: 0x40n };
export const TSE_FAILED_BIT = 0x2n;

export const SIGNATURE_TYPE_MASK = 0xfffn;
export const SIGNATURE_TYPES = {
  qrPayload: 0x001n,
  registerSerialNumber: 0x014n,
  processType: 0x015n,
  processData: 0x016n,
  transactionNumber: 0x017n,
  signatureCounter: 0x018n,
  startTime: 0x019n,
  endTime: 0x01an,
  algorithm: 0x01bn,
  logTimeFormat: 0x01cn,
  signature: 0x01dn,
  publicKey: 0x01en,
  firstItemTime: 0x01fn,
  certificationId: 0x022n,
  tseSerialNumber: 0x023n,
};

/** The TSE logs that the middleware collected at its closings. */
export const TAR_JOURNAL_TYPE = GERMANY | 0x3n;

/** .NET ticks: 100 ns since the year 1. */
export function toTicks(instant: Date): bigint {
  return 621_355_968_000_000_000n + BigInt(instant.getTime()) * 10_000n;
}
