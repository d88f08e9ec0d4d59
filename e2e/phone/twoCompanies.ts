import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, localDay } from '@sfr/domain';

import type { Product } from '../support/product';

// Small enough that every expected figure can be worked out by hand.

export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const BARCODES = { bread: '4006381333931', wine: '5901234123457', water: '0050000463916', juice: '96385074' };

const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

const hillFiles = () => ({
  customers: `code,name,area,credit_limit
    C1,Corner Market,Centre,
    C2,Hilltop Deli,North,
    C3,River Cafe,South,
    C4,Station Kiosk,Centre,
    C5,Thrifty Grocer,East,10`,
  products: `code,name,barcode,supplier,pack_content,unit,stock,price
    P1,Rye Bread,${BARCODES.bread},Old Mill,12,box,100,21.05
    P2,Olive Oil,,Sun Grove,6,case,100,9.65
    P3,Aged Cheese,,Old Mill,1,wheel,100,49.30
    P4,Wild Honey,,Sun Grove,6,case,5,8.00
    P5,Reserve Wine,${BARCODES.wine},Sun Grove,6,case,40,90.00`,
  allowed: `seller,product
    S1,P1
    S1,P2
    S1,P3
    S1,P4`,
  routes: `seller,customer,sequence,name,date
    S1,C1,1,Town round,${daysAgo(0)}
    S1,C2,2,Town round,${daysAgo(0)}`,
  history: `order,customer,date,product,qty
    H0,C2,${daysAgo(28)},P1,90
    H1,C2,${daysAgo(21)},P1,4
    H1,C2,${daysAgo(21)},P2,10
    H2,C2,${daysAgo(14)},P1,5
    H2,C2,${daysAgo(14)},P2,10
    H3,C2,${daysAgo(7)},P1,8
    H3,C2,${daysAgo(7)},P2,11
    H3,C2,${daysAgo(7)},P5,3`,
});

const VALE_FILES = {
  customers: `code,name
    V1,Vale Tavern`,
  products: `code,name,barcode,stock,price
    W1,Sparkling Water,${BARCODES.water},0,4.00
    W2,Apple Juice,${BARCODES.juice},30,6.00`,
};

export const importFiles = (product: Product, company: string, files: Record<string, string>) => {
  for (const [kind, text] of Object.entries(files)) {
    const file = path.join(product.folder, `${company}-${kind}.csv`);
    writeFileSync(file, text.replace(/^ +/gm, ''));
    product.sfr('import', kind, file, '--company', company);
  }
};

/** Hill Foods restricts one product; Vale Drinks blocks what is out of stock. One seller works for both. */
export const setUpTwoCompanies = (product: Product): { accessCode: string; oneTimeCode: string } => {
  const addCompany = (id: string, name: string, options: string) =>
    product.sfr('company', 'add', id, '--name', name, '--time-zone', TIME_ZONE, ...options.split(' '));

  addCompany('hill', 'Hill Foods', '--currency USD --tax-rate 0.19 --max-discount 25');
  addCompany('vale', 'Vale Drinks', '--currency EUR --tax-rate 0.1 --max-discount 0 --block-out-of-stock');
  const seller = product.sfr('seller', 'add', 'S1', '--name', 'Town seller', '--company', 'hill', '--company', 'vale');
  importFiles(product, 'hill', hillFiles());
  importFiles(product, 'vale', VALE_FILES);
  return seller;
};
