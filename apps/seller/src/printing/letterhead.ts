import type { Customer } from '@sfr/domain';
import { html, type Html } from '@sfr/exchange/portable';
import type { Translator } from '@sfr/messages';

import { letterheadWords } from './words';

export type Addressee = Pick<Customer, 'name'> & Partial<Pick<Customer, 'code' | 'taxId' | 'address' | 'area'>>;

interface Letterhead {
  companyName: string;
  title: string;
  customer: Addressee;
  /** Labelled values at the right, such as the date. */
  facts: [label: string, value: string][];
}

const STYLE = html`<style>
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt system-ui,
        sans-serif;
    }
  }
  .sides {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 24pt;
    margin-bottom: 10pt;
  }
  .masthead {
    padding-bottom: 6pt;
    border-bottom: 2pt solid #18435a;
  }
  .sides > :last-child {
    flex: none;
    margin: 0;
    text-align: right;
  }
  .note {
    margin-top: 12pt;
    font-size: 9pt;
  }
  .sum {
    width: auto;
    min-width: 40%;
    margin-left: auto;
    break-inside: avoid;
    break-before: avoid;
  }
</style>`;

/** The top of every paper that a customer is handed. It also brings the classes `note` and `sum` (a table). */
export const letterhead = ({ companyName, title, customer, facts }: Letterhead, t: Translator): Html => {
  const place = [customer.address, customer.area].filter(Boolean).join(', ');
  const names = [
    customer.code && t(letterheadWords.account, { code: customer.code }),
    customer.taxId && t(letterheadWords.taxId, { taxId: customer.taxId }),
  ];

  return html`${STYLE}
    <div class="sides masthead">
      <h1>${companyName}</h1>
      <h2>${title}</h2>
    </div>
    <div class="sides">
      <div>
        <p><strong>${customer.name}</strong></p>
        <p>${place}</p>
        <p class="muted">${names.filter(Boolean).join(' · ')}</p>
      </div>
      <div>${facts.map(([label, value]) => html`<p><span class="muted">${label}</span> ${value}</p>`)}</div>
    </div>`;
};
