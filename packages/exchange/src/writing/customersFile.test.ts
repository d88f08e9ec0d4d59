import { recordsOf } from '../../test/writing';

import { customersFile } from './customersFile';

test('it says what changed, guards a phone number, and leaves a longitude a number', () => {
  const customer = {
    ...{ code: '007', name: 'Café, Bar', taxId: '9', contact: 'Owner', phone: '+57 300', address: '', area: 'North' },
    ...{ priceListId: null, creditLimit: 0, termsDays: 30, lat: 4.6, lng: -74.08, sellerCode: 'S1' },
    ...{ change: 'edited', changed: ['phone', 'area'] },
  };
  const { name, bytes } = customersFile([customer], 'batch');

  expect(name).toBe('batch-customers.csv');
  expect(recordsOf(bytes.toString())).toMatchObject([
    {
      code: '007',
      name: 'Café, Bar',
      phone: "'+57 300",
      credit_limit: '0',
      lng: '-74.08',
      changed_fields: 'phone area',
    },
  ]);
});
