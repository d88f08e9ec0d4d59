import { type OrderLine, soleRateOf } from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';

import type { Reader } from '../hooks';

import { letterhead } from './letterhead';
import { casesOf, factsOf, type Receipt, sumsOf } from './receipt';
import { receiptWords } from './words';

export const receiptPage = ({ company, customer, order }: Receipt, reader: Reader): string => {
  const { t, formats } = reader;
  const title = t(receiptWords.title, { number: order.number });
  const hasDiscounts = order.lines.some(({ discountPct }) => discountPct > 0);
  const hasSeveralRates = soleRateOf(order.lines) === null;
  const head = letterhead(
    {
      companyName: company.name,
      title,
      customer: { ...customer, name: order.customerName },
      facts: [...factsOf(order, reader), [t(receiptWords.lines), formats.number(order.lines.length)]],
    },
    t,
  );

  const lineRow = (line: OrderLine) =>
    html`<tr>
      <td>${line.productName} <span class="muted">${line.productCode}</span></td>
      <td class="figure">
        ${formats.number(line.qty)}
        <div class="muted">${casesOf(line, reader)}</div>
      </td>
      <td class="figure">${formats.price(line.unitPrice)}</td>
      ${hasDiscounts && html`<td class="figure">${line.discountPct > 0 && formats.percent(line.discountPct / 100)}</td>`}
      ${hasSeveralRates && html`<td class="figure">${formats.percent(line.taxRate)}</td>`}
      <td class="figure">${formats.money(line.lineTotal)}</td>
    </tr>`;

  return printPage(
    title,
    html`${head}
      ${order.cancelReason !== null && html`<p class="danger"><strong>${t(receiptWords.cancelled)}</strong> ${order.cancelReason}</p>`}
      <table>
        <thead>
          <tr>
            <th>${t(receiptWords.product)}</th>
            <th class="figure">${t(receiptWords.qty)}</th>
            <th class="figure">${t(receiptWords.price)}</th>
            ${hasDiscounts && html`<th class="figure">${t(receiptWords.discount)}</th>`}
            ${hasSeveralRates && html`<th class="figure">${t(receiptWords.taxRate)}</th>`}
            <th class="figure">${t(receiptWords.amount)}</th>
          </tr>
        </thead>
        <tbody>
          ${order.lines.map(lineRow)}
        </tbody>
      </table>
      <table class="sum">
        ${sumsOf(order, reader).map(
          ([label, value]) =>
            html`<tr>
              <td>${label}</td>
              <td class="figure">${value}</td>
            </tr>`,
        )}
        <tr class="total">
          <td>${t(receiptWords.total)}</td>
          <td class="figure">${formats.money(order.total)}</td>
        </tr>
      </table>
      ${order.note !== null && html`<p class="note"><span class="muted">${t(receiptWords.note)}</span> ${order.note}</p>`}
      <p class="note muted">${t(receiptWords.noInvoice, { number: order.number })}</p>`,
    t.language,
  );
};
