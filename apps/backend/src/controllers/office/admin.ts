import { apiKeysApi, backupsApi, companyApi, sellersApi, usersApi } from '@sfr/contract';

import {
  addApiKey,
  addDeskUser,
  changeRole,
  issueDeskUserCode,
  listApiKeys,
  listDeskUsers,
  removeDeskUser,
  revokeApiKey,
  switchOnApiKey,
} from '../../services/access';
import { changeCompany, companyToday } from '../../services/companies';
import { companyOverview } from '../../services/home/companyOverview';
import { lastBackup } from '../../services/maintenance';
import {
  addSeller,
  changeSeller,
  endSellerSignIns,
  issueSellerCode,
  linkSeller,
  listPhones,
  listSellers,
} from '../../services/sellers';

import { handle, handleLong, type Handler } from './handle';

export const adminHandlers: Handler[] = [
  handle(companyApi.get, async ({ company }) => company),
  handle(companyApi.change, ({ backend, company, body }) => changeCompany(backend, company, body)),
  handle(companyApi.overview, ({ backend, company }) =>
    backend.db.read((sql) => companyOverview(sql, company, companyToday(backend, company))),
  ),
  handle(backupsApi.last, ({ backend }) => backend.db.read(lastBackup)),

  handle(sellersApi.list, ({ backend, company }) => listSellers(backend, company)),
  handle(sellersApi.phones, ({ backend, company }) => listPhones(backend, company)),
  handle(sellersApi.add, ({ backend, company, actor, body }) =>
    addSeller(backend, [company], body, undefined, { userId: actor.id }),
  ),
  handleLong(sellersApi.change, ({ backend, company, params, body }) =>
    changeSeller(backend, company, params.code, body),
  ),
  handle(sellersApi.link, ({ backend, company, actor, params, body }) =>
    linkSeller(backend, company, params.code, { id: body.companyId }, { userId: actor.id }),
  ),
  handle(sellersApi.issueCode, ({ backend, company, actor, params }) =>
    issueSellerCode(backend, company, params.code, { userId: actor.id }),
  ),
  handle(sellersApi.endSignIns, ({ backend, company, actor, params }) =>
    endSellerSignIns(backend, company, params.code, { userId: actor.id }),
  ),

  handle(usersApi.list, ({ backend, company }) => backend.db.read((sql) => listDeskUsers(sql, company.id))),
  handle(usersApi.add, ({ backend, company, actor, body }) =>
    addDeskUser(backend, [company], body.email, { userId: actor.id }, { role: body.role }),
  ),
  handle(usersApi.change, ({ backend, company, params, body }) => changeRole(backend, company, params.id, body)),
  handle(usersApi.issueCode, ({ backend, company, actor, params }) =>
    issueDeskUserCode(backend, company, params.id, { userId: actor.id }),
  ),
  handle(usersApi.remove, ({ backend, company, params, query }) => removeDeskUser(backend, company, params.id, query)),

  handle(apiKeysApi.list, ({ backend, company }) => backend.db.read((sql) => listApiKeys(sql, company.id))),
  handle(apiKeysApi.add, ({ backend, company, actor, body }) =>
    addApiKey(backend, company, body.name, actor.name, body.scopes),
  ),
  handle(apiKeysApi.switchOn, ({ backend, company, params }) => switchOnApiKey(backend, company, params.id)),
  handle(apiKeysApi.revoke, ({ backend, company, params }) => revokeApiKey(backend, company, params.id)),
];
