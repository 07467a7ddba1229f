import { formatIsoDate } from './dates';
import type { Language } from './language';

/** The short name of `month`, from 1 to 12. */
export function formatMonthName(month: number, language: Language): string {
  return formatIsoDate(`2000-${String(month).padStart(2, '0')}-01`, 'month', language);
}

/** "2027-03" becomes "Mar 2027". */
export function formatIsoMonth(isoMonth: string, language: Language): string {
  const [year, month] = isoMonth.split('-');
  return `${formatMonthName(Number(month), language)} ${year}`;
}
