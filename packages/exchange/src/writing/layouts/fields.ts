import { type SharedField, type LayoutColumn } from '@sfr/contract';
import type { MessageCode } from '@sfr/messages';

import type { Fix } from '../findings';
import type { FrozenDocument, LineOf } from '../frozen';
import type { Codes, CodeUse } from '../targets/target';
import { bareTaxId } from '../text/bareTaxId';

/** A `code` identifies something, so it is never cut or respelt. `text` can be, with a note. */
export type FieldKind = 'code' | 'text' | 'day' | 'count' | 'amount' | 'price' | 'percent';

export type FieldValue = string | number;

export type FieldLabel = Extract<MessageCode, `holds_${string}`>;

interface Origin {
  /** Where the office can change the value. For any other, it can only change the layout. */
  place?: Fix['place'];
  /** The codes of the profile that it comes from. */
  uses?: readonly CodeUse[];
  /** A blank is no fault, though it comes from the profile. */
  mayBeBlank?: boolean;
}

export interface FieldFacts extends Origin {
  label: FieldLabel;
  kind: FieldKind;
  /** A `document` cell can be left blank after the first row; a `row` cell not. */
  scope: 'document' | 'row' | 'line';
}

/** Something that a column can hold. A row that is a line takes `readLine` where there is one. */
export interface Field<Frozen extends FrozenDocument> extends FieldFacts {
  read?: (document: Frozen, codes: Codes) => FieldValue;
  readLine?: (line: LineOf<Frozen>, document: Frozen, codes: Codes) => FieldValue;
}

export interface ColumnFacts extends Pick<LayoutColumn, 'heading' | 'width' | 'matched'> {
  field: FieldFacts;
}

export const MAX_PRICE_DECIMALS = 7;

export const fromProfile = (...uses: CodeUse[]): Origin => ({ place: 'codes', uses });

/** The ways to declare a field of orders, or of payments. */
export const fieldMakers = <Frozen extends FrozenDocument>() => {
  type Made = Field<Frozen>;
  const whole =
    (scope: 'document' | 'row') =>
    (label: FieldLabel, kind: FieldKind, read: Made['read'], origin?: Origin): Made => ({
      scope,
      label,
      kind,
      read,
      ...origin,
    });
  const lineField = (label: FieldLabel, kind: FieldKind, readLine: Made['readLine'], origin?: Origin): Made => ({
    scope: 'line',
    label,
    kind,
    readLine,
    ...origin,
  });
  const rowField = whole('row');
  const fixed = (text: string) => rowField('holds_constant', 'code', () => text);
  return { documentField: whole('document'), rowField, lineField, fixed };
};

/** The same in every export, so that a target which keeps it updates the document instead of adding another. */
export const externalIdOf = (kind: 'order' | 'payment', { id }: FrozenDocument) =>
  `sfr_${kind}_${id.replace(/\W/g, '_')}`;

export const sharedFields = <Frozen extends FrozenDocument>(): Record<SharedField, Field<Frozen>> => {
  const { documentField, lineField, fixed } = fieldMakers<Frozen>();
  const named = { place: 'customer' } as const;
  const recorded = { place: 'customer_record' } as const;
  return {
    document_digits: documentField('holds_document_digits', 'code', ({ document }) => String(document), {
      place: 'numbering',
    }),
    date: documentField('holds_date', 'day', ({ date }) => date),
    posting_date: documentField('holds_posting_date', 'day', ({ postingDate }) => postingDate),
    customer_code: documentField('holds_customer_code', 'code', ({ customer }) => customer.code, named),
    customer_tax_id: documentField('holds_customer_tax_id', 'code', ({ customer }) => customer.taxId, recorded),
    customer_bare_tax_id: documentField(
      'holds_customer_bare_tax_id',
      'code',
      ({ customer }) => bareTaxId(customer.taxId),
      recorded,
    ),
    customer_branch: documentField(
      'holds_customer_branch',
      'code',
      ({ customer }, codes) => customer.branch || codes.branch,
      {
        ...fromProfile('branch'),
        mayBeBlank: true,
      },
    ),
    customer_name: documentField('holds_customer_name', 'text', ({ customer }) => customer.name, named),
    customer_contact: documentField('holds_customer_contact', 'text', ({ customer }) => customer.contact),
    customer_phone: documentField('holds_customer_phone', 'text', ({ customer }) => customer.phone),
    customer_address: documentField('holds_customer_address', 'text', ({ customer }) => customer.address),
    customer_area: documentField('holds_customer_area', 'text', ({ customer }) => customer.area),
    seller_code: documentField('holds_seller_code', 'code', ({ sellerCode }) => sellerCode),
    seller_id: documentField(
      'holds_seller_id',
      'code',
      ({ sellerCode }, codes) => codes.sellerCodeOf(sellerCode),
      fromProfile('sellerCodes'),
    ),
    company_name: documentField(
      'holds_company_name',
      'code',
      (_document, codes) => codes.companyName,
      fromProfile('companyName'),
    ),
    currency: documentField('holds_currency', 'code', ({ currency }) => currency),
    receivable_account: documentField(
      'holds_receivable_account',
      'code',
      (_document, codes) => codes.receivableAccount,
      fromProfile('receivableAccount'),
    ),
    order_constant: documentField('holds_order_constant', 'code', () => ''),
    constant: fixed(''),
    line: lineField('holds_line', 'count', ({ line }) => line),
  };
};
