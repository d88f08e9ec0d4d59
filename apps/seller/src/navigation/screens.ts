import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { CustomerFormScreen, CustomersScreen } from '../screens/Customers';
import { OrderEditorScreen, OrderLineScreen, OrdersScreen } from '../screens/Orders';
import { ProductDetailScreen, ProductsScreen } from '../screens/Products';
import { ScannerScreen } from '../screens/Scanner';
import { PurgeScreen, SettingsScreen } from '../screens/Settings';
import { ChangePasswordScreen, SignInAgainScreen } from '../screens/SignIn';
import { SyncScreen } from '../screens/Sync';

import type { ScreenProps, StackParams, TabParams } from './params';

export type StackName = Exclude<keyof StackParams, 'Tabs'>;

export const TABS: { [Name in keyof TabParams]?: { screen: ComponentType<ScreenProps<Name>>; icon: IconName } } = {
  Customers: { screen: CustomersScreen, icon: 'storefront-outline' },
  Products: { screen: ProductsScreen, icon: 'package-variant-closed' },
  Sync: { screen: SyncScreen, icon: 'sync' },
};

export const STACKED: { [Name in StackName]?: ComponentType<ScreenProps<Name>> } = {
  CustomerForm: CustomerFormScreen,
  OrderEditor: OrderEditorScreen,
  OrderLine: OrderLineScreen,
  Orders: OrdersScreen,
  Password: ChangePasswordScreen,
  ProductDetail: ProductDetailScreen,
  Purge: PurgeScreen,
  Scanner: ScannerScreen,
  Settings: SettingsScreen,
  SignInAgain: SignInAgainScreen,
};
