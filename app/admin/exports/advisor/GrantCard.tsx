import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '@/components/Button';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { sendChange } from '@/core/exports/queries';
import { type AdvisorGrant, revokeGrantEndpoint } from '@/domain/api/advisor';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { RequestDialog } from '../../RequestDialog';
import { CardActions } from '../CardActions';

interface GrantCardProps {
  grant: AdvisorGrant;
  onOpenLog: () => void;
}

export function GrantCard({ grant, onOpenLog }: GrantCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormat();
  const { showError } = useToast();
  const [isRevoking, setIsRevoking] = useState(false);
  const { id, email, state, mailState, url, expiresAt, revokedAt, lastAccessAt } = grant;
  const isActive = state === 'active';

  return (
    <>
      <ListGroup>
        <ListRow
          title={email}
          caption={isActive ? t(`advisor.mailStates.${mailState}`) : undefined}
          trailing={
            <StatusPill
              tone={isActive ? 'success' : 'neutral'}
              label={t(`advisor.states.${state}`)}
            />
          }
        />
        <KeyValueRow
          isInset
          label={t(`advisor.endDates.${state}`)}
          value={formatDate(revokedAt ?? expiresAt)}
        />
        <ListRow
          icon="eye-outline"
          tone={isActive ? 'primary' : 'neutral'}
          title={t('advisor.log.title')}
          caption={
            lastAccessAt
              ? t('advisor.lastAccess', { date: formatDate(lastAccessAt, 'dateTime') })
              : t('advisor.log.emptyTitle')
          }
          hasChevron
          onPress={onOpenLog}
        />
        {url !== null && (
          <CardActions>
            <Button
              variant="text"
              size="small"
              label={t('advisor.revoke')}
              accessibilityLabel={`${t('advisor.revoke')}: ${email}`}
              onPress={() => setIsRevoking(true)}
            />
            <Button
              variant="tonal"
              size="small"
              icon="share-outline"
              label={t('advisor.share')}
              accessibilityLabel={`${t('advisor.share')}: ${email}`}
              onPress={() => void Share.share({ message: url }).catch(showError)}
            />
          </CardActions>
        )}
      </ListGroup>
      {isRevoking && (
        <RequestDialog
          title={t('advisor.revokeTitle')}
          message={t('advisor.revokeMessage', { email })}
          confirmLabel={t('advisor.revokeConfirm')}
          onConfirm={() =>
            dispatch(sendChange('AdvisorGrants', revokeGrantEndpoint, { params: { id } }))
          }
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
