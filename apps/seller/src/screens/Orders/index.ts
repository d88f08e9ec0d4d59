export { OrderDetailsScreen } from './OrderDetailsScreen';
export { OrderEditorScreen } from './OrderEditorScreen';
export { OrderLineScreen } from './OrderLineScreen';
export { OrdersScreen } from './OrdersScreen';
