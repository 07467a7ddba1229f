import { useState } from 'react';
import { sendChange } from '@/core/exports/queries';
import { selectTimeZone } from '@/core/session/selectors';
import { createExportEndpoint, type ExportFormat } from '@/domain/api/exports';
import { type DateRange, getPresetRange, type RangePreset } from '@/domain/date-range';
import { toIsoDate } from '@/domain/dates';
import { useRequest } from '@/hooks/use-request';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useRequestIds } from './use-request-ids';

/** `audit` is the two formats that a tax auditor asks for. */
export type FormatChoice = ExportFormat | 'audit';
export type Period = RangePreset | DateRange;

export interface ExportForm {
  period: Period;
  setPeriod: (period: Period) => void;
  range: DateRange;
  choice: FormatChoice;
  setChoice: (choice: FormatChoice) => void;
  isBusy: boolean;
  /** Why the current selection was refused. */
  errorText: string | undefined;
  submitForm: () => void;
}

export function useExportForm(initialChoice: FormatChoice, onStarted?: () => void): ExportForm {
  const dispatch = useAppDispatch();
  const today = toIsoDate(useServerTime(), useAppSelector(selectTimeZone));
  const { isBusy, errorText, sendRequest } = useRequest();
  const { getRequestId, clearRequestIds } = useRequestIds();
  const [choice, setChoice] = useState(initialChoice);
  const [period, setPeriod] = useState<Period>(choice === 'accounting' ? 'lastMonth' : 'thisYear');
  const [submitted, setSubmitted] = useState<{ choice: FormatChoice; period: Period }>();
  const range = typeof period === 'string' ? getPresetRange(period, today) : period;

  async function startExports(): Promise<void> {
    const formats: ExportFormat[] = choice === 'audit' ? ['dsfinvk', 'tse_tar'] : [choice];
    for (const format of formats) {
      const body = { id: getRequestId({ format, range }), format, ...range };
      await dispatch(sendChange('Exports', createExportEndpoint, { body }));
    }
    clearRequestIds();
    onStarted?.();
  }

  function submitForm(): void {
    setSubmitted({ choice, period });
    void sendRequest(startExports);
  }

  const isUnchanged = submitted?.choice === choice && submitted.period === period;
  return {
    period,
    setPeriod,
    range,
    choice,
    setChoice,
    isBusy,
    errorText: isUnchanged ? errorText : undefined,
    submitForm,
  };
}
