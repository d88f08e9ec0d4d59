import { type AgedDocument, bandsOf, type Debt, sortDocuments, standingOf, subtractAmounts } from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';
import { debtWords, documentKindWords, type Translator } from '@sfr/messages';
import type { Collecting, Statement } from '@sfr/offline';

import type { Reader } from '../hooks/useLanguage';

import { letterhead } from './letterhead';
import { statementWords } from './statementWords';

// Seven columns must fit a portrait page even with nine-digit amounts.
const STYLE = html`<style>
  .ageing {
    font-size: 8.5pt;
  }
  .documents {
    margin-top: 16pt;
    font-size: 8.5pt;
  }
  .documents th {
    width: 12%;
  }
  .documents th:first-child {
    width: 28%;
  }
  .documents th,
  .documents td {
    padding: 2.5pt 3pt;
  }
  .headline {
    font-size: 15pt;
  }
  .headline > span {
    margin-right: 18pt;
    white-space: nowrap;
  }
</style>`;

const headline = (debt: Debt, { t, formats: { money } }: Reader) => {
  const standing = standingOf(debt);
  if (standing === 'inCredit')
    return html`<span>${t(debtWords.inCredit)} <strong>${money(Math.abs(debt.total))}</strong></span>`;
  return html`<span>${t(debtWords.totalDue)} <strong>${money(debt.total)}</strong></span>
    ${standing === 'overdue' && html`<span class="danger">${t(debtWords.overdue)} <strong>${money(debt.overdue)}</strong></span>`}`;
};

const ageingTable = ({ debt, company }: Statement, { t, formats: { money } }: Reader) => {
  const bands = bandsOf(debt, company.ageingEdges);
  return html`<table class="ageing">
    <tr>
      ${bands.map(({ label }) => html`<th class="figure">${t(label)}</th>`)}
    </tr>
    <tr>
      ${bands.map(({ amount }) => html`<td class="figure">${money(amount)}</td>`)}
    </tr>
  </table>`;
};

const documentRow = (
  document: AgedDocument,
  { collectedOn, disputeOn }: Collecting,
  { t, formats: { day, money } }: Reader,
) =>
  html`<tr>
    <td>
      <span class="muted">${t(documentKindWords[document.kind])}</span> ${document.number}
      ${collectedOn.has(document.id) && html`<br />${t(statementWords.collected, { amount: collectedOn.get(document.id) ?? 0 })}`}
      ${disputeOn.get(document.id)?.answer === null && html`<br />${t(statementWords.disputed)}`}
    </td>
    <td class="day">${document.issueDate !== null && day(document.issueDate)}</td>
    <td class="day">${document.dueDate !== null && day(document.dueDate)}</td>
    <td class="figure danger">${document.daysOverdue > 0 && document.daysOverdue}</td>
    <td class="figure">${document.amount !== null && money(document.amount)}</td>
    <td class="figure">${document.paid ? money(document.paid) : ''}</td>
    <td class="figure">${money(document.balance)}</td>
  </tr>`;

const documentTable = ({ documents, debt, collecting }: Statement, { t, formats }: Reader) =>
  html`<table class="documents">
    <thead>
      <tr>
        <th>${t(statementWords.document)}</th>
        <th>${t(debtWords.issued)}</th>
        <th>${t(debtWords.due)}</th>
        <th class="figure">${t(debtWords.daysOverdue)}</th>
        <th class="figure">${t(debtWords.amount)}</th>
        <th class="figure">${t(debtWords.paid)}</th>
        <th class="figure">${t(debtWords.balance)}</th>
      </tr>
    </thead>
    <tbody>
      ${sortDocuments(documents, 'due').map((document) => documentRow(document, collecting, { t, formats }))}
      <tr class="total">
        <td colspan="6">${t(debtWords.accountBalance)}</td>
        <td class="figure">${formats.money(debt.total)}</td>
      </tr>
      ${
        collecting.collected > 0 &&
        html`<tr>
            <td colspan="6">${t(debtWords.collected)}</td>
            <td class="figure">${formats.money(0 - collecting.collected)}</td>
          </tr>
          <tr class="total">
            <td colspan="6">${t(statementWords.afterCollected)}</td>
            <td class="figure">${formats.money(subtractAmounts(debt.total, collecting.collected))}</td>
          </tr>`
      }
    </tbody>
  </table>`;

export const statementTitle = ({ customer, today }: Statement, t: Translator): string =>
  t(statementWords.fileName, { day: today, customer: customer.name });

/** For the customer's eyes, so the credit limit is not on it. */
export const statementPage = (statement: Statement, reader: Reader): string => {
  const { t, formats } = reader;
  const { company, customer, debt, documents, freshness, today } = statement;
  const balancesAsOf = freshness.asOf === null ? formats.moment(freshness.syncedAt) : formats.day(freshness.asOf);
  const head = letterhead(
    {
      companyName: company.name,
      title: t(statementWords.title),
      customer,
      facts: [
        [t(statementWords.date), formats.day(today)],
        [t(statementWords.balancesAsOf), balancesAsOf],
        [t(statementWords.lastSync), formats.moment(freshness.syncedAt)],
      ],
    },
    t,
  );

  return printPage(
    statementTitle(statement, t),
    html`${STYLE}${head}
      <p class="headline">${headline(debt, reader)}</p>
      ${ageingTable(statement, reader)}
      ${documents.length > 0 || statement.collecting.collected > 0 ? documentTable(statement, reader) : html`<p class="note">${t(statementWords.noDocuments)}</p>`}
      <p class="note muted">${t(statementWords.note, { asOf: balancesAsOf, today })}</p>`,
    t.language,
  );
};
