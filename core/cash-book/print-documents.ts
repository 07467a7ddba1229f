import { getServerTimestamp } from '@/core/connection/server-time';
import type { PrintGroup } from '@/core/printing/print-job';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { selectOrganisation, selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import type { DayReport } from '@/domain/api/day-close';
import type { PrintDocument } from '@/domain/documents/blocks';
import type { RegisterDocumentContext } from '@/domain/documents/cash-movement';
import { buildDayReportDocument } from '@/domain/documents/z-report';
import { getTranslator } from '@/locales';

/** Prints on the receipt printer, once for each `groupId`. The print queue reports its faults. */
export function printRegisterDocument(
  group: PrintGroup,
  buildDocument: (context: RegisterDocumentContext) => PrintDocument,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { language }) => {
    const organisation = selectOrganisation(getState());
    const register = selectRegister(getState());
    if (!organisation || !register) return;
    const document = buildDocument({
      organisation,
      language,
      registerName: register.name,
      registerSerialNumber: register.serialNumber,
    });
    const job = { id: group.groupId, kind: 'receipt', document } as const;
    await dispatch(enqueuePrintJobs(group, [job])).catch(
      // The job is queued in memory all the same.
      (error: unknown) => console.warn(`Storing the print job ${group.label} failed`, error),
    );
  };
}

/** Prints an open day's interim report, or a closed day's Z report. */
export function printDayReport(
  report: DayReport,
  { isReprint }: { isReprint: boolean },
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { createUuid, language }) => {
    const { close, day } = report;
    const t = getTranslator(language);
    const group = {
      groupId: close && !isReprint ? close.id : createUuid(),
      label: close ? t('cashBook.report.zTitle', day) : t('cashBook.report.interimTitle'),
    };
    const printedAt = dispatch(getServerTimestamp());
    return dispatch(
      printRegisterDocument(group, (context) =>
        buildDayReportDocument({ ...context, report, printedAt, isReprint }),
      ),
    );
  };
}
