import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { selectOrganisation } from '@/core/session/selectors';
import type { RegisterNotification } from '@/domain/api/fiscal';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { DetailRow } from '@/components/DetailRow';

/** What the ELSTER form under § 146a (4) AO asks about this register. */
export function NotificationData(notification: RegisterNotification): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { showError } = useToast();
  const organisation = useAppSelector(selectOrganisation);
  const { manufacturer, model, softwareVersion, acquiredAt, commissioning } = notification;
  const site = organisation?.venueAddress;

  const fields = [
    ['taxpayer', organisation?.name],
    ['taxNumber', organisation?.taxNumber],
    ['site', site && `${site.street}, ${site.postalCode} ${site.city}`],
    ['kind', t('fiscal.notification.kindValue')],
    ['manufacturer', manufacturer],
    ['model', model],
    ['software', `${manufacturer} ${softwareVersion}`],
    ['registerSerialNumber', commissioning?.registerSerialNumber],
    ['acquiredAt', formatDate(acquiredAt)],
    ['commissionedAt', commissioning && formatDate(commissioning.commissionedAt)],
    ['tseKind', t('fiscal.notification.tseKindValue')],
    ['tseSerialNumber', commissioning?.tseSerialNumber],
    ['tseCertificationId', commissioning?.tseCertificationId],
    ['tseActivatedAt', commissioning && formatDate(commissioning.tseActivatedAt)],
  ] as const;
  const rows = fields.map(([name, value]) => ({
    label: t(`fiscal.notification.${name}`),
    value: value ?? t('fiscal.notification.notYet'),
  }));
  const message = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');

  return (
    <>
      <SectionLabel>{t('fiscal.notification.title')}</SectionLabel>
      <Text variant="caption" color="muted">
        {t('fiscal.notification.hint')}
      </Text>
      <ListGroup>
        {rows.map((row) => (
          <DetailRow key={row.label} isInset {...row} />
        ))}
      </ListGroup>
      <Button
        variant="outline"
        icon="share-outline"
        label={t('fiscal.notification.share')}
        onPress={() => void Share.share({ message }).catch(showError)}
      />
    </>
  );
}
