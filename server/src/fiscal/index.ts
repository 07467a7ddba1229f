import {
  checkFiscalConnectionEndpoint,
  documentRefusalEndpoint,
  type FiscalStatus,
  getFiscalStatusEndpoint,
  resendRefusedRecordsEndpoint,
  SIGNATURE_TIMEOUT_MS,
} from '@/domain/api/fiscal';
import { requireBinding } from '../accounts/record-origin';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { documentRefusal, requeueRefusedRecords } from './refusals';
import { requestSigning, retrySigning, waitForSigning } from './signing';
import { getFiscalStatus } from './status';

const RETRY_INTERVAL_MS = 10_000;

async function checkConnection(context: ServerContext, registerId: string): Promise<FiscalStatus> {
  requestSigning(context, registerId, { isCheckRequested: true });
  await waitForSigning(context, registerId, SIGNATURE_TIMEOUT_MS);
  return getFiscalStatus(context.database, registerId);
}

export const fiscalFeature: ServerFeature = {
  routes: [
    defineRoute(getFiscalStatusEndpoint, ({ context, principal }) =>
      getFiscalStatus(context.database, requireBinding(principal).registerId),
    ),
    defineRoute(checkFiscalConnectionEndpoint, ({ context, principal }) =>
      checkConnection(context, requireBinding(principal).registerId),
    ),
    defineRoute(resendRefusedRecordsEndpoint, async ({ context, principal }) => {
      const { registerId } = requireBinding(principal);
      await requeueRefusedRecords(context.database, registerId);
      return checkConnection(context, registerId);
    }),
    defineRoute(documentRefusalEndpoint, async ({ context, principal, params, body }) => {
      await documentRefusal(context.database, principal, params.id, body.reason);
      return {};
    }),
  ],
  intervals: [{ name: 'fiscal-retry', intervalMs: RETRY_INTERVAL_MS, run: retrySigning }],
};
