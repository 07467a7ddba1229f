import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { DatePickerModal, de, enGB, registerTranslation } from 'react-native-paper-dates';
import { type DateRange, toDateRange } from '@/domain/date-range';
import { useLanguage } from '@/hooks/use-language';

const LOCALES = { en: 'en-GB', de: 'de' };
/** The picker offers the 10 years of retention and the year before them. */
const PAST_YEAR_COUNT = 11;

registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.de, de);

interface RangePickerProps {
  initialRange: DateRange;
  /** The last day that can be chosen. */
  today: string;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function RangePicker({
  initialRange,
  today,
  onChange,
  onClose,
}: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // The picker discards the selection whenever it gets other Date objects.
  const [initialDates] = useState(() => ({
    startDate: parseISO(initialRange.from),
    endDate: parseISO(initialRange.to),
  }));
  const lastDay = parseISO(today);

  return (
    <Portal>
      <DatePickerModal
        {...initialDates}
        visible
        mode="range"
        locale={LOCALES[language]}
        label={t('exportArchive.period')}
        startLabel={t('exportArchive.from')}
        endLabel={t('exportArchive.to')}
        saveLabel={t('common.done')}
        editIcon="pencil"
        calendarIcon="calendar"
        startWeekOnMonday
        startYear={lastDay.getFullYear() - PAST_YEAR_COUNT}
        endYear={lastDay.getFullYear()}
        validRange={{ endDate: lastDay }}
        onDismiss={onClose}
        onConfirm={({ startDate, endDate }) => {
          if (startDate) onChange(toDateRange(startDate, endDate ?? startDate));
          onClose();
        }}
      />
    </Portal>
  );
}
