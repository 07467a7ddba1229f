import {
  getCashBalanceEndpoint,
  getCashBookEndpoint,
  listCashBookEntriesEndpoint,
  recordCashMovementEndpoint,
  recordFloatEndpoint,
  signCashMovementEndpoint,
} from '@/domain/api/cash-book';
import {
  closeDayEndpoint,
  getDayCloseEndpoint,
  getDayReportEndpoint,
  listClosedDaysEndpoint,
  listDayCloseBlockersEndpoint,
} from '@/domain/api/day-close';
import { requireBinding } from '../accounts/record-origin';
import { readSnapshot } from '../database/snapshot';
import type { ServerFeature } from '../feature';
import { waitForFiscalResult } from '../fiscal/results';
import { defineRoute } from '../http/route';
import { listClosedDays } from './business-days';
import { closeDay, getDayCloseReport } from './day-close';
import { listDayCloseBlockers } from './day-close-blockers';
import { getDayReport } from './day-report';
import { getCashBalance, getCashBook, listCashBookEntries } from './entries';
import { recordCashMovement, recordFloat } from './movements';

export const cashBookFeature: ServerFeature = {
  routes: [
    defineRoute(recordFloatEndpoint, ({ context, principal, body }) =>
      recordFloat(context, principal, body),
    ),
    defineRoute(recordCashMovementEndpoint, ({ context, principal, body }) =>
      recordCashMovement(context, principal, body),
    ),
    defineRoute(signCashMovementEndpoint, ({ context, principal: { organisationId }, params }) =>
      waitForFiscalResult(context, { organisationId, recordId: params.id }),
    ),
    defineRoute(getCashBalanceEndpoint, ({ context, principal }) =>
      readSnapshot(context.database, (snapshot) => getCashBalance(snapshot, principal)),
    ),
    defineRoute(getCashBookEndpoint, ({ context, principal }) =>
      readSnapshot(context.database, (snapshot) => getCashBook(snapshot, principal)),
    ),
    defineRoute(listCashBookEntriesEndpoint, async ({ context, principal, params, query }) => ({
      entries: await listCashBookEntries(
        context.database,
        principal.organisationId,
        params.id,
        query.afterId,
      ),
    })),
    defineRoute(listClosedDaysEndpoint, async ({ context, principal, query }) => {
      const scope = { ...principal, registerId: requireBinding(principal).registerId };
      return { days: await listClosedDays(context.database, scope, query.beforeZNumber) };
    }),
    defineRoute(getDayReportEndpoint, ({ context, principal, params }) =>
      getDayReport(context.database, principal.organisationId, params.id),
    ),
    defineRoute(listDayCloseBlockersEndpoint, async ({ context, principal }) => ({
      blockers: await listDayCloseBlockers(context.database, requireBinding(principal).registerId),
    })),
    defineRoute(closeDayEndpoint, ({ context, principal, body }) =>
      closeDay(context, principal, body),
    ),
    defineRoute(getDayCloseEndpoint, ({ context, principal, params }) =>
      getDayCloseReport(context, principal.organisationId, params.id),
    ),
  ],
};
