import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { CashBookNavigation } from '@/core/navigation/cash-book-routes';
import type { DayReport } from '@/domain/api/day-close';

export function EntriesLink({ report: { day } }: { report: DayReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<CashBookNavigation>();
  return (
    <ListGroup>
      <ListRow
        icon="list-outline"
        title={t('cashBook.report.entries')}
        hasChevron
        onPress={() =>
          navigation.navigate('DayEntries', { dayId: day.id, businessDate: day.businessDate })
        }
      />
    </ListGroup>
  );
}
