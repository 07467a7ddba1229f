import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListAuditEntriesInfiniteQuery } from '@/core/session/administration';
import { AuditEntryRow } from './AuditEntryRow';

/** The log has no empty state: its first entry is the organisation's creation. */
export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListAuditEntriesInfiniteQuery();
  return (
    <Screen
      layout="bare"
      header={
        <ScreenHeader
          title={t('accounts.auditLog.title')}
          subtitle={t('accounts.auditLog.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(({ entries }) => entries)}
        renderRow={(entry) => <AuditEntryRow entry={entry} />}
      />
    </Screen>
  );
}
