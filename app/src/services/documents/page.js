const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template whose values stay text. Other `html` templates, alone or in arrays, nest in it. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((source, part, at) => source + sourceOf(values[at - 1]) + part));

/** In points. */
export const A4 = { width: 595, height: 842, margin: 36 };

// A phone has fonts of its own for every script; the browser is handed the app's under these names.
const STYLES = new Markup(`
  @page {
    size: A4;
    margin: ${A4.margin}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #6b7280; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10pt/1.55 'Noto Sans', 'Noto Sans Devanagari', 'Noto Sans Gujarati', 'Noto Sans Tamil',
      'Noto Sans Telugu', sans-serif;
    color: #111827;
    padding: 0 1pt;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1, h2, th, strong, .total { font-weight: 600; }
  h1 { font-size: 17pt; color: #243a75; }
  h2 { font-size: 12pt; }
  header { border-bottom: 1.5pt solid #3e60ab; padding-bottom: 8pt; }
  table { width: 100%; border-collapse: collapse; margin-top: 12pt; }
  thead { display: table-header-group; }
  tr, .boxes, .totals, .signature { break-inside: avoid; }
  th, td { border: 0.5pt solid #d1d5db; padding: 3pt 6pt; text-align: left; vertical-align: top; }
  th { background: #f0f4fc; color: #243a75; overflow-wrap: normal; }
  .number { text-align: right; }
  td.number, .nowrap { white-space: nowrap; }
  .wide { width: 100%; }
  .muted { color: #6b7280; font-size: 9pt; }
  .total { background: #f9fafb; break-before: avoid; }
  .boxes { display: flex; gap: 8pt; margin-top: 12pt; }
  .box { flex: 1; border: 0.5pt solid #d1d5db; border-radius: 6pt; padding: 6pt 9pt; }
  .totals { width: 50%; margin-left: auto; }
  .signature { margin-top: 40pt; text-align: right; }
`);

/** A whole A4 document, as the string that sharePdf takes. */
export const documentPage = ({ title, language, body }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          <style>
            ${STYLES}
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
