import { escape } from 'html-escaper';

const STYLE = `
  @page { margin: 12mm }
  body { font: 11pt/1.35 system-ui, sans-serif; color: #000; margin: 0 }
  h1 { font-size: 18pt; margin: 0 }
  h2 { font-size: 13pt; margin: 12pt 0 4pt }
  p { margin: 0; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { border-bottom: 1px solid #999; padding: 4pt 6pt; text-align: left; vertical-align: top }
  tr { break-inside: avoid }
  .line { display: flex; gap: 8pt }
  .line > :first-child { flex: 1 }
  .line > b { white-space: nowrap }
  .load { max-width: 110mm }
  .note { font-style: italic; white-space: pre-wrap }
  .total { width: 26mm; text-align: right }
  .done { width: 11mm; text-align: center }
  .box { display: inline-block; width: 11pt; height: 11pt; border: 1px solid }`;

const MARKUP = Symbol('markup');

function markupOf(value) {
  if (Array.isArray(value)) return value.map(markupOf).join('');
  return value ? (value[MARKUP] ?? escape(value)) : '';
}

/** Escapes whatever is put into it, except what it made itself. */
const markup = (parts, ...values) => ({
  [MARKUP]: parts.map((part, index) => part + markupOf(values[index])).join(''),
});

const paragraph = (text) => text && markup`<p>${text}</p>`;

const lineRow = ({ name, amount, remark }) =>
  markup`<p class="line"><span>${name}</span> ${remark && markup`<span>${remark}</span>`} <b>${amount}</b></p>`;

const stopRow = ({ title, area, phone, state, lines, note, total }) => markup`
  <tr>
    <td><p><b>${title}</b></p>${[area, phone, state].map(paragraph)}</td>
    <td>${lines.map(lineRow)}${note && markup`<p class="note">${note}</p>`}</td>
    <td class="total">${total}</td>
    <td class="done"><span class="box"></span></td>
  </tr>`;

/** A RoundSheet as a whole HTML page, for paper. */
export const sheetPage = ({ title, details, stops, load }) =>
  markupOf(markup`<!doctype html>
    <html>
      <head><meta charset="utf-8"><title>${title}</title><style>${{ [MARKUP]: STYLE }}</style></head>
      <body>
        <h1>${title}</h1>${details.map(paragraph)}
        <h2>Load</h2>
        <div class="load">${load.map(lineRow)}</div>
        <h2>Stops</h2>
        <table>
          <thead><tr><th>Shop</th><th>Order</th><th class="total">Amount</th><th class="done">Done</th></tr></thead>
          <tbody>${stops.map(stopRow)}</tbody>
        </table>
      </body>
    </html>`);
