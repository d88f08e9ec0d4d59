import { type Amount, AMOUNT_DECIMALS, PRICE_DECIMALS, sumByRate } from '@sfr/domain';

import type { FormatContext, FormatWriter } from '../exportFormat';
import type { FrozenCustomer, FrozenLine, FrozenOrder } from '../frozen';
import { missingTaxCode } from '../layouts/checkColumns';
import { amountBeforeDiscount, discountOf } from '../lineFigures';
import type { Codes, Target } from '../targets/target';
import { amountText, decimalText, percentText } from '../text/decimalText';
import { branch, leaf, xmlDocument } from '../text/xml';

import { openTextFile } from './textFile';

const SCHEMAS = 'urn:oasis:names:specification:ubl:schema:xsd';

const NAMESPACES = {
  xmlns: `${SCHEMAS}:Order-2`,
  'xmlns:cac': `${SCHEMAS}:CommonAggregateComponents-2`,
  'xmlns:cbc': `${SCHEMAS}:CommonBasicComponents-2`,
};

const TAX_SCHEME = branch('cac:TaxScheme', [leaf('cbc:ID', 'VAT')]);

const money = (name: string, amount: Amount, { currency }: FrozenOrder) =>
  leaf(`cbc:${name}`, amountText(amount), { currencyID: currency });

const partyName = (name: string) => branch('cac:PartyName', [leaf('cbc:Name', name)]);

const taxCategory = (name: string, { taxRate }: { taxRate: number }, codes: Codes) =>
  branch(name, [leaf('cbc:ID', codes.taxCodeOf(taxRate)), leaf('cbc:Percent', percentText(taxRate)), TAX_SCHEME]);

const buyer = (customer: FrozenCustomer) =>
  branch('cac:BuyerCustomerParty', [
    leaf('cbc:SupplierAssignedAccountID', customer.code),
    branch('cac:Party', [
      partyName(customer.name),
      branch('cac:PostalAddress', [
        leaf('cbc:District', customer.area),
        branch('cac:AddressLine', [leaf('cbc:Line', customer.address)]),
      ]),
      customer.taxId ? branch('cac:PartyTaxScheme', [leaf('cbc:CompanyID', customer.taxId), TAX_SCHEME]) : [],
      branch('cac:Contact', [leaf('cbc:Name', customer.contact), leaf('cbc:Telephone', customer.phone)]),
    ]),
  ]);

const allowance = (line: FrozenLine, order: FrozenOrder) =>
  branch('cac:AllowanceCharge', [
    leaf('cbc:ChargeIndicator', 'false'),
    leaf('cbc:AllowanceChargeReason', `Discount ${line.discountPct}%`),
    money('Amount', discountOf(line, order), order),
    money('BaseAmount', amountBeforeDiscount(line, order), order),
  ]);

const lineItem = (line: FrozenLine, order: FrozenOrder, codes: Codes) =>
  branch('cac:LineItem', [
    leaf('cbc:ID', String(line.line)),
    leaf('cbc:Quantity', String(line.qty), { unitCode: codes.unitCodeOf(line.unit) }),
    money('LineExtensionAmount', line.net, order),
    money('TotalTaxAmount', line.tax, order),
    line.discountPct > 0 ? allowance(line, order) : [],
    branch('cac:Price', [
      leaf('cbc:PriceAmount', decimalText(line.unitPrice, AMOUNT_DECIMALS, PRICE_DECIMALS), {
        currencyID: order.currency,
      }),
    ]),
    branch('cac:Item', [
      leaf('cbc:Name', line.accountingName),
      branch('cac:SellersItemIdentification', [leaf('cbc:ID', line.accountingCode)]),
      branch('cac:StandardItemIdentification', [leaf('cbc:ID', line.barcode)]),
      taxCategory('cac:ClassifiedTaxCategory', line, codes),
    ]),
  ]);

// The schema fixes the order of every element.
const orderElement = (order: FrozenOrder, companyName: string, codes: Codes) =>
  branch(
    'Order',
    [
      leaf('cbc:UBLVersionID', '2.1'),
      leaf('cbc:ID', order.documentName),
      leaf('cbc:SalesOrderID', order.number),
      leaf('cbc:UUID', order.id),
      leaf('cbc:IssueDate', order.date),
      leaf('cbc:Note', order.postingDate === order.date ? null : `Post on ${order.postingDate}`),
      leaf('cbc:Note', order.note),
      leaf('cbc:DocumentCurrencyCode', order.currency),
      leaf('cbc:CustomerReference', order.poNumber),
      buyer(order.customer),
      branch('cac:SellerSupplierParty', [
        branch('cac:Party', [partyName(companyName)]),
        branch('cac:SellerContact', [leaf('cbc:ID', order.sellerCode)]),
      ]),
      branch('cac:Delivery', [
        branch('cac:RequestedDeliveryPeriod', [
          leaf('cbc:StartDate', order.deliveryDate),
          leaf('cbc:EndDate', order.deliveryDate),
        ]),
      ]),
      branch('cac:PaymentTerms', [leaf('cbc:PaymentDueDate', order.dueDate)]),
      branch('cac:TaxTotal', [
        money('TaxAmount', order.tax, order),
        ...sumByRate(order.lines).map((rate) =>
          branch('cac:TaxSubtotal', [
            money('TaxableAmount', rate.net, order),
            money('TaxAmount', rate.tax, order),
            taxCategory('cac:TaxCategory', rate, codes),
          ]),
        ),
      ]),
      branch('cac:AnticipatedMonetaryTotal', [
        money('LineExtensionAmount', order.subtotal, order),
        money('TaxExclusiveAmount', order.subtotal, order),
        money('TaxInclusiveAmount', order.total, order),
        money('PayableAmount', order.total, order),
      ]),
      ...order.lines.map((line) => branch('cac:OrderLine', [lineItem(line, order, codes)])),
    ],
    NAMESPACES,
  );

/** OASIS UBL 2.1 Order, one to a file. */
export const ublFormat = (
  codes: Codes,
  target: Target,
  company: FormatContext['company'],
): FormatWriter<FrozenOrder> => ({
  extension: 'xml',
  mediaType: 'application/xml',
  limits: { documents: 1, rows: Infinity, rowsOf: () => 0 },
  needsCheck: true,
  check: (order) => sumByRate(order.lines).flatMap(({ taxRate }) => missingTaxCode(taxRate, codes, target)),
  openFile: () =>
    openTextFile({
      textOf: (orders) => orders.map((order) => xmlDocument(orderElement(order, company.name, codes))).join(''),
    }),
});
