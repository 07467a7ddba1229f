import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useGetFiscalStatusQuery } from '@/core/cash-book/fiscal-queries';
import { STATE_BADGES } from './fiscal-states';

/** The row in Settings that leads to `FiscalStatusScreen`. */
export function FiscalStatusRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: status, isError } = useGetFiscalStatusQuery();
  const rowProps = { title: t('fiscal.title'), hasChevron: true, onPress };
  if (!status || isError) {
    const caption = t(isError ? 'fiscal.unknown' : 'common.loading');
    return <ListRow {...rowProps} icon="shield-outline" tone="neutral" caption={caption} />;
  }
  const caption = t(`fiscal.states.${status.state}`);
  return <ListRow {...rowProps} {...STATE_BADGES[status.state]} caption={caption} />;
}
