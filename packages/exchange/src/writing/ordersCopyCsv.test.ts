import { recordsOf } from '../../test/writing';

import { ordersCopyCsv } from './ordersCopyCsv';

const orderOf = (number, status) => ({
  ...{ id: number, number, status, cancelReason: null, customerId: 'id-1', customerName: '@Home', date: '2027-01-04' },
  ...{ taxRate: 0.15, subtotal: 76.3, tax: 11.45, total: 87.75 },
  lines: [25.06, 25.61, 25.63].map((unitPrice) => ({
    ...{ productCode: '007', productName: 'Rice', supplierName: 'Mill' },
    ...{ qty: 1, unitPrice, discountPct: 0, lineTotal: unitPrice },
  })),
});

test('confirmed orders go out in the csv columns, each row marked as a copy', () => {
  const orders = [orderOf('S1-1', 'ready'), orderOf('S1-2', 'draft'), orderOf('S1-3', 'rejected')];
  const context = { customerOf: () => ({ code: 'C1', taxId: '9', termsDays: 0 }), sellerCode: 'S1', currency: 'USD' };
  const row = {
    document: 'COPY',
    order_number: 'S1-1',
    customer_code: 'C1',
    customer_name: "'@Home",
    product_code: '007',
  };

  expect(recordsOf(ordersCopyCsv(orders, context))).toMatchObject(
    ['3.76', '3.84', '3.85'].map((tax) => ({ ...row, tax })),
  );
});
