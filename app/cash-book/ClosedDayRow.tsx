import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import type { ClosedDay } from '@/domain/api/day-close';
import { useFormat } from '@/hooks/use-format';
import { useIsListNarrow } from '@/hooks/use-is-list-narrow';

interface ClosedDayRowProps {
  day: ClosedDay;
  isSelected?: boolean;
  onPress: () => void;
}

export function ClosedDayRow({ day, isSelected, onPress }: ClosedDayRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsListNarrow();
  const { formatBusinessDate, formatTime, formatMoney, formatSignedMoney } = useFormat();
  const { zNumber, differenceCents } = day;
  const isBalanced = differenceCents === 0;
  const icon = isBalanced ? 'document-text-outline' : 'git-compare-outline';
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={isBalanced ? 'primary' : 'warning'}
      title={formatBusinessDate(day.businessDate, 'weekdayDate')}
      caption={t('cashBook.days.caption', {
        zNumber,
        from: formatTime(day.openedAt),
        to: formatTime(day.closedAt),
      })}
      value={formatMoney(day.takingsCents)}
      valueCaption={
        isBalanced
          ? t('cashBook.days.balanced')
          : t('cashBook.days.difference', { amount: formatSignedMoney(differenceCents) })
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
