/** The development console: the preview in a device frame, beside a panel for each simulator. */
import type { Backend } from '@/dev/backend/backend';
import { buildAppUrl } from '@/dev/browser/app-url';
import { createCardTerminalPanel } from './panels/card-terminal';
import { createFaultsPanel } from './panels/faults';
import { createInboxPanel } from './panels/inbox';
import { createLoginsPanel } from './panels/logins';
import { createPaperRollPanel } from './panels/paper-roll';
import { createShopPanel } from './panels/shop';
import { serveConsole, type RunningConsole } from './server';

export interface ConsoleOptions {
  backend: Backend;
  previewUrl: string;
  port?: number;
}

export function startConsole({
  backend,
  previewUrl,
  port,
}: ConsoleOptions): Promise<RunningConsole> {
  const panels = [
    createPaperRollPanel(backend.printer),
    createLoginsPanel(),
    createFaultsPanel(backend),
    createCardTerminalPanel(backend.cardTerminal),
    createShopPanel(backend.shop),
    createInboxPanel(backend.mail),
  ];
  return serveConsole(buildAppUrl(previewUrl, backend), panels, port);
}
