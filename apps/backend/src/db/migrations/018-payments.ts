import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

const FROM_SELLER = {
  companyId: 'text',
  id: 'text',
  sellerCode: 'text',
  customerId: 'text',
  date: 'text',
  createdAt: 'text',
  receivedAt: 'text',
  writeNumber: 'int',
} as const;

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companies', { collecting: ['int', 1], lastPayment: ['int', 0] });
  await addColumns(db, 'visits', { collectedAt: 'text?' });

  await createTable(db, 'payments', {
    columns: {
      ...FROM_SELLER,
      document: 'int',
      number: 'text',
      sequence: 'int',
      customerName: 'text',
      currency: 'text',
      method: 'text',
      reference: 'text',
      amountCents: 'int',
      state: 'text',
      stateReason: 'text?',
      stateAt: 'text?',
      stateBy: 'text?',
      flags: 'text?',
      held: 'int',
      batch: 'int?',
      everExported: 'int',
      booksWriteNumber: 'int',
      onAccountShownWriteNumber: 'int?',
      shownWriteNumber: 'int?',
    },
    key: ['companyId', 'document'],
    unique: [['companyId', 'id']],
    indexes: [
      ['companyId', 'shownWriteNumber', 'state'],
      ['companyId', 'batch', 'state'],
      ['companyId', 'date'],
      ['companyId', 'customerId', 'date'],
      ['companyId', 'sellerCode', 'sequence'],
      ['companyId', 'writeNumber'],
    ],
  });

  await createTable(db, 'allocations', {
    columns: {
      companyId: 'text',
      document: 'int',
      line: 'int',
      invoiceId: 'text',
      invoiceNumber: 'text',
      dueDate: 'text?',
      amountCents: 'int',
      shownWriteNumber: 'int?',
    },
    key: ['companyId', 'document', 'line'],
  });

  await createTable(db, 'promises', {
    columns: {
      ...FROM_SELLER,
      dueOn: 'text',
      amountCents: 'int',
      paidCents: 'int',
      withdrawn: 'int',
      booksWriteNumber: 'int',
    },
    key: ['companyId', 'id'],
    indexes: [
      ['companyId', 'dueOn'],
      ['companyId', 'date'],
    ],
  });

  await createTable(db, 'disputes', {
    columns: {
      ...FROM_SELLER,
      invoiceId: 'text',
      invoiceNumber: 'text',
      dueDate: 'text?',
      balanceCents: 'int',
      cause: 'text',
      note: 'text',
      answer: 'text?',
      answeredAt: 'text?',
      answeredBy: 'text?',
    },
    key: ['companyId', 'id'],
    indexes: [
      ['companyId', 'answeredAt'],
      ['companyId', 'date'],
    ],
  });
};
