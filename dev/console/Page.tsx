import type { ReactElement } from 'react';
import { DEVICES } from '@/dev/browser/devices';
import { themes, type ColorScheme } from '@/theme/colors';
import type { ConsolePanel } from './panel';

interface PageProps {
  /** The preview's address with its query parameters. */
  appUrl: string;
  panels: ConsolePanel[];
}

const VIEW_OPTIONS = {
  device: { phone: 'Phone', tablet: 'Tablet', small: 'Small phone' },
  scheme: { light: 'Light', dark: 'Dark' },
  language: { en: 'English', de: 'Deutsch' },
};

function renderColorVariables(scheme: ColorScheme): string {
  const variables = Object.entries(themes[scheme].colors).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  return `[data-scheme='${scheme}'] { color-scheme: ${scheme}; ${variables.join(' ')} }`;
}

function ViewOptions(): ReactElement {
  return (
    <form id="view-options">
      {Object.entries(VIEW_OPTIONS).map(([name, options]) => (
        <span key={name} className="segments" role="radiogroup" aria-label={name}>
          {Object.entries(options).map(([value, label], index) => (
            <label key={value}>
              <input type="radio" name={name} value={value} defaultChecked={index === 0} />
              {label}
            </label>
          ))}
        </span>
      ))}
    </form>
  );
}

function PanelColumn({
  panels,
  column,
}: {
  panels: ConsolePanel[];
  column: ConsolePanel['column'];
}): ReactElement {
  return (
    <div className={`column ${column}`}>
      {panels
        .filter((panel) => panel.column === column)
        .map(({ id, title }) => (
          <section key={id} aria-label={title}>
            <h2>{title}</h2>
            <div className="panel" id={id} />
          </section>
        ))}
    </div>
  );
}

/** The console's frame. public/console.js fills the panels and applies the view options. */
export function Page({ appUrl, panels }: PageProps): ReactElement {
  return (
    <html lang="en" data-scheme="light">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Foyer development console</title>
        <link rel="icon" href="/assets/splash-icon.png" />
        <link rel="stylesheet" href="/layout.css" />
        <link rel="stylesheet" href="/panels.css" />
        <style>{renderColorVariables('light') + renderColorVariables('dark')}</style>
        <script type="module" src="/console.js" />
      </head>
      <body>
        <header>
          <img src="/assets/icon.png" alt="" />
          <h1>
            Foyer <small>Development console</small>
          </h1>
          <ViewOptions />
        </header>
        <main>
          <div id="stage" data-app-url={appUrl} data-devices={JSON.stringify(DEVICES)}>
            <div id="device">
              <iframe title="Foyer" allow="camera; screen-wake-lock" />
            </div>
          </div>
          <aside>
            <PanelColumn panels={panels} column="output" />
            <PanelColumn panels={panels} column="controls" />
          </aside>
        </main>
        <output id="message" hidden />
      </body>
    </html>
  );
}
