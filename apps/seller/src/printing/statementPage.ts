import {
  type AgedDocument,
  bandsOf,
  type Debt,
  DOCUMENT_KIND_LABELS,
  type Formats,
  sortDocuments,
  standingOf,
} from '@sfr/domain';
import { html, printPage } from '@sfr/exchange/portable';
import type { Statement } from '@sfr/offline';

import { letterhead } from './letterhead';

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

const headline = (debt: Debt, { money }: Formats) => {
  const standing = standingOf(debt);
  if (standing === 'inCredit') return html`<span>In credit <strong>${money(Math.abs(debt.total))}</strong></span>`;
  return html`<span>Total due <strong>${money(debt.total)}</strong></span>
    ${standing === 'overdue' && html`<span class="danger">Overdue <strong>${money(debt.overdue)}</strong></span>`}`;
};

const ageingTable = ({ debt, company }: Statement, { money }: Formats) => {
  const bands = bandsOf(debt, company.ageingEdges);
  return html`<table class="ageing">
    <tr>
      ${bands.map(({ label }) => html`<th class="figure">${label}</th>`)}
    </tr>
    <tr>
      ${bands.map(({ amount }) => html`<td class="figure">${money(amount)}</td>`)}
    </tr>
  </table>`;
};

const documentRow = (document: AgedDocument, { day, money }: Formats) =>
  html`<tr>
    <td><span class="muted">${DOCUMENT_KIND_LABELS[document.kind]}</span> ${document.number}</td>
    <td class="day">${document.issueDate !== null && day(document.issueDate)}</td>
    <td class="day">${document.dueDate !== null && day(document.dueDate)}</td>
    <td class="figure danger">${document.daysOverdue > 0 && document.daysOverdue}</td>
    <td class="figure">${document.amount !== null && money(document.amount)}</td>
    <td class="figure">${document.paid ? money(document.paid) : ''}</td>
    <td class="figure">${money(document.balance)}</td>
  </tr>`;

const documentTable = ({ documents, debt }: Statement, formats: Formats) =>
  html`<table class="documents">
    <thead>
      <tr>
        <th>Document</th>
        <th>Issued</th>
        <th>Due</th>
        <th class="figure">Days overdue</th>
        <th class="figure">Amount</th>
        <th class="figure">Paid</th>
        <th class="figure">Balance</th>
      </tr>
    </thead>
    <tbody>
      ${sortDocuments(documents, 'due').map((document) => documentRow(document, formats))}
      <tr class="total">
        <td colspan="6">Balance of the account</td>
        <td class="figure">${formats.money(debt.total)}</td>
      </tr>
    </tbody>
  </table>`;

export const statementTitle = ({ customer, today }: Statement): string => `Statement ${today} ${customer.name}`;

/** For the customer's eyes, so the credit limit is not on it. */
export const statementPage = (statement: Statement, formats: Formats): string => {
  const { company, customer, debt, documents, freshness, today } = statement;
  const balancesAsOf = freshness.asOf === null ? formats.moment(freshness.syncedAt) : formats.day(freshness.asOf);
  const head = letterhead({
    companyName: company.name,
    title: 'Statement of account',
    customer,
    facts: [
      ['Date', formats.day(today)],
      ['Balances as of', balancesAsOf],
      ['Last sync', formats.moment(freshness.syncedAt)],
    ],
  });

  return printPage(
    statementTitle(statement),
    html`${STYLE}${head}
      <p class="headline">${headline(debt, formats)}</p>
      ${ageingTable(statement, formats)}
      ${documents.length > 0 ? documentTable(statement, formats) : html`<p class="note">No open documents.</p>`}
      <p class="note muted">
        Payments and invoices entered after ${balancesAsOf} are not shown. Days overdue are counted to
        ${formats.day(today)}.
      </p>`,
  );
};
