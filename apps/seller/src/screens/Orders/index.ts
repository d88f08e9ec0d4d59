export * from './OrderDetailsScreen';
export * from './OrderEditorScreen';
export * from './OrderLineScreen';
export * from './OrdersScreen';
