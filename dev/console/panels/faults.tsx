import type { Backend } from '@/dev/backend/backend';
import type { NetworkState } from '@/dev/backend/gateway';
import { Choice } from '@/dev/console/Choice';
import type { ConsolePanel } from '@/dev/console/panel';
import type { FiscalFaults } from '@/dev/simulators/fiscal';
import type { SimulatedFault } from '@/dev/simulators/printer/virtual-printer';

interface FaultSwitch {
  label: string;
  options: Record<string, string>;
  getValue(): string;
  setValue(value: string): Promise<void> | void;
}

// Longer than the 5 s that a receipt waits for its signature.
const SLOW_REPLY_MS = 8000;

function getMiddlewareState({ isUnreachable, delayMs, refusal }: FiscalFaults): string {
  if (isUnreachable) return 'unreachable';
  if (delayMs > 0) return 'slow';
  return refusal === null ? 'up' : 'refusing';
}

function createFaultSwitches({
  gateway,
  fiscal,
  shop,
  printer,
}: Backend): Record<string, FaultSwitch> {
  return {
    network: {
      label: 'Network',
      options: { connected: 'Up', refused: 'Dropped', silent: 'Silent' },
      getValue: gateway.getNetworkState,
      setValue: (value) => gateway.setNetworkState(value as NetworkState),
    },
    middleware: {
      label: 'Middleware',
      options: { up: 'Up', unreachable: 'Down', slow: 'Slow', refusing: 'Refusing' },
      getValue: () => getMiddlewareState(fiscal.getFaults()),
      setValue: (value) =>
        fiscal.setFaults({
          isUnreachable: value === 'unreachable',
          delayMs: value === 'slow' ? SLOW_REPLY_MS : 0,
          refusal: value === 'refusing' ? 'The receipt failed validation.' : null,
        }),
    },
    tse: {
      label: 'TSE',
      options: { up: 'Up', down: 'Down' },
      getValue: () => (fiscal.getFaults().isTseDown ? 'down' : 'up'),
      setValue: (value) => fiscal.setFaults({ isTseDown: value === 'down' }),
    },
    shop: {
      label: 'Shop',
      options: { up: 'Up', down: 'Down' },
      getValue: () => (shop.isDown() ? 'down' : 'up'),
      setValue: (value) => shop.setDown(value === 'down'),
    },
    printer: {
      label: 'Printer',
      options: {
        up: 'Up',
        offline: 'Offline',
        silent: 'Silent',
        paper_low: 'Paper low',
        paper_out: 'No paper',
        cover_open: 'Cover open',
      },
      getValue: () => printer.getFault() ?? 'up',
      setValue: (value) => printer.setFault(value === 'up' ? null : (value as SimulatedFault)),
    },
  };
}

export function createFaultsPanel(backend: Backend): ConsolePanel {
  const switches = Object.entries(createFaultSwitches(backend));
  return {
    id: 'faults',
    title: 'Faults',
    column: 'controls',
    actions: Object.fromEntries(
      switches.map(([name, { label, options, setValue }]) => [
        name,
        ({ value = '' }) => {
          if (!Object.hasOwn(options, value)) throw new Error(`${label} has no state "${value}"`);
          return setValue(value);
        },
      ]),
    ),
    render: () => (
      <>
        {switches.map(([name, { label, options, getValue }]) => (
          <Choice key={name} action={name} label={label} options={options} value={getValue()} />
        ))}
      </>
    ),
  };
}
