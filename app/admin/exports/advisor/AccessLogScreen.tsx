import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedListScreen } from '@/components/PagedListScreen';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListAccessesInfiniteQuery } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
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

export function AccessLogScreen({
  navigation,
  route,
}: ExportScreenProps<'AdvisorAccesses'>): ReactElement {
  const { grantId, email } = route.params;
  const { t } = useTranslation();
  const query = useListAccessesInfiniteQuery(grantId);
  const accesses = query.data?.pages.flatMap((page) => page.accesses);

  return (
    <PagedListScreen
      header={
        <ScreenHeader title={t('advisor.log.title')} subtitle={email} onBack={navigation.goBack} />
      }
      query={query}
      items={accesses?.map((access) => ({ id: String(access.id), access }))}
      renderRow={({ access }) => <AccessRow access={access} />}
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
