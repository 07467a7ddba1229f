import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { useListAccessesInfiniteQuery } from '@/core/exports/queries';
import type { AdvisorResource } from '@/domain/advisor';
import type { AdvisorAccess } from '@/domain/api/advisor';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

const ICONS: Record<AdvisorResource, IconName> = {
  archive: 'archive-outline',
  closings: 'lock-closed-outline',
  cash_book: 'wallet-outline',
  download: 'download-outline',
};

function AccessRow({ access }: { access: AdvisorAccess }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatDate, formatTime } = useFormat();
  const { resource, subject, outcome, clientIp, accessedAt } = access;
  const isServed = outcome === 'served';
  const icon = isServed ? ICONS[resource] : 'ban-outline';
  const detail = isServed ? subject : t(`advisor.log.outcomes.${outcome}`);
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={isServed ? 'primary' : 'error'}
      title={t(`advisor.log.resources.${resource}`)}
      caption={[detail, `IP ${clientIp}`].filter(Boolean).join('\n')}
      value={formatTime(accessedAt)}
      valueCaption={formatDate(accessedAt)}
    />
  );
}

interface AccessLogProps {
  grantId: string;
  header: ReactElement;
}

export function AccessLog({ grantId, header }: AccessLogProps): ReactElement {
  const { t } = useTranslation();
  const query = useListAccessesInfiniteQuery(grantId);
  return (
    <PagedList
      query={query}
      items={query.currentData?.pages.flatMap(({ accesses }) => accesses)}
      renderRow={(access) => <AccessRow access={access} />}
      header={header}
      emptyState={
        <EmptyState
          icon="eye-outline"
          title={t('advisor.log.emptyTitle')}
          message={t('advisor.log.emptyMessage')}
        />
      }
    />
  );
}
