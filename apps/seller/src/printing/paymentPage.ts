import { type Company, onAccountOf, type StatedPayment } from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';
import { debtWords, paymentMethodWords, paymentStateWords, type Translator } from '@sfr/messages';

import type { Reader } from '../hooks/useLanguage';

import { type Addressee, letterhead } from './letterhead';
import { paymentPaperWords } from './paymentWords';

interface PaymentReceipt {
  company: Pick<Company, 'name'>;
  /** Missing when a download has since taken the customer off this phone. */
  customer: Addressee | undefined;
  sellerCode: string;
  payment: StatedPayment;
}

export const paymentTitle = ({ number }: StatedPayment, t: Translator): string =>
  t(paymentPaperWords.title, { number });

export const paymentPage = (
  { company, customer, sellerCode, payment }: PaymentReceipt,
  { t, formats }: Reader,
): string => {
  const { amount, method, reference, state } = payment;
  const title = paymentTitle(payment, t);
  const head = letterhead(
    {
      companyName: company.name,
      title,
      customer: { ...customer, name: payment.customerName },
      facts: [
        [t(paymentPaperWords.date), formats.moment(payment.createdAt)],
        [t(paymentPaperWords.seller), sellerCode],
      ],
    },
    t,
  );
  const how = [t(paymentMethodWords[method]), reference && t(paymentPaperWords.reference, { reference })];
  const onAccount = onAccountOf(payment);
  const stands = state === 'collected' || state === 'posted';
  const row = (label: string, share: number) =>
    html`<tr>
      <td>${label}</td>
      <td class="figure">${formats.money(share)}</td>
    </tr>`;

  return printPage(
    title,
    html`${head} ${!stands && html`<h2 class="danger">${t(paymentStateWords[state])}</h2>`}
      <h2>${t(paymentPaperWords.received)} ${formats.money(amount)}</h2>
      <p>${how.filter(Boolean).join(' · ')}</p>
      <table>
        <thead>
          <tr>
            <th>${t(paymentPaperWords.appliedTo)}</th>
            <th class="figure">${t(debtWords.amount)}</th>
          </tr>
        </thead>
        <tbody>
          ${payment.allocations.map(({ number, amount: share }) => row(t(paymentPaperWords.invoice, { number }), share))}
          ${onAccount > 0 && row(t(paymentPaperWords.onAccount), onAccount)}
          <tr class="total">
            <td>${t(paymentPaperWords.total)}</td>
            <td class="figure">${formats.money(amount)}</td>
          </tr>
        </tbody>
      </table>
      ${stands && html`<p class="note muted">${t(paymentPaperWords.note)} ${method !== 'cash' && t(paymentPaperWords.subjectToClearing)}</p>`}`,
    t.language,
  );
};
