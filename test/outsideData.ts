import { existsSync } from 'node:fs';
import path from 'node:path';

const FOLDER = process.env.SFR_TEST_DATA ?? path.resolve(__dirname, '../../shared/data');

/** The path of a file in the public data sets (Northwind, the UBL schemas) that are kept outside the repository. */
export const outsideData = (...parts: string[]) => path.join(FOLDER, ...parts);

/** `describe`, when something that the tests need is there. Otherwise they skip and say why, or fail under CI. */
export const describeIf = (available: boolean, needed: string) => (title: string, tests: () => void) => {
  if (available) return describe(title, tests);
  if (process.env.CI === 'true') throw new Error(`"${title}" needs ${needed}`);
  return describe(title, () => test.skip(`skipped: needs ${needed}`, () => expect(available).toBe(true)));
};

export const describeWithData = (dataSet: string) =>
  describeIf(existsSync(outsideData(dataSet)), `the ${dataSet} data set in the folder named by SFR_TEST_DATA`);
