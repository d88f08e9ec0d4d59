import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { CustomerFormScreen, CustomersScreen } from '../screens/Customers';
import { HistoryScreen } from '../screens/History';
import { CloseDayScreen, NoSaleScreen } from '../screens/NoSale';
import { OrderDetailsScreen, OrderEditorScreen, OrderLineScreen, OrdersScreen } from '../screens/Orders';
import {
  CollectScreen,
  DisputeScreen,
  HandoverScreen,
  PromiseScreen,
  ReceiptScreen,
  VoidPaymentScreen,
} from '../screens/Payments';
import { ProductDetailScreen, ProductsScreen } from '../screens/Products';
import { PortfolioScreen } from '../screens/Receivables';
import { ReportsScreen } from '../screens/Reports';
import { RouteScreen } from '../screens/Route';
import { ScannerScreen } from '../screens/Scanner';
import { PurgeScreen, SettingsScreen } from '../screens/Settings';
import { ChangePasswordScreen, SignInAgainScreen } from '../screens/SignIn';
import { SyncScreen } from '../screens/Sync';
import { VisitScreen } from '../screens/Visit';

import type { ScreenProps, StackParams, TabParams } from './params';

export type StackName = Exclude<keyof StackParams, 'Tabs'>;

/** A function, so that a screen's code is loaded when it is first opened. */
type Lazy<Name extends keyof (StackParams & TabParams)> = () => ComponentType<ScreenProps<Name>>;

export const TABS: { [Name in keyof TabParams]: { screen: Lazy<Name>; icon: IconName } } = {
  Route: { screen: () => RouteScreen, icon: 'map-marker-path' },
  Customers: { screen: () => CustomersScreen, icon: 'storefront-outline' },
  Products: { screen: () => ProductsScreen, icon: 'package-variant-closed' },
  Reports: { screen: () => ReportsScreen, icon: 'chart-box-outline' },
  Sync: { screen: () => SyncScreen, icon: 'sync' },
};

export const STACKED: { [Name in StackName]: Lazy<Name> } = {
  CloseDay: () => CloseDayScreen,
  Collect: () => CollectScreen,
  CustomerForm: () => CustomerFormScreen,
  Dispute: () => DisputeScreen,
  Handover: () => HandoverScreen,
  History: () => HistoryScreen,
  NoSale: () => NoSaleScreen,
  OrderDetails: () => OrderDetailsScreen,
  OrderEditor: () => OrderEditorScreen,
  OrderLine: () => OrderLineScreen,
  Orders: () => OrdersScreen,
  Password: () => ChangePasswordScreen,
  Portfolio: () => PortfolioScreen,
  ProductDetail: () => ProductDetailScreen,
  Promise: () => PromiseScreen,
  Purge: () => PurgeScreen,
  Receipt: () => ReceiptScreen,
  Scanner: () => ScannerScreen,
  Settings: () => SettingsScreen,
  SignInAgain: () => SignInAgainScreen,
  Visit: () => VisitScreen,
  VoidPayment: () => VoidPaymentScreen,
};
