import { BRAND_GRADIENT, ON_BRAND_COLOR, type Theme, themes } from '@/theme/colors';
import { maxWidths, MIN_TOUCH_SIZE, radii, spacing, TABLET_MIN_WIDTH } from '@/theme/layout';

const { xs, sm, md, lg, xl, xxl } = spacing;

function declareColors({ scheme, colors, tones }: Theme): string {
  const values = { ...colors, tint: tones.primary.tint, onTint: tones.primary.text };
  const declarations = Object.entries(values).map(([name, value]) => `--${name}: ${value};`);
  return `:root { color-scheme: ${scheme}; ${declarations.join(' ')} }`;
}

export const STYLES = `
${declareColors(themes.light)}
@media screen and (prefers-color-scheme: dark) { ${declareColors(themes.dark)} }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 15px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 26px; line-height: 1.2; font-weight: 600; letter-spacing: -.02em; }
strong { font-weight: 600; }
small, code, footer { display: block; color: var(--muted); font-size: 13px; font-weight: 400; }
code { max-width: 34ch; font: 11px/1.4 ui-monospace, Menlo, Consolas, monospace; user-select: all; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.column { max-width: 1080px; margin: auto; padding: ${lg}px; }
.card { background: var(--card); border: 1px solid var(--border); border-radius: ${radii.card}px; }
.label { color: var(--muted); font-size: 12px; font-weight: 600; letter-spacing: .05em; text-transform: uppercase; }
.muted { color: var(--muted); }

header { background: var(--card); border-bottom: 1px solid var(--border); }
header .column { display: flex; flex-wrap: wrap; align-items: center; gap: ${md}px; padding-block: ${md}px; }
header p { flex: 1 1 200px; }
header strong { font-size: 18px; }
.mark { display: grid; place-items: center; width: 44px; height: 44px; border-radius: ${radii.control}px; background: linear-gradient(135deg, ${BRAND_GRADIENT.join(',')}); color: ${ON_BRAND_COLOR}; }
.tabs { display: flex; gap: ${xs}px; }
.button, .tabs a { display: inline-flex; align-items: center; justify-content: center; min-height: ${MIN_TOUCH_SIZE}px; padding: 0 ${lg}px; border: 0; border-radius: ${radii.control}px; color: var(--muted); font: inherit; font-weight: 600; text-decoration: none; white-space: nowrap; cursor: pointer; }
.button, .tabs [aria-current] { background: var(--tint); color: var(--onTint); }
.button:hover, .button:active { background: var(--primary); color: var(--onPrimary); }

main { display: grid; grid-template-columns: minmax(0, 1fr); gap: ${xl}px; }
.heading { display: flex; flex-wrap: wrap; align-items: end; gap: ${lg}px ${xxl}px; margin-top: ${sm}px; }
.heading > div { flex: 1 1 320px; }
.heading p { margin-top: ${xs}px; }
form { display: flex; align-items: end; gap: ${sm}px; }
form label { flex: 1 1 140px; }
input { display: block; width: 100%; height: ${MIN_TOUCH_SIZE}px; margin-top: ${xs}px; padding: 0 ${sm}px; border: 1px solid var(--border); border-radius: ${radii.control}px; background: var(--card); color: inherit; font: inherit; }
.figures { display: grid; grid-template-columns: repeat(auto-fit, minmax(130px, 1fr)); gap: ${md}px; }
.figures > div { padding: ${lg}px; }
.figures > :first-child { border: 0; background: linear-gradient(135deg, ${BRAND_GRADIENT.join(',')}); --muted: ${ON_BRAND_COLOR}; color: ${ON_BRAND_COLOR}; }
.figures dd { font-size: clamp(18px, 5vw, 26px); font-weight: 600; font-variant-numeric: tabular-nums; }
.summaries { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr)); gap: ${xl}px ${md}px; }
h2 { margin-bottom: ${sm}px; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: ${md}px ${lg}px; text-align: left; }
th { color: var(--muted); font-size: 13px; font-weight: 400; overflow-wrap: normal; }
tbody tr { border-top: 1px solid var(--border); }
td:first-child { font-weight: 600; }
.numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.empty { padding: ${xxl}px ${lg}px; text-align: center; }
.pages { display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; }
.pages > :last-child { text-align: right; }
footer { text-align: center; }
.notice { justify-items: center; gap: ${md}px; max-width: ${maxWidths.narrow}px; margin: 15vh auto 0; padding: ${xxl}px ${xl}px; text-align: center; }

@media screen and (max-width: ${TABLET_MIN_WIDTH - 1}px) {
  form { flex: 1 1 100%; flex-wrap: wrap; }
  .tabs, form .button { flex: 1 1 100%; }
  .tabs a { flex: 1; }
  .summaries :is(th, td) { padding-inline: ${md}px 0; }
  .summaries :is(th, td):last-child { padding-right: ${md}px; }
  .rows thead { position: absolute; clip-path: inset(50%); width: 1px; overflow: hidden; }
  .rows tbody tr { display: grid; grid-template-columns: 1fr 1fr; gap: ${sm}px ${md}px; padding: ${lg}px; }
  .rows tbody tr:first-child { border-top: 0; }
  .rows td { padding: 0; text-align: left; }
  .rows td:first-child, .rows td.action { grid-column: 1 / -1; }
  .rows td:not(:first-child, .action)::before { content: attr(data-label); display: block; color: var(--muted); font-size: 12px; }
  .rows .button { width: 100%; }
}
@media print { nav, form, .button { display: none; } }
`;
