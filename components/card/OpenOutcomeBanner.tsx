import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { ActiveTransaction } from '@/core/card/slice';

interface OpenOutcomeBannerProps {
  active: ActiveTransaction;
  onShowDetails: () => void;
}

/** Says why payment or the terminal is locked, once the transaction was interrupted. */
export function OpenOutcomeBanner({
  active: { phase, transaction },
  onShowDetails,
}: OpenOutcomeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (phase === 'waiting' || phase === 'recording') return null;
  return (
    <Banner
      icon="lock-closed-outline"
      title={t(`card.unknown.${phase === 'unreachable' ? 'checking' : phase}`)}
      message={t(`card.unknown.bannerHint.${transaction.purpose}`)}
      action={{ label: t('card.unknown.details'), onPress: onShowDetails }}
    />
  );
}
