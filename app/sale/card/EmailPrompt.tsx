import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardStatus } from '@/components/card/CardStatus';
import { EmailReceiptField } from '@/components/card/EmailReceiptField';
import { useEmailReceiptForm } from '@/components/card/use-email-receipt-form';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import type { CardResult } from '@/core/card/slice';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { OrderPanel, type PanelOrder } from '../cart/OrderPanel';

interface EmailPromptProps {
  payment: CardResult;
  order: PanelOrder | undefined;
  onDone: () => void;
}

/** The sale is recorded by now. Either answer prints its tickets and receipts. */
export function EmailPrompt({ payment, order, onDone }: EmailPromptProps): ReactElement {
  const { t } = useTranslation();
  const isPrintHeld = useAppSelector((state) =>
    state.printing.heldGroupIds.includes(payment.subjectId),
  );
  const form = useEmailReceiptForm(payment.subjectId, onDone);
  return (
    <Screen
      width="narrow"
      header={<ScreenHeader title={t('card.title.payment')} />}
      sidePanel={order && <OrderPanel order={order} />}
      footer={
        <View style={styles.actions}>
          <Button
            variant={form.isDirty ? 'primary' : 'outline'}
            label={t('card.email.send')}
            isBusy={form.isBusy}
            onPress={form.submit}
            style={styles.action}
          />
          <Button
            variant={form.isDirty ? 'outline' : 'primary'}
            label={t('card.email.skip')}
            onPress={onDone}
            style={styles.action}
          />
        </View>
      }
    >
      <CardStatus
        icon="checkmark"
        tone="success"
        amountCents={payment.amountCents}
        headline={t('card.approved.payment')}
        caption={isPrintHeld ? t('card.email.printsNext') : undefined}
      />
      <Card style={styles.form}>
        <Text role="heading" variant="subheading">
          {t('card.email.prompt')}
        </Text>
        <EmailReceiptField form={form} />
        {form.errorText ? <Banner tone="error" title={form.errorText} /> : null}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // One row, so that the field stays in view above the keyboard.
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
  form: { gap: spacing.md },
});
