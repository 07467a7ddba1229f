/** Interprets replies to `POST /sign`. HTTP success proves neither a booking nor a signature. */
import { parse, parseNumberAndBigInt } from 'lossless-json';
import { z } from 'zod';
import { type TseSignature, tseSignatureSchema } from '@/domain/api/fiscal';
import { calculateTseSerialNumber } from '../tse-public-key';
import {
  ERROR_STATES,
  SIGNATURE_TYPE_MASK,
  SIGNATURE_TYPES,
  STATE_BITS,
  STATE_MASK,
  TSE_FAILED_BIT,
} from './protocol';

const responseSchema = z.object({
  ftState: z.bigint(),
  ftStateData: z.unknown().optional(),
  ftReceiptIdentification: z.string().nullish(),
  ftSignatures: z
    .array(
      z.object({
        ftSignatureType: z.bigint(),
        Caption: z.string().nullish(),
        Data: z.string().nullish(),
      }),
    )
    .nullish()
    .transform((items) => items ?? []),
});

type SignResponse = z.infer<typeof responseSchema>;

const tseInfoSchema = z.object({
  CertificatesBase64: z.array(z.string()).nullish(),
  CertificationIdentification: z.string().nullish(),
});

// v1 sends `ftStateData` as JSON text. Whether v2 nests it under the country code is unconfirmed.
const stateDataSchema = z.preprocess(
  (value) => (typeof value === 'string' && value.startsWith('{') ? parse(value) : value),
  z.object({
    TseInfo: tseInfoSchema.optional(),
    DE: z.object({ TseInfo: tseInfoSchema.optional() }).optional(),
  }),
);

export type TseInfo = z.infer<typeof tseInfoSchema>;

export interface BookedOutcome {
  kind: 'booked';
  /** `ftState` in decimal digits. */
  middlewareState: string;
  /** Null for a start, and for whatever was booked without the TSE. */
  signature: TseSignature | null;
  isTseFailed: boolean;
  isZeroReceiptDue: boolean;
  tseInfo: TseInfo | null;
  /** The middleware's text about a missing signature. */
  notice: string;
}

export type SignOutcome =
  | BookedOutcome
  /** Not booked. Another attempt needs a new operation id. */
  | { kind: 'refused'; reason: string }
  /** Possibly booked. Another attempt must repeat the operation id and the body. */
  | { kind: 'unanswered'; reason: string };

function readSignature(response: SignResponse): TseSignature | null {
  // Items of transactions that this request finished follow its own, so the first of a type counts.
  const findData = (name: keyof typeof SIGNATURE_TYPES): string | null =>
    response.ftSignatures.find(
      ({ ftSignatureType }) => (ftSignatureType & SIGNATURE_TYPE_MASK) === SIGNATURE_TYPES[name],
    )?.Data ?? null;

  const signature = findData('signature');
  const publicKey = findData('publicKey');
  if (!signature || !publicKey) return null;
  return tseSignatureSchema.parse({
    fiscalTxId: response.ftReceiptIdentification,
    registerSerialNumber: findData('registerSerialNumber'),
    tseSerialNumber: (
      findData('tseSerialNumber') ?? calculateTseSerialNumber(publicKey)
    ).toLowerCase(),
    transactionNumber: Number(findData('transactionNumber')),
    signatureCounter: Number(findData('signatureCounter')),
    startTime: findData('startTime'),
    endTime: findData('endTime'),
    signature,
    publicKey,
    algorithm: findData('algorithm'),
    logTimeFormat: findData('logTimeFormat'),
    processType: findData('processType'),
    processData: findData('processData') ?? '',
    qrPayload: findData('qrPayload'),
    firstItemTime: findData('firstItemTime'),
    certificationId: findData('certificationId'),
  });
}

function readTseInfo({ ftStateData }: SignResponse): TseInfo | null {
  if (!ftStateData) return null;
  const { data } = stateDataSchema.safeParse(ftStateData);
  return data?.TseInfo ?? data?.DE?.TseInfo ?? null;
}

function readNotice({ ftSignatures, ftState }: SignResponse): string {
  const texts = ftSignatures.flatMap(({ Caption, Data }) => [Caption, Data]).filter(Boolean);
  return texts.join(': ') || `ftState 0x${ftState.toString(16)}`;
}

/** Throws if `text` is not a receipt response. */
export function parseSignResponse(text: string): SignOutcome {
  const response = responseSchema.parse(parse(text, null, parseNumberAndBigInt));
  const state = response.ftState & STATE_MASK;
  if (ERROR_STATES.includes(state) || state & STATE_BITS.queueInactive) {
    return { kind: 'refused', reason: readNotice(response) };
  }
  const signature = readSignature(response);
  return {
    kind: 'booked',
    middlewareState: response.ftState.toString(),
    signature,
    isTseFailed: (state & TSE_FAILED_BIT) !== 0n,
    isZeroReceiptDue: (state & (STATE_BITS.lateSigning | STATE_BITS.messagePending)) !== 0n,
    tseInfo: readTseInfo(response),
    notice: signature ? '' : readNotice(response),
  };
}
