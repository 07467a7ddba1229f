/** Field schemas that several endpoints share. */
import { z } from 'zod';
import { LANGUAGES } from '@/domain/language';
import { MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH, RECORD_NUMBERS_PER_BINDING } from '@/domain/limits';
import { RIGHTS } from '@/domain/rights';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const languageSchema = z.enum(LANGUAGES);
export const rightSchema = z.enum(RIGHTS);
export const vatRatePercentSchema = z.literal([0, 7, 19]);
export const emptyResponseSchema = z.object({});

/** A non-negative amount. */
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const signedCentsSchema = z.int();

/** A name or a reason. */
export const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
export const emailSchema = z.string().trim().max(MAX_TEXT_LENGTH).pipe(z.email());

/** Identifies who created a record on a device, whoever sends it to the server later. */
export const recordOriginSchema = z.object({
  bindingId: idSchema,
  cashierId: idSchema,
  recordNumber: z.int().min(1).lt(RECORD_NUMBERS_PER_BINDING),
});

export type RecordOrigin = z.infer<typeof recordOriginSchema>;
