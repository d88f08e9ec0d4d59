import {
  AMOUNT_DECIMALS,
  type Day,
  DISCOUNT_DECIMALS,
  type DocumentKind,
  LIMITS,
  PRICE_DECIMALS,
  type Weekday,
} from '@sfr/domain';

/** What a cell of each type is read as. A flag is 0 or 1, as it is stored. */
interface CellValues {
  code: string;
  text: string;
  number: number;
  day: Day;
  weekday: Weekday;
  flag: 0 | 1;
  documentKind: DocumentKind;
}

interface Described {
  label: string;
  required?: boolean;
  hint?: string;
}

export interface TextColumn extends Described {
  type: 'code' | 'text';
  maxLength: number;
}

export interface NumberColumn extends Described {
  type: 'number';
  min: number;
  max: number;
  /** Null allows any. */
  decimals: number | null;
  isMoney?: boolean;
}

export interface ChoiceColumn extends Described {
  type: 'day' | 'weekday' | 'flag' | 'documentKind';
}

export type ImportColumn = TextColumn | NumberColumn | ChoiceColumn;

const MAX_QUANTITY = 999_999_999;
const QUANTITY_DECIMALS = 4;

const code = (label: string) => ({ type: 'code', label, maxLength: LIMITS.codeLength }) as const;
const text = (label: string, maxLength: number = LIMITS.nameLength) => ({ type: 'text', label, maxLength }) as const;
const number = (label: string, min: number, max: number, decimals: number | null) =>
  ({ type: 'number', label, min, max, decimals }) as const;
const amount = (label: string, min: number = -LIMITS.amount) => ({
  ...number(label, min, LIMITS.amount, AMOUNT_DECIMALS),
  isMoney: true,
});
const price = (label: string) => ({ ...number(label, 0, LIMITS.unitPrice, PRICE_DECIMALS), isMoney: true });
const quantity = (label: string, min = -MAX_QUANTITY) => number(label, min, MAX_QUANTITY, QUANTITY_DECIMALS);
const whole = (label: string, max = MAX_QUANTITY) => number(label, 0, max, 0);
const day = (label: string) => ({ type: 'day', label }) as const;
const flag = (label: string) => ({ type: 'flag', label }) as const;
const required = <Column extends ImportColumn>(column: Column) => ({ ...column, required: true as const });

const seenBatch = { ...whole('Seen up to batch'), hint: 'Written by downloads; leave it out of other files' };

/** The columns of each kind of import. The reader, the templates, the downloads and the desk's forms all follow these. */
export const IMPORT_COLUMNS = {
  customers: {
    code: required(code('Code')),
    name: required(text('Name')),
    tax_id: code('Tax ID'),
    contact: text('Contact'),
    phone: code('Phone'),
    address: text('Address', LIMITS.addressLength),
    area: text('Area'),
    price_list: { ...code('Price list'), hint: 'Blank is the default list' },
    credit_limit: { ...amount('Credit limit', 0), hint: 'Blank is no limit; 0 is no credit' },
    terms_days: whole('Terms in days', 3_650),
    seller: { ...code('Seller'), hint: "The seller's code; blank is every seller" },
    lat: number('Latitude', -90, 90, null),
    lng: number('Longitude', -180, 180, null),
  },
  products: {
    code: required(code('Code')),
    name: required(text('Name')),
    barcode: code('Barcode'),
    supplier: text('Supplier'),
    pack_content: quantity('Pack content', 0),
    unit: text('Unit', LIMITS.codeLength),
    stock: quantity('Stock'),
    price: { ...price('Price'), hint: 'In the default list' },
    active: flag('Active'),
    seen_batch: seenBatch,
  },
  prices: {
    product: required(code('Product code')),
    price_list: required(code('Price list')),
    price: required(price('Price')),
  },
  stock: {
    product: required(code('Product code')),
    stock: required(quantity('Stock')),
    seen_batch: seenBatch,
  },
  allowed: {
    seller: required(code('Seller code')),
    product: required(code('Product code')),
  },
  routes: {
    seller: required(code('Seller code')),
    customer: required(code('Customer code')),
    sequence: { ...whole('Sequence'), hint: 'Blank puts the stop last' },
    name: text('Route name'),
    date: { ...day('Date'), hint: "For one day, in place of that weekday's route" },
    weekday: { type: 'weekday', label: 'Weekday', hint: 'For every week' },
  },
  reasons: {
    code: required(code('Code')),
    label: required(text('Label')),
    category: text('Category'),
    position: whole('Position'),
    requires_note: flag('Requires a note'),
    asks_follow_up: flag('Asks for a follow-up'),
    visited: flag('Counts as visited'),
    active: flag('Active'),
  },
  portfolio: {
    customer: { ...required(text('Customer')), hint: 'By code, tax ID or name, in a column or above its documents' },
    balance: required(amount('Balance')),
    number: code('Number'),
    issue_date: day('Issue date'),
    due_date: day('Due date'),
    amount: amount('Original amount'),
    kind: { type: 'documentKind', label: 'Kind', hint: 'Without it, the sign decides' },
    order: { ...text('Order'), hint: 'The order that the invoice bills' },
    as_of: { ...day('As of'), hint: "Accounting's date for the balances" },
  },
  history: {
    order: required(code('Order')),
    customer: required(code('Customer code')),
    date: required(day('Date')),
    product: required(code('Product code')),
    qty: required(quantity('Quantity')),
    unit_price: price('Unit price'),
    discount_pct: { ...number('Discount %', 0, 100, DISCOUNT_DECIMALS), hint: '5 is 5%' },
  },
} as const satisfies Record<string, Record<string, ImportColumn>>;

export type ImportKind = keyof typeof IMPORT_COLUMNS;

export const IMPORT_KINDS = Object.keys(IMPORT_COLUMNS) as [ImportKind, ...ImportKind[]];

export const columnsOf = (kind: ImportKind): [name: string, column: ImportColumn][] =>
  Object.entries(IMPORT_COLUMNS[kind]);

export type ColumnName<Kind extends ImportKind> = keyof (typeof IMPORT_COLUMNS)[Kind];

type ValueOf<Column> = Column extends { type: keyof CellValues } ? CellValues[Column['type']] : never;

type Values<Columns> = {
  -readonly [Name in keyof Columns as Columns[Name] extends { required: true } ? Name : never]: ValueOf<Columns[Name]>;
} & { -readonly [Name in keyof Columns]?: ValueOf<Columns[Name]> | null };

/** One row as it was read: a column that the file lacks is undefined, and a blank cell is null. */
export type ImportRow<Kind extends ImportKind> = Values<(typeof IMPORT_COLUMNS)[Kind]> & { row: number };
