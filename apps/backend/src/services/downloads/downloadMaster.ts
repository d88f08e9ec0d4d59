import { MASTER_SECTIONS, type MasterAnswer, type MasterSection, type OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import { versionOf } from '../versionOf';

import { readMaster } from './readMaster';

type List = keyof Awaited<ReturnType<typeof readMaster>>['master'];

/** The first release's phones refuse a version that they do not know, so later lists go with a section of theirs. */
const SENT_WITH: Partial<Record<MasterSection, List[]>> = {
  prices: ['priceBreaks'],
  visits: ['followUps', 'tasks', 'pastPlans'],
  reasons: ['competitors'],
};

/** The plain answer: every section, less those that the caller names in `known`. */
export const downloadMaster = async (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  known: ReadonlyMap<string, string> = new Map(),
): Promise<MasterAnswer> => {
  const { master, versions: shared } = await readMaster(backend, company, sellerCode);
  const given: Partial<Record<List, string>> = shared;
  const versions: MasterAnswer['versions'] = {};
  const leftOut = new Set<string>();
  for (const section of MASTER_SECTIONS) {
    const lists = [section, ...(SENT_WITH[section] ?? [])];
    versions[section] = versionOf(lists.map((list) => given[list] ?? master[list]));
    if (known.get(section) === versions[section]) for (const list of lists) leftOut.add(list);
  }

  const sent = Object.entries(master).filter(([name]) => !leftOut.has(name));
  const answer = { ...Object.fromEntries(sent), versions } as MasterAnswer;
  if (answer.products) {
    const companyId = company.id;
    answer.products = master.products.map((product, index) => ({
      ...product,
      companyId,
      stock: master.stock[index] ?? 0,
    }));
    delete answer.stock;
  }
  return answer;
};
