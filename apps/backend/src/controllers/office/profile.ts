import { profileApi } from '@sfr/contract';

import { replaceCustomerCode } from '../../services/customerCodes/replaceCustomerCode';
import { changeCodes, changeProfile, getSavedProfile } from '../../services/exportSettings/savedProfile';
import { listAccountingNames, setAccountingName } from '../../services/profile/accountingNames';

import { handle, handleLong, type Handler } from './handle';

export const profileHandlers: Handler[] = [
  handle(profileApi.get, ({ backend, company }) => backend.db.read((sql) => getSavedProfile(sql, company.id))),
  handleLong(profileApi.change, ({ backend, company, body }) => changeProfile(backend, company, body)),
  handle(profileApi.changeCodes, ({ backend, company, params, body }) =>
    changeCodes(backend, company, params.format, body.codes, body.base),
  ),
  handle(profileApi.names, ({ backend, company, query }) =>
    backend.db.read((sql) => listAccountingNames(sql, company.id, query)),
  ),
  handle(profileApi.setName, ({ backend, company, body }) => setAccountingName(backend, company, body)),
  handleLong(profileApi.replaceCustomerCode, ({ backend, company, body }) =>
    replaceCustomerCode(backend, company, body),
  ),
];
