import { documentsNamedBy, groupBy } from '@sfr/domain';

import { isAnyOf } from '../../../db/isAnyOf';
import { getProfile } from '../../profile/profile';
import { KEY_GAP } from '../planning/replaceLists';
import type { Planning } from '../types';

import type { Document } from './placeDocuments';

/**
 * The document numbers of the orders that these invoices name for the first time: by UUID, or by order or document
 * number. A number counts only for the same customer, since that column also carries customers' own order numbers.
 */
export const newlyInvoicedOrders = async ({ sql, company }: Planning, documents: Document[]): Promise<number[]> => {
  const references = documents.flatMap(({ kind, order, customerId }) =>
    kind === 'invoice' && order ? order.split(/[,;]/).map((text) => ({ customerId, text: text.trim() })) : [],
  );
  if (references.length === 0) return [];

  const { documentPrefix } = await getProfile(sql, company.id);
  const texts = new Set(references.map(({ text }) => text));
  const orders = await sql
    .selectFrom('orders')
    .select(['document', 'id', 'number', 'customerId', 'invoicedWriteNumber'])
    .where('companyId', '=', company.id)
    .where((where) =>
      where.or([
        isAnyOf(
          sql,
          'id',
          [...texts].flatMap((text) => [text, text.toLowerCase()]),
        ),
        isAnyOf(sql, 'number', texts),
        isAnyOf(
          sql,
          'document',
          [...texts].flatMap((text) => documentsNamedBy(text, documentPrefix)),
        ),
      ]),
    )
    .execute();

  const byId = groupBy(orders, ({ id }) => id.toLowerCase());
  const byNumber = groupBy(orders, ({ customerId, number }) => customerId + KEY_GAP + number);
  const byDocument = groupBy(orders, ({ customerId, document }) => customerId + KEY_GAP + document);

  const named = references.flatMap(({ customerId, text }) => {
    const asDocument = documentsNamedBy(text, documentPrefix).map((document) =>
      byDocument.get(customerId + KEY_GAP + document),
    );
    const found = byId.get(text.toLowerCase()) ?? byNumber.get(customerId + KEY_GAP + text) ?? asDocument.find(Boolean);
    // Two phones can use one order number, and then it names neither order for sure.
    return found?.length === 1 ? found : [];
  });
  return named.filter(({ invoicedWriteNumber }) => invoicedWriteNumber === null).map(({ document }) => document);
};
