// What the phone and the desk can use: nothing here needs Node.
export * from './reading/readTypedNumber';
export * from './writing/codeFields';
export { FIELDS as LAYOUT_FIELDS } from './writing/layouts/fields';
export { builtInLayout } from './writing/layouts/builtInLayouts';
export { codesOf, formatLabel, type FormatSummary, listFormats } from './writing/listFormats';
export * from './writing/ordersCopyCsv';
export * from './writing/reports/reportCsv';
export * from './writing/reports/reportPage';
export * from './writing/text/csv';
export * from './writing/text/html';
export * from './writing/text/printPage';
export { ENCODING_LABELS } from './writing/text/repertoire';
export { percentText } from './writing/text/decimalText';
