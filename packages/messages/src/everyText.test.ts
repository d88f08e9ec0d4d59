import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IntlMessageFormat } from 'intl-messageformat';

import { CODES } from './codes';
import { LANGUAGES } from './wording';

const ROOT = path.resolve(__dirname, '../../..');

const sources = execFileSync('git', ['ls-files', '-co', '--exclude-standard', 'apps/*/src/*', 'packages/*/src/*'], {
  cwd: ROOT,
  encoding: 'utf8',
})
  .split('\n')
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && existsSync(path.join(ROOT, file)))
  .map((file) => ({ file, text: readFileSync(path.join(ROOT, file), 'utf8') }));

const isCodesFile = ({ file }) => file.startsWith('packages/messages/src/codes/');
const catalogueFiles = sources.filter(({ text }) => /= defineWords\(/.test(text));
const catalogues = catalogueFiles.flatMap((source) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Object.entries(require(path.join(ROOT, source.file))).map(([name, words]) => ({ ...source, name, words })),
);
const texts = catalogues.flatMap(({ name, words }) =>
  Object.entries(words).map(([key, wording]) => ({ id: `${name}.${key}`, wording })),
);

const STYLES = { 2: [null, 'money', 'price', 'percent'], 3: ['day', 'longDay', 'time', 'moment'] };
const ARGUMENT_TYPES = [1, 2, 3, 4, 5, 6];

const argumentsIn = (elements) =>
  elements
    .filter(({ type }) => ARGUMENT_TYPES.includes(type))
    .flatMap((element) => [
      element,
      ...Object.values(element.options ?? {}).flatMap(({ value }) => argumentsIn(value)),
    ]);

const argumentsOf = (text) => argumentsIn(new IntlMessageFormat(text, 'en', {}, { ignoreTag: true }).getAst());

const namesIn = (text) => [...new Set(argumentsOf(text).map(({ value }) => value))].sort().join();

describe('every text of the product', () => {
  it('stands in a file of words and nothing else', () => {
    expect(texts.length).toBeGreaterThan(0);
    expect(catalogueFiles.filter((source) => !isCodesFile(source) && !/[wW]ords\.ts$/.test(source.file))).toEqual([]);
  });

  it('is in every language, with the same values', () => {
    const uneven = texts.filter(({ wording }) =>
      LANGUAGES.some((language) => !wording[language] || namesIn(wording[language]) !== namesIn(wording.en)),
    );
    expect(uneven).toEqual([]);
  });

  it('names only styles that exist', () => {
    const hasUnknownStyle = (text) =>
      argumentsOf(text).some(({ type, style = null }) => type === 4 || STYLES[type]?.includes(style) === false);
    expect(texts.filter(({ wording }) => Object.values(wording).some(hasUnknownStyle))).toEqual([]);
  });

  it('has a code that no other has', () => {
    const codes = catalogues.filter(isCodesFile).flatMap(({ words }) => Object.keys(words));
    expect(codes.sort()).toEqual(Object.keys(CODES).sort());
  });

  it('is used', () => {
    const code = sources.filter((source) => !catalogueFiles.includes(source));
    const quoted = new Set(code.flatMap(({ text }) => text.match(/(?<=['"])\w+(?=['"])/g) ?? []));
    const unusedIn = (catalogue) => {
      const keys = Object.keys(catalogue.words);
      if (isCodesFile(catalogue)) return keys.filter((key) => !quoted.has(key));
      const workspace = catalogue.file.startsWith('apps/') ? catalogue.file.split('/src/')[0] : '';
      const users = code.filter(({ file, text }) => file.startsWith(workspace) && text.includes(catalogue.name));
      const uses = (pattern) => users.some(({ text }) => new RegExp(`\\b${catalogue.name}${pattern}`).test(text));
      // A catalogue that is looked up by a value has that value's type for its keys.
      return uses('\\[') ? [] : keys.filter((key) => !uses(`\\.${key}\\b`)).map((key) => `${catalogue.name}.${key}`);
    };
    expect(catalogues.flatMap(unusedIn)).toEqual([]);
  });
});
