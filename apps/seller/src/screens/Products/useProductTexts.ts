import { type PriceBreak, priceWithTax, type Product, type UnitPrice } from '@sfr/domain';
import { selectCompanyOrNull } from '@sfr/offline';

import { useAppSelector, useFormats, useT } from '../../hooks';

import { productWords } from './words';

/** How a product's price and packing read, wherever it is listed. */
export const useProductTexts = () => {
  const t = useT();
  const formats = useFormats();
  const company = useAppSelector(selectCompanyOrNull);
  const withTax = company?.showPricesWithTax ?? false;

  const price = (net: UnitPrice, taxRate: number) =>
    company && withTax ? formats.money(priceWithTax(net, taxRate, company.decimals)) : formats.price(net);

  return {
    withTax,
    price,
    /** What the price is for. */
    per: ({ unit }: Product) =>
      [unit ? t(productWords.per, { unit }) : t(productWords.each), withTax && t(productWords.withTax)]
        .filter(Boolean)
        .join(', '),
    // Null where there is nothing to say.
    content: ({ packContent: content }: Product) =>
      content > 0 && content !== 1 ? t(productWords.holds, { content }) : null,
    caseOf: ({ caseQty: count }: Product) => (count && count > 1 ? t(productWords.caseOf, { count }) : null),
    priceBreak: ({ minQty, price: net }: PriceBreak, taxRate: number) =>
      t(productWords.fromQty, { qty: minQty, price: price(net, taxRate) }),
  };
};
