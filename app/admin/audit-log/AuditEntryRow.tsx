import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { AuditEntry } from '@/domain/api/administration';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { describeAuditEntry } from './describe-audit-entry';

/** By the first word of the action. */
const SUBJECT_ICONS: Record<string, IconName> = {
  accounting: 'calculator-outline',
  advisor: 'briefcase-outline',
  buyer: 'person-circle-outline',
  card: 'card-outline',
  cashbox: 'shield-checkmark-outline',
  cashier: 'person-outline',
  company: 'business-outline',
  datev: 'link-outline',
  day: 'lock-closed-outline',
  device: 'tablet-landscape-outline',
  export: 'archive-outline',
  order: 'ticket-outline',
  organisation: 'business-outline',
  pin: 'keypad-outline',
  printer: 'print-outline',
  register: 'calculator-outline',
  rights: 'key-outline',
  shop: 'globe-outline',
  terminal: 'card-outline',
};

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { formatDate, formatTime } = useFormat();
  const { action, cashierName, createdAt } = entry;
  const { title, lines } = describeAuditEntry(t, entry);
  const [subject = ''] = action.split('_');
  const author = cashierName && t('accounts.auditLog.author', { name: cashierName });
  // A phone has no room for a column of dates.
  const origin = isTablet
    ? author
    : [formatDate(createdAt, 'dateTime'), cashierName].filter(Boolean).join(' · ');

  return (
    <ListRow
      icon={SUBJECT_ICONS[subject] ?? 'create-outline'}
      title={title}
      caption={[lines.join(' · '), origin].filter(Boolean).join('\n')}
      {...(isTablet && { value: formatTime(createdAt), valueCaption: formatDate(createdAt) })}
    />
  );
}
