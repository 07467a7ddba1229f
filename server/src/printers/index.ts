import {
  listPrintersEndpoint,
  removePrinterEndpoint,
  savePrinterEndpoint,
} from '@/domain/api/printers';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { listPrinters, removePrinter, savePrinter } from './printers';

export const printersFeature: ServerFeature = {
  routes: [
    defineRoute(listPrintersEndpoint, async ({ context, principal }) => ({
      printers: await listPrinters(context.database, principal),
    })),
    defineRoute(savePrinterEndpoint, async ({ context, principal, params, body }) => {
      await savePrinter(context.database, principal, { ...body, id: params.id });
      return { printers: await listPrinters(context.database, principal) };
    }),
    defineRoute(removePrinterEndpoint, async ({ context, principal, params }) => {
      await removePrinter(context.database, principal, params.id);
      return { printers: await listPrinters(context.database, principal) };
    }),
  ],
};
