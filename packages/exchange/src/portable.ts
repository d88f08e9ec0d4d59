// What the phone and the desk can use: nothing here needs Node.
export * from './writing/reports/reportCsv';
export * from './writing/reports/reportPage';
export * from './writing/text/csv';
export * from './writing/text/html';
export * from './writing/text/printPage';
