import type { NavigatorScreenParams } from '@react-navigation/native';

// React Navigation needs type aliases here: an interface has no index signature.
/* eslint-disable @typescript-eslint/consistent-type-definitions */

export type TabParams = {
  Route: undefined;
  Customers: undefined;
  Products: { search: boolean } | undefined;
  Reports: undefined;
  Sync: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Visit: { customerId: string };
  /** `editing` opens today's no-sale at its note; `closingDay` returns to Close the day instead of Route. */
  NoSale: { customerId: string; editing?: boolean; closingDay?: boolean };
  Portfolio: { customerId: string; find?: string; isReduced?: boolean };
  /** An invoice that is named is paid first. */
  Collect: { customerId: string; invoiceId?: string; number?: string };
  Receipt: { paymentId: string };
  VoidPayment: { paymentId: string };
  Promise: { customerId: string };
  Dispute: { customerId: string; invoiceId: string; number: string };
  Handover: undefined;
  History: { customerId: string; orderId?: string };
  CloseDay: undefined;
  /** `repeats` names a past order to start from. */
  OrderEditor: { customerId: string; repeats?: string } | { orderId: string };
  OrderDetails: { orderId: string };
  OrderLine: { orderId: string; productId: string };
  Orders: undefined;
  Scanner: { orderId: string } | { priceListId: string | null };
  ProductDetail: { productId: string; priceListId?: string | null };
  CustomerForm: { customerId?: string } | undefined;
  Settings: undefined;
  Purge: undefined;
  Password: undefined;
  SignInAgain: undefined;
};

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: { params: (StackParams & TabParams)[Name] };
}
