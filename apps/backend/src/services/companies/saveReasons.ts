import type { OfficeCompany } from '@sfr/contract';
import { defaultReasons } from '@sfr/domain';

import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';

export const saveReasons = (sql: Sql, reasons: readonly Tables['reasons'][]) =>
  insertRows(sql, 'reasons', reasons, {
    key: ['companyId', 'code'],
    update: [
      'label',
      'category',
      'position',
      'requiresNote',
      'asksFollowUp',
      'asksWhich',
      'opensTask',
      'countsAsVisited',
      'active',
    ],
  });

const startingReasons = ({ id: companyId, language }: OfficeCompany) =>
  defaultReasons(language).map((reason) => ({
    companyId,
    code: reason.code,
    label: reason.label,
    category: reason.category,
    position: reason.position,
    requiresNote: toFlag(reason.requiresNote),
    asksFollowUp: toFlag(reason.asksFollowUp),
    asksWhich: reason.asksWhich,
    opensTask: reason.opensTask,
    countsAsVisited: toFlag(reason.countsAsVisited),
    active: toFlag(reason.active),
  }));

export const addDefaultReasons = (sql: Sql, company: OfficeCompany) => saveReasons(sql, startingReasons(company));
