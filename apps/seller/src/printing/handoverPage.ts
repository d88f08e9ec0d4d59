import type { Company } from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';
import { debtWords, paymentMethodWords, paymentStateWords } from '@sfr/messages';
import type { Handover, OwnPayment } from '@sfr/offline';

import type { Reader } from '../hooks/useLanguage';

import { paymentPaperWords } from './paymentWords';

const STYLE = html`<style>
  .sums {
    width: auto;
    min-width: 45%;
    margin: 12pt 0 0 auto;
    break-inside: avoid;
  }
  .signatures {
    display: flex;
    gap: 36pt;
    margin-top: 48pt;
    break-inside: avoid;
  }
  .signatures p {
    flex: 1;
    border-top: 0.5pt solid;
  }
</style>`;

/** A voided receipt is listed without its amount, so that the cashier finds no number missing. */
const receiptRow = ({ number, customerName, method, reference, amount, state }: OwnPayment, { t, formats }: Reader) =>
  html`<tr>
    <td class="day">${number}</td>
    <td>${customerName}</td>
    <td>${t(paymentMethodWords[method])} <span class="muted">${reference}</span></td>
    <td class="figure">${state === 'voided' ? t(paymentStateWords.voided) : formats.money(amount)}</td>
  </tr>`;

interface HandoverSheet {
  company: Pick<Company, 'name'>;
  sellerCode: string;
  handover: Handover;
}

export const handoverPage = ({ company, sellerCode, handover }: HandoverSheet, reader: Reader): string => {
  const { t, formats } = reader;
  const title = t(paymentPaperWords.handover);
  return printPage(
    title,
    html`${STYLE}
      <h1>${title}</h1>
      <p class="muted">${company.name} · ${t(paymentPaperWords.seller)} ${sellerCode} · ${formats.day(handover.day)}</p>
      <table>
        <thead>
          <tr>
            <th>${t(paymentPaperWords.receipt)}</th>
            <th>${t(paymentPaperWords.customer)}</th>
            <th>${t(paymentPaperWords.method)}</th>
            <th class="figure">${t(debtWords.amount)}</th>
          </tr>
        </thead>
        <tbody>
          ${handover.payments.map((payment) => receiptRow(payment, reader))}
        </tbody>
      </table>
      <table class="sums">
        ${handover.byMethod.map(
          ({ method, count, amount }) =>
            html`<tr>
              <td>${t(paymentMethodWords[method])} (${formats.number(count)})</td>
              <td class="figure">${formats.money(amount)}</td>
            </tr>`,
        )}
        <tr class="total">
          <td>${t(paymentPaperWords.total)}</td>
          <td class="figure">${formats.money(handover.total)}</td>
        </tr>
      </table>
      <div class="signatures">
        <p>${t(paymentPaperWords.handedBy)}</p>
        <p>${t(paymentPaperWords.receivedBy)}</p>
      </div>`,
    t.language,
  );
};
