import { formatMobile } from '@kirana/core/mobile';
import { formatRupeesExact } from '@kirana/core/money';
import { balanceText, formatDay } from '../../i18n/format.js';
import { documentPage, html } from './page.js';

/** Looks each text up once: a statement may have thousands of rows and few different days. */
function remembering(textOf) {
  const texts = new Map();
  return (key) => texts.get(key) ?? texts.set(key, textOf(key)).get(key);
}

const amountCell = (paise) => html`<td class="number">${paise && formatRupeesExact(paise)}</td>`;

function balanceCell(paise, word) {
  const advance = paise < 0 && html`<span class="muted">${word('advance')}</span> `;
  return html`<td class="number">${advance}${formatRupeesExact(Math.abs(paise))}</td>`;
}

function entryRow({ current, balancePaise, billNumber }, { word, day }) {
  const { type, amountPaise, date, note, billId } = current;
  return html`<tr>
    <td class="nowrap">${day(date)}</td>
    <td>${note ?? (billId && `${word('bill')} ${billNumber ?? ''}`.trim())}</td>
    ${amountCell(type === 'credit' && amountPaise)} ${amountCell(type === 'payment' && amountPaise)}
    ${balanceCell(balancePaise, word)}
  </tr>`;
}

const balanceRow = (label, paise, word) =>
  html`<tr class="total">
    <td colspan="4">${word(label)}</td>
    ${balanceCell(paise, word)}
  </tr>`;

function entriesTable(statement, { word, day }) {
  const noEntries = html`<tr>
    <td colspan="5" class="muted">${word('noEntries')}</td>
  </tr>`;
  const rows = statement.rows.map((row) => entryRow(row, { word, day }));
  return html`<table>
    <thead>
      <tr>
        <th>${word('date')}</th>
        <th class="wide">${word('note')}</th>
        ${['gave', 'got', 'balance'].map((name) => html`<th class="number nowrap">${word(name)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${balanceRow('opening', statement.openingPaise, word)} ${rows.length > 0 ? rows : noEntries}
      <tr class="total">
        <td colspan="2">${word('total')}</td>
        <td class="number">${formatRupeesExact(statement.gavePaise)}</td>
        <td class="number">${formatRupeesExact(statement.gotPaise)}</td>
        <td></td>
      </tr>
      ${balanceRow('closing', statement.closingPaise, word)}
    </tbody>
  </table>`;
}

/** The printable form of what core's `statementOf` gives. */
export function statementHtml({ shop, customer, statement, t, language }) {
  const word = remembering((name) => t(`documents.${name}`));
  const day = remembering((date) => formatDay(date, t, { year: true }));
  const { from, to, closingPaise } = statement;
  return documentPage({
    title: `${word('statement')} – ${customer.name}`,
    language,
    body: html`
      <header>
        <h1>${shop.name}</h1>
        <p class="muted">${shop.address}</p>
      </header>
      <div class="boxes">
        <div class="box">
          <p class="muted">${word('customer')}</p>
          <h2>${customer.name}</h2>
          <p>${customer.phone && formatMobile(customer.phone)}</p>
        </div>
        <div class="box">
          <p class="muted">${word('statement')}</p>
          <h2>${balanceText(closingPaise, t, formatRupeesExact)}</h2>
          <p>${day(from)} – ${day(to)}</p>
        </div>
      </div>
      ${entriesTable(statement, { word, day })}
    `,
  });
}
