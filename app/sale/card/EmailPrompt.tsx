import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

/** The sale is recorded by now. Either answer prints its tickets and receipts. */
export function EmailPrompt({
  payment,
  onDone,
}: {
  payment: CardResult;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isPrintHeld = useAppSelector((state) =>
    state.printing.heldGroupIds.includes(payment.subjectId),
  );
  const form = useEmailReceiptForm(payment.subjectId, onDone);
  return (
    <Screen
      width="narrow"
      header={<ScreenHeader title={t('card.title.payment')} />}
      footer={
        <>
          <Button
            variant={form.isDirty ? 'primary' : 'outline'}
            label={t('card.email.send')}
            isBusy={form.isBusy}
            onPress={form.submit}
          />
          <Button
            variant={form.isDirty ? 'outline' : 'primary'}
            label={t('card.email.skip')}
            onPress={onDone}
          />
        </>
      }
    >
      <CardStatus
        icon="checkmark"
        tone="success"
        amountCents={payment.amountCents}
        headline={t('card.approved.payment')}
        caption={isPrintHeld ? t('card.email.printsNext') : undefined}
      />
      <Card style={{ gap: spacing.md }}>
        <Text role="heading" variant="subheading">
          {t('card.email.prompt')}
        </Text>
        <EmailReceiptField form={form} />
        {form.errorText ? <Banner tone="error" title={form.errorText} /> : null}
      </Card>
    </Screen>
  );
}
