import type { Company, Formats, Order, OrderLine } from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';

import { type Addressee, letterhead } from './letterhead';

interface Receipt {
  company: Pick<Company, 'name'>;
  /** Missing when a download has since taken the customer off this phone. */
  customer: Addressee | undefined;
  order: Order;
}

const lineRow = (line: OrderLine, hasDiscounts: boolean, formats: Formats) =>
  html`<tr>
    <td>${line.productName} <span class="muted">${line.productCode}</span></td>
    <td class="figure">${formats.number(line.qty)}</td>
    <td class="figure">${formats.price(line.unitPrice)}</td>
    ${hasDiscounts && html`<td class="figure">${line.discountPct > 0 && formats.percent(line.discountPct / 100)}</td>`}
    <td class="figure">${formats.money(line.lineTotal)}</td>
  </tr>`;

export const receiptPage = ({ company, customer, order }: Receipt, formats: Formats): string => {
  const hasDiscounts = order.lines.some(({ discountPct }) => discountPct > 0);
  const head = letterhead({
    companyName: company.name,
    title: `Order ${order.number}`,
    customer: { ...customer, name: order.customerName },
    facts: [
      ['Date', formats.day(order.date)],
      ['Lines', formats.number(order.lines.length)],
    ],
  });

  return printPage(
    `Order ${order.number}`,
    html`${head}
      ${order.cancelReason !== null && html`<p class="danger"><strong>Cancelled.</strong> ${order.cancelReason}</p>`}
      <table>
        <thead>
          <tr>
            <th>Product</th>
            <th class="figure">Qty</th>
            <th class="figure">Price</th>
            ${hasDiscounts && html`<th class="figure">Discount</th>`}
            <th class="figure">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${order.lines.map((line) => lineRow(line, hasDiscounts, formats))}
        </tbody>
      </table>
      <table class="sum">
        <tr>
          <td>Subtotal</td>
          <td class="figure">${formats.money(order.subtotal)}</td>
        </tr>
        <tr>
          <td>Tax ${formats.percent(order.taxRate)}</td>
          <td class="figure">${formats.money(order.tax)}</td>
        </tr>
        <tr class="total">
          <td>Total</td>
          <td class="figure">${formats.money(order.total)}</td>
        </tr>
      </table>
      <p class="note muted">This confirms order ${order.number}. It is not an invoice.</p>`,
  );
};
