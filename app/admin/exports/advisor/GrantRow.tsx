import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import type { AdvisorGrant } from '@/domain/api/advisor';
import { useFormat } from '@/hooks/use-format';
import { useIsListNarrow } from '@/hooks/use-is-list-narrow';

interface GrantRowProps {
  grant: AdvisorGrant;
  /** Undefined where no detail pane shows the grant. */
  isSelected?: boolean;
  onPress: () => void;
}

export function GrantRow({ grant, isSelected, onPress }: GrantRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsListNarrow();
  const { formatDate } = useFormat();
  const { email, state, mailState, expiresAt, revokedAt, lastAccessAt } = grant;
  const isActive = state === 'active';
  const icon = isActive ? 'person-outline' : 'ban-outline';
  const captionLines = [
    `${t(`advisor.endDates.${state}`)} ${formatDate(revokedAt ?? expiresAt)}`,
    lastAccessAt
      ? t('advisor.lastAccess', { date: formatDate(lastAccessAt, 'dateTime') })
      : isActive && t(`advisor.mailStates.${mailState}`),
  ];
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={isActive ? 'success' : 'neutral'}
      title={email}
      caption={captionLines.filter(Boolean).join('\n')}
      hasChevron={isSelected === undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
