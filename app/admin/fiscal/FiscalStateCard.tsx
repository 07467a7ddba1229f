import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { useCheckFiscalConnectionMutation } from '@/core/cash-book/fiscal-queries';
import type { FiscalStatus } from '@/domain/api/fiscal';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';
import { spacing } from '@/theme/layout';
import { STATE_BADGES } from './fiscal-states';

function isUnavailable({ state }: FiscalStatus): boolean {
  return state !== 'operational' && state !== 'refused';
}

export function FiscalStateCard({ status }: { status: FiscalStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatCount } = useFormat();
  const { showToast, showError } = useToast();
  const [checkConnection, { isLoading }] = useCheckFiscalConnectionMutation();
  const { state, lastSignature, pendingCount } = status;

  async function checkNow(): Promise<void> {
    const { data, error } = await checkConnection();
    if (!data) showError(error);
    else if (isUnavailable(data)) showToast(t('fiscal.stillDown'), { tone: 'warning' });
  }

  return (
    <ListGroup>
      <View style={styles.state}>
        <IconBadge {...STATE_BADGES[state]} shape="circle" size={64} />
        <Text role="heading" variant="heading" align="center">
          {t(`fiscal.states.${state}`)}
        </Text>
        <Text color="muted" align="center">
          {t(`fiscal.stateMessages.${state}`)}
        </Text>
        {isUnavailable(status) && (
          <Button
            variant="tonal"
            size="small"
            icon="refresh"
            label={t('fiscal.check')}
            isBusy={isLoading}
            onPress={() => void checkNow()}
            style={styles.check}
          />
        )}
      </View>
      <KeyValueRow
        isInset
        label={t('fiscal.pendingCount')}
        value={formatCount(pendingCount)}
        valueColor={pendingCount > 0 ? 'warning' : 'text'}
      />
      {lastSignature && (
        <KeyValueRow
          isInset
          label={t('fiscal.lastSignature')}
          value={formatDate(lastSignature.signedAt, 'dateTime')}
        />
      )}
      {lastSignature && (
        <KeyValueRow
          isInset
          label={t('fiscal.signatureCounter')}
          value={formatCount(lastSignature.signatureCounter)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg + spacing.xs },
  check: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
