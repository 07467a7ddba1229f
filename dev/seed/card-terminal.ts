import type { Backend } from '@/dev/backend/backend';
import type { CardTerminalSimulator } from '@/dev/simulators/card-terminal';
import { updateCardSettings } from '@/server/src/card-terminal/settings';

/** Pairs `terminal` with the register. A device that is already bound reads it at its next sync. */
export function seedCardTerminal(
  backend: Backend,
  organisationId: string,
  registerId: string,
  { settings }: CardTerminalSimulator = backend.cardTerminal,
): Promise<void> {
  const actor = { organisationId, cashier: null };
  return updateCardSettings(backend.context, actor, registerId, { terminal: settings });
}
