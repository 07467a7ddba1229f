import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '@/components/Button';
import { DetailHeading } from '@/components/DetailHeading';
import { IconBadge } from '@/components/IconBadge';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { sendChange } from '@/core/exports/queries';
import { type AdvisorGrant, revokeGrantEndpoint } from '@/domain/api/advisor';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { RequestDialog } from '../../RequestDialog';
import { CardActions } from '../CardActions';
import { AccessLog } from './AccessLog';

/** A grant's state and actions above its access log, for a `bare` screen. */
export function GrantDetail({ grant }: { grant: AdvisorGrant }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormat();
  const { showError } = useToast();
  const [isRevoking, setIsRevoking] = useState(false);
  const { id, email, state, mailState, url, expiresAt, revokedAt } = grant;
  const isActive = state === 'active';

  const header = (
    <>
      <DetailHeading
        leading={
          <IconBadge icon="person-outline" tone={isActive ? 'success' : 'neutral'} size={56} />
        }
        title={email}
        subtitle={t(isActive ? `advisor.mailStates.${mailState}` : `advisor.states.${state}`)}
      />
      <ListGroup>
        <KeyValueRow
          isInset
          label={t(`advisor.endDates.${state}`)}
          value={formatDate(revokedAt ?? expiresAt)}
        />
        {url !== null && (
          <CardActions>
            <Button
              variant="text"
              size="small"
              label={t('advisor.revoke')}
              onPress={() => setIsRevoking(true)}
            />
            <Button
              variant="tonal"
              size="small"
              icon="share-outline"
              label={t('advisor.share')}
              onPress={() => void Share.share({ message: url }).catch(showError)}
            />
          </CardActions>
        )}
      </ListGroup>
      <SectionLabel>{t('advisor.log.title')}</SectionLabel>
    </>
  );

  return (
    <>
      <AccessLog grantId={id} header={header} />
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
