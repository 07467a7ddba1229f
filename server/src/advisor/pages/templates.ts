/** Mustache templates. Only `styles`, which holds no user input, is inserted without escaping. */

const DOCUMENT_START = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,">
<title>{{title}} · {{siteName}}</title>
<style>{{{styles}}}</style>
</head>`;

const MARK = `<span class="mark" aria-hidden="true">
<svg width="24" height="24" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">
<rect x="3" y="4" width="18" height="5" rx="1.5"/><path d="M5 9v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4"/>
</svg>
</span>`;

const TABLE = `<section>
{{#caption}}<h2 class="label">{{.}}</h2>{{/caption}}
<div class="card">
{{#rows.length}}<table>
<thead><tr>{{#columns}}<th scope="col" class="{{#isNumeric}}numeric{{/isNumeric}}">{{label}}</th>{{/columns}}</tr></thead>
<tbody>{{#rows}}<tr>{{#cells}}
<td data-label="{{label}}" class="{{#isNumeric}}numeric{{/isNumeric}} {{#url}}action{{/url}}">
{{#url}}<a class="button" href="{{.}}">{{text}}</a>{{/url}}{{^url}}{{text}}{{/url}}
{{#note}}<small>{{.}}</small>{{/note}}{{#checksum}}<code>{{.}}</code>{{/checksum}}
</td>{{/cells}}</tr>{{/rows}}</tbody>
</table>{{/rows.length}}
{{^rows}}<p class="empty muted">{{emptyText}}</p>{{/rows}}
</div>
</section>`;

export const PAGE_TEMPLATE = `${DOCUMENT_START}
<body>
<header><div class="column">
${MARK}
<p><strong>{{siteName}}</strong><small>{{words.validity}}</small></p>
<nav class="tabs">{{#tabs}}<a href="{{tabUrl}}" {{#isCurrent}}aria-current="page"{{/isCurrent}}>{{label}}</a>{{/tabs}}</nav>
</div></header>
<main class="column">
<div class="heading">
<div><h1>{{title}}</h1><p class="muted">{{description}}</p></div>
{{#hasDateFilter}}<form>
<label><span class="label">{{words.from}}</span><input type="date" name="from" value="{{query.from}}" max="9999-12-31"></label>
<label><span class="label">{{words.to}}</span><input type="date" name="to" value="{{query.to}}" max="9999-12-31"></label>
<button class="button">{{words.filter}}</button>
</form>{{/hasDateFilter}}
</div>
{{#figures.length}}<dl class="figures">{{#figures}}<div class="card"><dt class="label">{{label}}</dt><dd>{{value}}</dd></div>{{/figures}}</dl>{{/figures.length}}
{{#summaries.length}}<div class="summaries">{{#summaries}}${TABLE}{{/summaries}}</div>{{/summaries.length}}
<div class="rows">{{#table}}${TABLE}{{/table}}</div>
{{#pageLinks}}<nav class="pages">
<span>{{#previousUrl}}<a class="button" rel="prev" href="{{.}}">{{words.previous}}</a>{{/previousUrl}}</span>
<span class="muted">{{words.page}}</span>
<span>{{#nextUrl}}<a class="button" rel="next" href="{{.}}">{{words.next}}</a>{{/nextUrl}}</span>
</nav>{{/pageLinks}}
</main>
<footer class="column">{{words.logNotice}}</footer>
</body>
</html>`;

export const NOTICE_TEMPLATE = `${DOCUMENT_START}
<body class="column">
<main class="card notice">
${MARK}
<h1>{{title}}</h1>
<p class="muted">{{message}}</p>
</main>
</body>
</html>`;
