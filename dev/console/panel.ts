import type { ReactElement } from 'react';

/** The fields of the submitted form, with the name and value of the pressed button. */
export type ActionFields = Record<string, string | undefined>;

/** Returns the message to show, if any. A thrown error's message shows as a failure. */
export type PanelAction = (fields: ActionFields) => Promise<string | void> | string | void;

/**
 * One card of the console. The server renders it several times a second and sends it to the page
 * when its markup has changed. `<form data-action="name">` submits to `actions.name`.
 */
export interface ConsolePanel {
  id: string;
  title: string;
  /** `output` is the column beside the device; `controls` is the one at the right. */
  column: 'output' | 'controls';
  render(): ReactElement;
  actions?: Record<string, PanelAction>;
}
