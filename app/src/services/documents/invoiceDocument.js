import { formatRupeesExact } from '@kirana/core/money';
import {
  billKindText,
  billNumberText,
  particularsOf,
  partiesOf,
  quantityText,
  taxRowsOf,
  totalInWords,
} from '../../i18n/billText';
import { documentPage, html } from './page';

const SIGNATURE_LINE = 'display: inline-block; width: 180pt; border-top: 0.5pt solid';

const rupees = (field) => (line) => formatRupeesExact(line[field]);
const withNote = (text, note) => html`${text}${note && html`<p class="muted">${note}</p>`}`;

// HSN and the GST rate stand under other cells, which leaves the names room beside lakhs.
function columnsOf({ isGst }, t) {
  const figure = (heading, cell) => ({ heading, cell, style: 'number' });
  const item = (line) =>
    withNote(line.nameSnapshot, isGst && line.hsnSnapshot && `HSN ${line.hsnSnapshot}`);
  const tax = (line) => withNote(formatRupeesExact(line.taxPaise), `${line.gstRatePct}%`);
  return [
    figure('#', (_line, index) => index + 1),
    { heading: t('invoice.item'), cell: item, style: 'wide' },
    figure(t('invoice.quantity'), (line) => quantityText(line.qty, line.unitSnapshot, t)),
    figure(t(isGst ? 'invoice.rateWithGst' : 'invoice.rate'), rupees('ratePaise')),
    isGst && figure(t('invoice.taxable'), rupees('taxablePaise')),
    isGst && figure('GST', tax),
    figure(t('invoice.amount'), rupees('totalPaise')),
  ].filter(Boolean);
}

function linesTable(bill, t) {
  const columns = columnsOf(bill, t);
  const headings = columns.map(({ heading, style }) => html`<th class="${style}">${heading}</th>`);
  const cellsOf = (line, index) =>
    columns.map(({ cell, style }) => html`<td class="${style}">${cell(line, index)}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bill.lines.map(
        (line, index) =>
          html`<tr>
            ${cellsOf(line, index)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

const partyBox = ({ role, name, details }) =>
  html`<div class="box">
    <p class="muted">${role}</p>
    <h2>${name}</h2>
    ${details.map((detail) => html`<p>${detail}</p>`)}
  </div>`;

const totalRow = ({ label, paise, style }) =>
  html`<tr class="${style}">
    <td>${label}</td>
    <td class="number">${formatRupeesExact(paise)}</td>
  </tr>`;

/** A tax invoice with the particulars of CGST Rule 46, or a bill of supply with no tax on it. */
export function invoiceHtml({ bill, t, language }) {
  const kind = billKindText(bill, t);
  const number = billNumberText(bill, t);
  const title = bill.status === 'cancelled' ? `${kind}: ${t('invoice.cancelled')}` : kind;
  const particulars = particularsOf(bill, t).map(
    ({ label, text }) =>
      html`<div class="box">
        <p class="muted">${label}</p>
        <p>${text}</p>
      </div>`,
  );
  const total = { label: t('invoice.total'), paise: bill.totalPaise, style: 'total' };

  const body = html`<header>
      <h1>${title}</h1>
      ${number && html`<p>${t('invoice.number')}: <strong>${number}</strong></p>`}
    </header>
    <div class="boxes">${partiesOf(bill, t).map(partyBox)}</div>
    <div class="boxes">${particulars}</div>
    ${linesTable(bill, t)}
    <div style="break-inside: avoid">
      <table class="totals">
        ${[...taxRowsOf(bill, t), total].map(totalRow)}
      </table>
      <div class="boxes">
        <div class="box">
          <p class="muted">${t('invoice.inWords')}</p>
          <p lang="en">${totalInWords(bill)}</p>
        </div>
      </div>
      <div class="signature">
        <span style="${SIGNATURE_LINE}">${t('invoice.signature')}</span>
        <h2>${bill.seller.name}</h2>
      </div>
    </div>`;
  return documentPage({ title, language, body });
}
