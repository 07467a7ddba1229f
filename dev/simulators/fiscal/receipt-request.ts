/** Reads `POST /sign` bodies. The case values are restated here to check the client's. */
import { parse, parseNumberAndBigInt } from 'lossless-json';
import { z } from 'zod';

const WITHOUT_COUNTRY_MASK = 0xffff_ffff_ffffn;
const FLAGS_MASK = 0xffff_0000n;
const LATE_SIGNING_FLAG = 0x0001_0000n;
const TSE_INFO_FLAG = 0x0010_0000n;
const REFUND_FLAG = 0x0100_0000n;

const RECEIPT_KINDS = {
  '200000004001': 'initial-operation',
  '200000002000': 'zero-receipt',
  '200000002011': 'daily-closing',
  '200000002012': 'monthly-closing',
  '200000002013': 'yearly-closing',
  '200000000001': 'sale',
  '200000000002': 'cash-movement',
  '201100003001': 'start',
  '204100003001': 'abort',
} as const;

/** The column of `Kassenbeleg-V1` follows from the item case, not from `VATRate`. */
const VAT_COLUMNS = {
  '200000000023': 0,
  '200000000021': 1,
  '200000000027': 4,
  '2000000000a8': 4,
  '2091000000a8': 4,
  '2094000000a8': 4,
  '2095000000a8': 4,
} as const;

const PAYMENT_KINDS = { '200000000001': 'Bar', '200000000004': 'Unbar', '200000000005': 'Unbar' };

export type ReceiptKind = (typeof RECEIPT_KINDS)[keyof typeof RECEIPT_KINDS];

function findCase<Value>(table: Record<string, Value>, caseValue: bigint): Value | undefined {
  return table[(caseValue & WITHOUT_COUNTRY_MASK).toString(16)];
}

function createCaseSchema<Value>(table: Record<string, Value>): z.ZodType<Value> {
  return z.bigint().transform((caseValue, context) => {
    const value = findCase(table, caseValue);
    if (value !== undefined) return value;
    context.addIssue(`Unknown case 0x${caseValue.toString(16)}`);
    return z.NEVER;
  });
}

const itemSchema = z.object({
  Quantity: z.coerce.number(),
  Description: z.string(),
  Amount: z.coerce.number().transform((euros) => Math.round(euros * 100)),
  Moment: z.iso.datetime().optional(),
});

const requestSchema = z.object({
  ftReceiptCase: z.bigint(),
  cbReceiptReference: z.string().min(1).max(50),
  cbReceiptMoment: z.iso.datetime(),
  cbTerminalID: z.string().optional(),
  cbChargeItems: z.array(itemSchema.extend({ ftChargeItemCase: createCaseSchema(VAT_COLUMNS) })),
  cbPayItems: z.array(itemSchema.extend({ ftPayItemCase: createCaseSchema(PAYMENT_KINDS) })),
});

export interface ReceiptRequest {
  kind: ReceiptKind;
  reference: string;
  terminalId: string | undefined;
  isRefund: boolean;
  isLateSigning: boolean;
  isTseInfoRequested: boolean;
  earliestMoment: string;
  totalCents: number;
  processType: string;
  processData: string;
}

function sumAmounts(items: readonly { Amount: number }[]): number {
  return items.reduce((sum, { Amount }) => sum + Amount, 0);
}

function formatAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

export const ABORT_PROCESS_DATA = 'AVBelegabbruch^0.00_0.00_0.00_0.00_0.00^';
export const RECEIPT_PROCESS_TYPE = 'Kassenbeleg-V1';

function describeProcess(
  kind: ReceiptKind,
  { cbChargeItems, cbPayItems }: z.infer<typeof requestSchema>,
): Pick<ReceiptRequest, 'processType' | 'processData'> {
  if (kind === 'start') return { processType: '', processData: '' };
  if (kind === 'abort') {
    return { processType: RECEIPT_PROCESS_TYPE, processData: ABORT_PROCESS_DATA };
  }
  if (kind !== 'sale' && kind !== 'cash-movement') {
    return { processType: 'SonstigerVorgang', processData: kind };
  }
  const grossAmounts = [0, 1, 2, 3, 4].map((column) =>
    formatAmount(sumAmounts(cbChargeItems.filter((item) => item.ftChargeItemCase === column))),
  );
  const payments = ['Bar', 'Unbar'].flatMap((paymentKind) => {
    const cents = sumAmounts(cbPayItems.filter((item) => item.ftPayItemCase === paymentKind));
    return cents === 0 ? [] : [`${formatAmount(cents)}:${paymentKind}`];
  });
  const processData = `Beleg^${grossAmounts.join('_')}^${payments.join('_')}`;
  return { processType: RECEIPT_PROCESS_TYPE, processData };
}

/** Throws if `body` is not a request that the simulator knows. */
export function parseReceiptRequest(body: string): ReceiptRequest {
  const request = requestSchema.parse(parse(body, null, parseNumberAndBigInt));
  const { ftReceiptCase, cbChargeItems, cbReceiptMoment } = request;
  const kind = findCase(RECEIPT_KINDS, ftReceiptCase & ~FLAGS_MASK);
  if (!kind) throw new Error(`Unknown ftReceiptCase 0x${ftReceiptCase.toString(16)}`);
  const moments = [cbReceiptMoment, ...cbChargeItems.flatMap(({ Moment }) => Moment ?? [])];
  return {
    kind,
    reference: request.cbReceiptReference,
    terminalId: request.cbTerminalID,
    isRefund: (ftReceiptCase & REFUND_FLAG) !== 0n,
    isLateSigning: (ftReceiptCase & LATE_SIGNING_FLAG) !== 0n,
    isTseInfoRequested: (ftReceiptCase & TSE_INFO_FLAG) !== 0n,
    earliestMoment: new Date(Math.min(...moments.map(Date.parse))).toISOString(),
    totalCents: sumAmounts(cbChargeItems),
    ...describeProcess(kind, request),
  };
}
