import {
  AMOUNT_DECIMALS,
  CUSTOMER_STATUSES,
  type Day,
  DISCOUNT_DECIMALS,
  type DocumentKind,
  LIMITS,
  PRICE_DECIMALS,
  TAX_RATE_DECIMALS,
  TASK_KINDS,
  type Weekday,
  WHICH_KINDS,
} from '@sfr/domain';
import { columnHints, columnWords, type Wording } from '@sfr/messages';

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
  label: Wording;
  required?: boolean;
  hint?: Wording;
  /** It helps to read a row and is not stored, so forms and downloads lack it. */
  isAside?: boolean;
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
  /** More decimals are rounded off, not refused, since such figures are often computed. */
  isRounded?: boolean;
}

export interface ChoiceColumn extends Described {
  type: 'day' | 'weekday' | 'flag' | 'documentKind';
}

/** Holds one of a few words, for which a file may have words of its own. */
export interface WordColumn extends Described {
  type: 'choice';
  choices: readonly string[];
}

export type ImportColumn = TextColumn | NumberColumn | ChoiceColumn | WordColumn;

const MAX_QUANTITY = 999_999_999;
const QUANTITY_DECIMALS = 4;

const code = (label: Wording) => ({ type: 'code', label, maxLength: LIMITS.codeLength }) as const;
const text = (label: Wording, maxLength: number = LIMITS.nameLength) => ({ type: 'text', label, maxLength }) as const;
const number = (label: Wording, min: number, max: number, decimals: number | null) =>
  ({ type: 'number', label, min, max, decimals }) as const;
const amount = (label: Wording, min: number = -LIMITS.amount) => ({
  ...number(label, min, LIMITS.amount, AMOUNT_DECIMALS),
  isMoney: true,
});
const price = (label: Wording) => ({
  ...number(label, 0, LIMITS.unitPrice, PRICE_DECIMALS),
  isMoney: true,
  isRounded: true,
});
const quantity = (label: Wording, min = -MAX_QUANTITY) => number(label, min, MAX_QUANTITY, QUANTITY_DECIMALS);
const whole = (label: Wording, max = MAX_QUANTITY) => number(label, 0, max, 0);
const day = (label: Wording) => ({ type: 'day', label }) as const;
const flag = (label: Wording) => ({ type: 'flag', label }) as const;
const choice = <const Choices extends readonly string[]>(label: Wording, choices: Choices) =>
  ({ type: 'choice', label, choices }) as const;
const aside = <Column extends ImportColumn>(column: Column) => ({ ...column, isAside: true });
const required = <Column extends ImportColumn>(column: Column) => ({ ...column, required: true as const });

const branch = aside(code(columnWords.branch));
const includesTax = aside(flag(columnWords.includesTax));
const seenBatch = { ...whole(columnWords.seenBatch), hint: columnHints.seenBatch };

/** The columns of each kind of import. The reader, the templates, the downloads and the desk's forms all follow these. */
export const IMPORT_COLUMNS = {
  customers: {
    code: required(code(columnWords.code)),
    name: required(text(columnWords.name)),
    shop_name: text(columnWords.shopName),
    tax_id: code(columnWords.taxId),
    branch: { ...code(columnWords.branch), hint: columnHints.branch },
    contact: text(columnWords.contact),
    phone: code(columnWords.phone),
    email: text(columnWords.email),
    address: text(columnWords.address, LIMITS.addressLength),
    area: text(columnWords.area),
    price_list: { ...code(columnWords.priceList), hint: columnHints.priceList },
    credit_limit: { ...amount(columnWords.creditLimit, 0), hint: columnHints.creditLimit },
    terms_days: whole(columnWords.terms, 3_650),
    tax_exempt: flag(columnWords.taxExempt),
    status: { ...choice(columnWords.status, [...CUSTOMER_STATUSES]), hint: columnHints.status },
    seller: { ...code(columnWords.seller), hint: columnHints.seller },
    lat: number(columnWords.latitude, -90, 90, null),
    lng: number(columnWords.longitude, -180, 180, null),
  },
  products: {
    code: required(code(columnWords.code)),
    name: required(text(columnWords.name)),
    barcode: code(columnWords.barcode),
    supplier: text(columnWords.supplier),
    pack_content: quantity(columnWords.packContent, 0),
    unit: text(columnWords.unit, LIMITS.codeLength),
    stock: quantity(columnWords.stock),
    price: { ...price(columnWords.price), hint: columnHints.price },
    active: flag(columnWords.active),
    tax_pct: { ...number(columnWords.taxPct, 0, 100, TAX_RATE_DECIMALS - 2), hint: columnHints.taxPct },
    category: text(columnWords.category),
    case_qty: whole(columnWords.caseQty, LIMITS.qty),
    includes_tax: includesTax,
    seen_batch: seenBatch,
  },
  prices: {
    product: required(code(columnWords.productCode)),
    price_list: required(code(columnWords.priceList)),
    price: required(price(columnWords.price)),
    min_qty: { ...whole(columnWords.minQty, LIMITS.qty), hint: columnHints.minQty },
    includes_tax: includesTax,
  },
  stock: {
    product: required(code(columnWords.productCode)),
    stock: required(quantity(columnWords.stock)),
    seen_batch: seenBatch,
  },
  allowed: {
    seller: required(code(columnWords.sellerCode)),
    product: required(code(columnWords.productCode)),
  },
  routes: {
    seller: required(code(columnWords.sellerCode)),
    customer: required(code(columnWords.customerCode)),
    branch,
    sequence: { ...whole(columnWords.sequence), hint: columnHints.sequence },
    name: text(columnWords.routeName),
    date: { ...day(columnWords.date), hint: columnHints.routeDate },
    weekday: { type: 'weekday', label: columnWords.weekday, hint: columnHints.weekday },
    every_weeks: { ...number(columnWords.everyWeeks, 1, 4, 0), hint: columnHints.everyWeeks },
    week: { ...number(columnWords.week, 1, 4, 0), hint: columnHints.week },
    extra: { ...flag(columnWords.extraStop), hint: columnHints.extraStop },
  },
  reasons: {
    code: required(code(columnWords.code)),
    label: required(text(columnWords.label)),
    category: text(columnWords.category),
    position: whole(columnWords.position),
    requires_note: flag(columnWords.requiresNote),
    asks_follow_up: flag(columnWords.asksFollowUp),
    asks_which: choice(columnWords.asksWhich, WHICH_KINDS),
    opens_task: choice(columnWords.opensTask, TASK_KINDS),
    visited: flag(columnWords.countsAsVisited),
    active: flag(columnWords.active),
  },
  portfolio: {
    customer: { ...required(text(columnWords.customer)), hint: columnHints.debtor },
    tax_id: aside(code(columnWords.taxId)),
    branch,
    balance: required(amount(columnWords.balance)),
    number: code(columnWords.number),
    issue_date: day(columnWords.issueDate),
    due_date: day(columnWords.dueDate),
    amount: amount(columnWords.originalAmount),
    kind: { type: 'documentKind', label: columnWords.kind, hint: columnHints.kind },
    order: { ...text(columnWords.order), hint: columnHints.order },
    status: {
      ...aside(choice(columnWords.documentStatus, ['open', 'draft', 'void'])),
      hint: columnHints.documentStatus,
    },
    currency: aside(code(columnWords.currency)),
    as_of: { ...day(columnWords.asOf), hint: columnHints.asOf },
  },
  history: {
    order: required(code(columnWords.order)),
    customer: required(code(columnWords.customerCode)),
    branch,
    date: required(day(columnWords.date)),
    product: required(code(columnWords.productCode)),
    qty: required(quantity(columnWords.quantity)),
    unit_price: price(columnWords.unitPrice),
    discount_pct: { ...number(columnWords.discount, 0, 100, DISCOUNT_DECIMALS), hint: columnHints.discount },
  },
  sellers: {
    code: required(code(columnWords.code)),
    name: required(text(columnWords.name)),
  },
  accounting_codes: {
    customer: code(columnWords.customerCode),
    product: code(columnWords.productCode),
    accounting_code: code(columnWords.accountingCode),
    accounting_name: text(columnWords.accountingName),
  },
} as const satisfies Record<string, Record<string, ImportColumn>>;

export type ImportKind = keyof typeof IMPORT_COLUMNS;

export const IMPORT_KINDS = Object.keys(IMPORT_COLUMNS) as [ImportKind, ...ImportKind[]];

/** Every column that a file or a push may have. */
export const fileColumnsOf = (kind: ImportKind): [name: string, column: ImportColumn][] =>
  Object.entries(IMPORT_COLUMNS[kind]);

/** The columns of a stored record. */
export const columnsOf = (kind: ImportKind) => fileColumnsOf(kind).filter(([, { isAside }]) => !isAside);

type ValueOf<Column> = Column extends { choices: readonly (infer Choice)[] }
  ? Choice
  : Column extends { type: keyof CellValues }
    ? CellValues[Column['type']]
    : never;

type Values<Columns> = {
  -readonly [Name in keyof Columns as Columns[Name] extends { required: true } ? Name : never]: ValueOf<Columns[Name]>;
} & { -readonly [Name in keyof Columns]?: ValueOf<Columns[Name]> | null };

/** One row as it was read: a column that the file lacks is undefined, and a blank cell is null. */
export type ImportRow<Kind extends ImportKind> = Values<(typeof IMPORT_COLUMNS)[Kind]> & { row: number };
