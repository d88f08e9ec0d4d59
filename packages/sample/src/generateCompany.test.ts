import { historyAnswerSchema, masterAnswerSchema } from '@sfr/contract';
import { daysBetween } from '@sfr/domain';

import { demoCompanies } from './demo';
import { historyOf, masterOf } from './downloads';
import { generateCompany } from './generateCompany';

const today = '2027-01-06';

test('a seed always gives the same company, of the size asked for', () => {
  const options = { seed: 7, today, size: { products: 500, customers: 60, documents: 300 }, allowedProducts: 50 };
  const sample = generateCompany(options);
  expect(generateCompany(options)).toEqual(sample);
  expect(generateCompany({ ...options, seed: 8 }).products).not.toEqual(sample.products);
  expect(
    [sample.products, sample.customers, sample.invoices, sample.sellerProducts].map(({ length }) => length),
  ).toEqual([500, 60, 300, 50]);
});

test.each(demoCompanies(today))('$company.name has a route every day and debts of every age', (sample) => {
  const master = masterOf(sample);
  expect(masterAnswerSchema.parse(master).routes).toHaveLength(8);
  expect(historyAnswerSchema.parse(historyOf(sample)).history.length).toBeGreaterThan(0);

  const monthsOverdue = master.invoices.flatMap(({ dueDate }) =>
    dueDate ? Math.ceil(daysBetween(dueDate, today) / 30) : [],
  );
  expect(monthsOverdue).toEqual(expect.arrayContaining([-1, 1, 2, 3, 4]));
  expect(master.invoices.some(({ balance }) => balance < 0)).toBe(true);
});
