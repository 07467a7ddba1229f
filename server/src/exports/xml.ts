import { XMLBuilder } from 'fast-xml-parser';

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
});

/** Keys that start with "@" are attributes. `prolog` goes between the declaration and the root. */
export function serializeXml(root: object, prolog = ''): string {
  // A parser would turn a literal CRLF in a value into LF.
  const elements = builder.build(root).replaceAll('\r\n', '&#xD;&#xA;');
  return `<?xml version="1.0" encoding="UTF-8"?>\n${prolog}${elements}`;
}
