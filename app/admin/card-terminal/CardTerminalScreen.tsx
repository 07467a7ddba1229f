import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineEditBanner } from '@/app/admin/OfflineEditBanner';
import { Card } from '@/components/Card';
import { ActiveTransactionDialog } from '@/components/card/ActiveTransactionDialog';
import { OpenOutcomeBanner } from '@/components/card/OpenOutcomeBanner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { selectActiveCardTransaction, selectCardSettings } from '@/core/card/selectors';
import { loadCardSettings, updateCardSettings } from '@/core/card/settings';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectRegister } from '@/core/session/selectors';
import type { CardSettings } from '@/domain/api/card-terminal';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { PairedTerminalRows } from './PairedTerminalRows';
import { PairTerminalDialog } from './PairTerminalDialog';

function OpenOutcomeNotice(): ReactElement {
  const active = useAppSelector(selectActiveCardTransaction);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {active && <OpenOutcomeBanner active={active} onShowDetails={() => setIsDialogOpen(true)} />}
      <ActiveTransactionDialog isVisible={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}

function CardSettingsContent({ settings }: { settings: CardSettings }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const [isPairing, setIsPairing] = useState(false);

  function saveEmailPrompt(emailPromptAfterCard: boolean): void {
    dispatch(updateCardSettings({ emailPromptAfterCard })).catch((error: unknown) =>
      showError(error, { onRetry: () => saveEmailPrompt(emailPromptAfterCard) }),
    );
  }

  return (
    <>
      {settings.terminal ? (
        <PairedTerminalRows terminal={settings.terminal} onEdit={() => setIsPairing(true)} />
      ) : (
        <Card>
          <EmptyState
            icon="card-outline"
            title={t('card.settings.emptyTitle')}
            message={t('card.settings.emptyMessage')}
            action={{
              variant: 'primary',
              label: t('card.settings.pair'),
              isDisabled: !isOnline,
              onPress: () => setIsPairing(true),
            }}
          />
        </Card>
      )}
      <SectionLabel>{t('card.settings.afterPayment')}</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon="mail-outline"
          title={t('card.settings.emailPrompt')}
          caption={t('card.settings.emailPromptHint')}
          value={settings.emailPromptAfterCard}
          isDisabled={!isOnline}
          onChange={saveEmailPrompt}
        />
      </ListGroup>
      {isPairing && <PairTerminalDialog onClose={() => setIsPairing(false)} />}
    </>
  );
}

export function CardTerminalScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const settings = useAppSelector(selectCardSettings);
  const [loadError, setLoadError] = useState<unknown>();

  const loadSettings = (): Promise<unknown> => dispatch(loadCardSettings()).catch(setLoadError);
  const { isRefreshing, refresh } = useRefresh(loadSettings);
  const loadOnMount = useEffectEvent(loadSettings);
  useEffect(() => void loadOnMount(), []);

  return (
    <Screen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      header={
        <ScreenHeader
          title={t('card.settings.title')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner />}
    >
      <OpenOutcomeNotice />
      {settings && <CardSettingsContent settings={settings} />}
      {!settings &&
        (loadError ? (
          <ErrorState error={loadError} onRetry={refresh} isRetrying={isRefreshing} />
        ) : (
          <SkeletonList rowCount={3} />
        ))}
    </Screen>
  );
}
