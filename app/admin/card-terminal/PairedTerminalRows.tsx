import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestDialog } from '@/app/admin/RequestDialog';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { runTerminalEndOfDay } from '@/core/card/end-of-day';
import { selectIsCardOutcomeOpen } from '@/core/card/selectors';
import { testTerminal, updateCardSettings } from '@/core/card/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import type { CardTerminalSettings } from '@/services/card-terminal/card-terminal';

type TerminalAction = 'test' | 'endOfDay';

interface PairedTerminalRowsProps {
  terminal: CardTerminalSettings;
  onEdit: () => void;
}

export function PairedTerminalRows({ terminal, onEdit }: PairedTerminalRowsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const isOutcomeOpen = useAppSelector(selectIsCardOutcomeOpen);
  const [runningAction, setRunningAction] = useState<TerminalAction>();
  const [isUnpairing, setIsUnpairing] = useState(false);

  async function runAction(action: TerminalAction): Promise<void> {
    setRunningAction(action);
    const result = await (action === 'test'
      ? dispatch(testTerminal(terminal))
      : dispatch(runTerminalEndOfDay()));
    setRunningAction(undefined);
    if (result?.isSuccessful === false) {
      const caption = t(`card.reasons.${result.reason}`);
      showToast(t(`card.settings.${action}Failed`), { tone: 'error', caption });
    } else {
      showToast(t(`card.settings.${action}Done`), { tone: 'success' });
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="card-outline"
          tone="success"
          title={t('card.settings.terminalName', { terminalId: terminal.terminalId ?? '' })}
          caption={`${terminal.host}:${terminal.port}`}
          accessibilityLabel={t('card.settings.change')}
          hasChevron
          onPress={onEdit}
        />
        <ListRow
          icon="pulse-outline"
          title={t('card.settings.test')}
          trailing={runningAction === 'test' && <Spinner />}
          isDisabled={runningAction !== undefined}
          onPress={() => void runAction('test')}
        />
        <ListRow
          icon="moon-outline"
          title={t('card.settings.endOfDay')}
          caption={t('card.settings.endOfDayHint')}
          trailing={runningAction === 'endOfDay' && <Spinner />}
          isDisabled={runningAction !== undefined || isOutcomeOpen}
          onPress={() => void runAction('endOfDay')}
        />
      </ListGroup>
      <Button
        variant="danger"
        label={t('card.settings.unpair')}
        isDisabled={isOutcomeOpen}
        onPress={() => setIsUnpairing(true)}
      />
      {isUnpairing && (
        <RequestDialog
          title={t('card.settings.unpairTitle')}
          message={t('card.settings.unpairMessage')}
          confirmLabel={t('card.settings.unpair')}
          onConfirm={() => dispatch(updateCardSettings({ terminal: null }))}
          onClose={() => setIsUnpairing(false)}
        />
      )}
    </>
  );
}
