// What the phone and the desk can use: nothing here needs Node.
export * from './reading/readTypedNumber';
export { type CodeToConfirm, codesToStore, confirmedCodes } from './writing/codes';
export { fieldOf } from './writing/layouts/columns';
export { builtInLayout } from './writing/layouts/builtInLayouts';
export { codesToConfirm, formatLabel, listFormats, usualFormat } from './writing/listFormats';
export * from './writing/ordersCopyCsv';
export * from './writing/reports/reportCsv';
export * from './writing/reports/reportPage';
export * from './writing/text/csv';
export * from './writing/text/html';
export * from './writing/text/printPage';
export { ENCODING_LABELS } from './writing/text/repertoire';
export { percentText } from './writing/text/decimalText';
export * from './packages';
