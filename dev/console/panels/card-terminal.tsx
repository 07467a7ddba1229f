import type { ReactElement } from 'react';
import { Choice } from '@/dev/console/Choice';
import type { ConsolePanel } from '@/dev/console/panel';
import { ValueRow } from '@/dev/console/ValueRow';
import type { CardTerminalSimulator } from '@/dev/simulators/card-terminal';
import type {
  CardDecision,
  TerminalBehaviour,
  WaitingTransaction,
} from '@/dev/simulators/card-terminal/state';
import { formatCents } from '@/domain/money';

const DECISIONS = {
  approve: 'Approve',
  decline: 'Decline',
  approve_and_drop: 'Charge, lose reply',
};

function TerminalDisplay({ transaction }: { transaction: WaitingTransaction }): ReactElement {
  return (
    <form className="terminal-display" data-action="decide">
      <p>Waiting for the card: {transaction.kind}</p>
      <strong>{formatCents(transaction.amountCents, 'en')}</strong>
      <span className="choice-options">
        {Object.entries(DECISIONS).map(([value, label]) => (
          <button key={value} name="value" value={value}>
            {label}
          </button>
        ))}
        <button name="value" value="disconnect">
          Disconnect
        </button>
      </span>
    </form>
  );
}

export function createCardTerminalPanel(terminal: CardTerminalSimulator): ConsolePanel {
  const { host, port, password } = terminal.settings;
  return {
    id: 'card-terminal',
    title: 'Card terminal',
    column: 'controls',
    actions: {
      decide({ value }) {
        if (value === 'disconnect') terminal.dropConnections();
        else terminal.getWaitingTransaction()?.decide(value as CardDecision);
      },
      setDecision: ({ value }) =>
        terminal.setBehaviour({ decision: value as TerminalBehaviour['decision'] }),
      setConnection: ({ value }) => terminal.setBehaviour({ isOffline: value === 'offline' }),
    },
    render() {
      const { decision, isOffline } = terminal.getBehaviour();
      const transaction = terminal.getWaitingTransaction();
      return (
        <>
          {transaction && <TerminalDisplay transaction={transaction} />}
          <Choice
            label="Next card"
            action="setDecision"
            options={{ ...DECISIONS, wait: 'Ask me' }}
            value={decision}
          />
          <Choice
            label="Terminal"
            action="setConnection"
            options={{ up: 'Up', offline: 'Offline' }}
            value={isOffline ? 'offline' : 'up'}
          />
          <ValueRow
            label="Port"
            caption={`on ${host}, password ${password}`}
            value={String(port)}
          />
          <p className="caption">
            Bookings: {terminal.getBookings().length} · charged{' '}
            {formatCents(terminal.getChargedCents(), 'en')}
          </p>
        </>
      );
    },
  };
}
