import type { ImportRow } from '@sfr/contract';
import { foldText, groupBy } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { bareTaxIdOf, branchKeyOf, createCustomerFinder, nameKeyOf } from '../planning/createCustomerFinder';
import type { Planning } from '../types';

type Row = ImportRow<'customers'>;

/** The longest account code that every package takes. */
const CODE_LENGTH = 8;

export const withBranch = (code: string, branch: string | null | undefined): string =>
  branchKeyOf(branch) === '' ? code : `${code}-${branchKeyOf(branch).toUpperCase()}`;

/** Some packages give all of a customer's branches its code. */
const tellBranchesApart = (rows: Row[]) => {
  const branched = rows.filter(({ code, branch }) => code !== '' && branch !== undefined);
  for (const sharing of groupBy(branched, ({ code }) => code).values()) {
    if (sharing.length > 1) for (const row of sharing) row.code = withBranch(row.code, row.branch);
  }
};

/** A row with no code is the stored customer with its tax ID and branch, or its name. A new one's code is made from them. */
export const giveCodes = async ({ sql, company, problems, notices }: Planning, rows: Row[]): Promise<void> => {
  tellBranchesApart(rows);
  const uncoded = rows.filter(({ code }) => code === '');
  if (uncoded.length === 0) return;

  const { withCode, withTaxId, withName } = await createCustomerFinder(sql, company.id);
  const taken = new Set(rows.map(({ code }) => code));
  const inFile = new Set(taken);
  const codesOfNames = new Map<string, string>();

  const codeFromName = ({ name }: Row): string => {
    const stem =
      foldText(name)
        .replace(/[^\p{L}\p{N}]/gu, '')
        .toUpperCase()
        .slice(0, CODE_LENGTH) || 'C';
    let code = codesOfNames.get(nameKeyOf(name)) ?? stem;
    for (let count = 2; !codesOfNames.has(nameKeyOf(name)) && (taken.has(code) || withCode(code)); count += 1) {
      code = stem.slice(0, CODE_LENGTH - String(count).length) + count;
    }
    codesOfNames.set(nameKeyOf(name), code);
    taken.add(code);
    return code;
  };

  const given: string[] = [];
  for (const row of uncoded) {
    const isSameName = ({ name }: { name: string }) => nameKeyOf(name) === nameKeyOf(row.name);
    const ofTaxId = row.tax_id ? withTaxId(row.tax_id) : [];
    const alike = (
      ofTaxId.length > 0 ? ofTaxId : withName(row.name).filter(({ taxId }) => !row.tax_id || taxId === '')
    ).filter(({ code, branch }) => !inFile.has(code) && branchKeyOf(branch) === branchKeyOf(row.branch));
    const [stored, another] = alike.length > 1 && alike.some(isSameName) ? alike.filter(isSameName) : alike;
    if (another) {
      const codes = someOf(alike.map(({ code }) => code));
      problems.add({
        row: row.row,
        column: 'code',
        value: '',
        why: { code: 'import_several_customers', params: { codes } },
      });
    }
    row.code =
      stored?.code ?? withBranch(row.tax_id ? bareTaxIdOf(row.tax_id).toUpperCase() : codeFromName(row), row.branch);
    if (!stored) given.push(`${row.code} (${row.name})`);
  }
  if (given.length > 0)
    notices.push({ code: 'import_codes_given', params: { count: given.length, customers: someOf(given) } });
};
