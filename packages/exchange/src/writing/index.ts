export * from '../portable';
export * from './customersFile';
export { findFormat } from './findFormat';
export * from './frozenOrder';
export * from './orderFormat';
export * from './previewLayout';
export * from './reports/reportWorkbook';
export { XLSX_MEDIA_TYPE } from './workbook';
export * from './writeOrders';
