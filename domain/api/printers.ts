import { z } from 'zod';
import { isHost, MAX_PORT } from '@/domain/network-address';
import { defineEndpoint } from './endpoint';
import { idParamsSchema, idSchema, textSchema } from './fields';

export const PRINTER_KINDS = ['receipt', 'ticket', 'card'] as const;
export const DEFAULT_PRINTER_PORT = 9100;

/** Characters per line: 48 on 80 mm paper, but 42 at 180 dpi (TM-T88); 32 on 58 mm paper. */
export const PRINTER_COLUMN_COUNTS = [48, 42, 32] as const;

const printerKindSchema = z.enum(PRINTER_KINDS);

const printerConnectionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('lan'),
    host: textSchema.refine(isHost, 'Expected an IPv4 address or a host name'),
    port: z.int().min(1).max(MAX_PORT),
  }),
  z.object({ type: z.literal('bluetooth'), deviceId: textSchema }),
]);

const printerSettingsSchema = z
  .object({
    name: textSchema,
    kind: printerKindSchema,
    connection: printerConnectionSchema,
    columnCount: z.literal(PRINTER_COLUMN_COUNTS),
    /** What the printer answered during its test print: job confirmations, status only, nothing. */
    feedback: z.enum(['confirmation', 'status', 'none']),
    hasDrawer: z.boolean(),
    /** The kinds of document that the register sends to this printer. */
    defaultKinds: z.array(printerKindSchema).max(PRINTER_KINDS.length),
  })
  .refine(({ kind, hasDrawer }) => kind === 'receipt' || !hasDrawer, {
    path: ['hasDrawer'],
    message: 'Only a receipt printer can have a drawer',
  });

const printerConfigSchema = printerSettingsSchema.safeExtend({ id: idSchema });
const printerListSchema = z.object({ printers: z.array(printerConfigSchema) });

export type PrinterKind = z.infer<typeof printerKindSchema>;
export type PrinterConnection = z.infer<typeof printerConnectionSchema>;
export type PrinterSettings = z.infer<typeof printerSettingsSchema>;
export type PrinterConfig = z.infer<typeof printerConfigSchema>;
export type PrinterFeedback = PrinterSettings['feedback'];
export type PrinterColumnCount = PrinterSettings['columnCount'];

/** The printers of the caller's register; empty while the device has no register. */
export const listPrintersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/printers',
  access: 'device',
  response: printerListSchema,
});

/** Creates or replaces a printer. Its `defaultKinds` are taken from the register's other printers. */
export const savePrinterEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/printers/:id',
  access: 'setupPrinters',
  params: idParamsSchema,
  body: printerSettingsSchema,
  response: printerListSchema,
});

export const removePrinterEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/printers/:id',
  access: 'setupPrinters',
  params: idParamsSchema,
  response: printerListSchema,
});
