export type { HeadingChoices } from './findHeadings';
export { forEachPaced } from './forEachPaced';
export { ProblemList } from './ProblemList';
export { readRecords } from './readRecords';
export { readSheet, refuseLargeFile } from './readSheet';
export { headingChoicesOf, readTable } from './readTable';
export type { ReportFacts, Table } from './table';
export { UnreadableFile } from './UnreadableFile';
export { writeTable } from './writeTable';
