import Mustache from 'mustache';
import type { Language } from '@/domain/language';
import { themes } from '@/theme/colors';

/** Every value is plain text. */
export interface MailContent {
  language: Language;
  senderName: string;
  title: string;
  paragraphs: string[];
  rows?: { label: string; value: string; isEmphasised?: boolean }[];
  action?: { label: string; url: string };
  footerLines: string[];
}

// Mail clients need tables and inline styles.
const HTML_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>{{title}}</title></head>
<body style="margin:0;padding:24px 12px;background:{{colors.background}};color:{{colors.text}};font:15px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" width="100%" style="max-width:520px" cellspacing="0">
<tr><td style="padding:28px;background:{{colors.card}};border:1px solid {{colors.border}};border-radius:16px">
<p style="margin:0;color:{{colors.primary}};font-size:12px;font-weight:600;letter-spacing:.06em;text-transform:uppercase">{{senderName}}</p>
<h1 style="margin:4px 0 12px;font-size:26px;line-height:1.2">{{title}}</h1>
{{#paragraphs}}<p style="margin:0 0 16px">{{.}}</p>{{/paragraphs}}
<table role="presentation" width="100%" cellspacing="0">
{{#rows}}<tr style="{{#isEmphasised}}font-size:18px;font-weight:700{{/isEmphasised}}">
<td style="padding:10px 12px 10px 0;border-top:1px solid {{colors.border}};{{^isEmphasised}}color:{{colors.muted}}{{/isEmphasised}}">{{label}}</td>
<td align="right" style="padding:10px 0;border-top:1px solid {{colors.border}}">{{value}}</td>
</tr>{{/rows}}
</table>
{{#action}}<p style="margin:16px 0 0"><a href="{{url}}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:{{colors.primary}};color:{{colors.onPrimary}};font-weight:600;text-decoration:none">{{label}}</a></p>{{/action}}
</td></tr>
<tr><td align="center" style="padding:16px;color:{{colors.muted}};font-size:13px">{{#footerLines}}{{.}}<br>{{/footerLines}}</td></tr>
</table>
</body>
</html>`;

function renderText({ title, paragraphs, rows = [], action, footerLines }: MailContent): string {
  return [
    title,
    ...paragraphs,
    rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footerLines.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The two bodies of a message. Mustache escapes every value. */
export function renderMail(content: MailContent): { text: string; html: string } {
  const html = Mustache.render(HTML_TEMPLATE, { ...content, colors: themes.light.colors });
  return { text: renderText(content), html };
}
