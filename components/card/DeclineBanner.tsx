import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { CardResult } from '@/core/card/slice';

export function DeclineBanner({ result }: { result: CardResult }): ReactElement | null {
  const { t } = useTranslation();
  const { purpose, declineReason } = result;
  if (!declineReason) return null;
  const nextStep = t(
    `card.nextStep.${declineReason === 'already_reversed' ? 'alreadyReversed' : purpose}`,
  );
  return declineReason === 'cancelled' ? (
    <Banner
      tone="warning"
      icon="card-outline"
      title={t(`card.cancelled.${purpose}`)}
      message={nextStep}
    />
  ) : (
    <Banner
      tone="error"
      icon="card-outline"
      title={t(`card.declined.${purpose}`)}
      message={`${t(`card.reasons.${declineReason}`)} ${nextStep}`}
    />
  );
}
