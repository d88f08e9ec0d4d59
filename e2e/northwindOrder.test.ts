import { describeWithData, outsideData } from '../test/outsideData';

import {
  addLine,
  choosePassword,
  confirmOrder,
  exportedLines,
  pickCompany,
  readFigure,
  row,
  signIn,
  startOrder,
  sync,
  tap,
} from './phone';
import { TIME_ZONE } from './phone/twoCompanies';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const COLUMNS = {
  customers: ['code=customerID', 'name=companyName', 'contact=contactName', 'area=city'],
  products: ['code=productID', 'name=productName', 'supplier=supplierID', 'price=unitPrice', 'stock=unitsInStock'],
};

const cents = (amount: string) => Number(amount.replace(/\D/g, ''));

describeWithData('northwind')("Northwind's customers and products", () => {
  describeInBrowser('in the phone app', () => {
    const running = withProductAndBrowser('serve');

    test('an order reaches the exported file as the screen showed it, to the cent', async () => {
      const { product, browser } = running;
      const terms = ['--currency', 'USD', '--tax-rate', '0.19', '--max-discount', '25', '--time-zone', TIME_ZONE];
      product.sfr('company', 'add', 'nw', '--name', 'Northwind', ...terms);
      const seller = product.sfr('seller', 'add', 'S1', '--name', 'North seller', '--company', 'nw');
      const imported = Object.entries(COLUMNS).map(([kind, columns]) => {
        const mapping = columns.flatMap((column) => ['--map', column]);
        return product.sfr('import', kind, outsideData('northwind', `${kind}.csv`), '--company', 'nw', ...mapping).rows;
      });
      expect(imported).toEqual([91, 77]);

      const page = await browser.newPage();
      await page.goto(product.url);
      await signIn(page, seller.accessCode, seller.oneTimeCode);
      await choosePassword(page, 'north wind');
      await pickCompany(page, 'Northwind');
      await sync(page);
      await startOrder(page, 'Berglunds snabbköp');
      await addLine(page, 'Gumbär Gummibärchen', 7, 12.5);
      await addLine(page, 'Côte de Blaye', 3);
      await addLine(page, "Jack's New England Clam Chowder", 30, 5);

      await row(page, /Gumbär.*\$191\.28/).waitFor();
      await row(page, /Côte de Blaye.*\$790\.50/).waitFor();
      await row(page, /Clam Chowder.*\$275\.03/).waitFor();
      const shown = await Promise.all(['Subtotal', 'Tax 19%', 'Total'].map((label) => readFigure(page, label)));
      expect(shown).toEqual(['$1,256.81', '$238.79', '$1,495.60']);
      await confirmOrder(page);
      await tap(page, 'Done');
      expect(await sync(page, 'Upload orders')).toBe('Sync finished');

      const lines = exportedLines(product, 'nw');
      const sumOf = (column: string) => lines.reduce((sum, line) => sum + cents(line[column]!), 0);
      expect(lines.map((line) => [line.customer_code, line.product_code, line.qty, line.net])).toEqual([
        ['BERGS', '26', '7', '191.28'],
        ['BERGS', '38', '3', '790.50'],
        ['BERGS', '41', '30', '275.03'],
      ]);
      expect(['net', 'tax', 'gross'].map(sumOf)).toEqual(shown.map(cents));
    });
  });
});
