import {
  type ExportProfile,
  isBuiltInFormat,
  type Layout,
  layoutSchema,
  type OfficeCompany,
  TABLE_FORMATS,
  PAYMENT_TABLE_FORMATS,
} from '@sfr/contract';
import { type Base } from '@sfr/domain';
import { builtInLayout } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { conflict, notFound, invalid } from '../../errors';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';
import { getProfile, saveProfile, updateProfile } from '../profile/profile';

const requireLayout = ({ layouts }: ExportProfile, name: string) => {
  const layout = layouts.find((own) => own.name === name);
  if (!layout) throw notFound({ code: 'no_such_layout', params: { name } });
  return layout;
};

const requireFreeName = (others: readonly Layout[], name: string) => {
  const folded = name.toLowerCase();
  if (isBuiltInFormat(folded) || others.some((layout) => layout.name.toLowerCase() === folded)) {
    throw conflict('name_taken', { code: 'format_name_taken', params: { name } });
  }
};

export const listLayouts = async (backend: Backend, company: OfficeCompany) => {
  const { layouts, dateOrder } = await backend.db.read((sql) => getProfile(sql, company.id));
  return {
    own: layouts,
    builtIn: TABLE_FORMATS.map((format) => builtInLayout('orders', format, dateOrder)),
    forPayments: PAYMENT_TABLE_FORMATS.map((format) => builtInLayout('payments', format, dateOrder)),
  };
};

export const addLayout = async (backend: Backend, company: OfficeCompany, layout: Layout) => {
  await updateProfile(backend, company, (profile) => {
    requireFreeName(profile.layouts, layout.name);
    return { ...profile, layouts: [...profile.layouts, layout] };
  });
  return layout;
};

/** The profile's format and codes follow a layout that is renamed. */
export const changeLayout = (
  backend: Backend,
  company: OfficeCompany,
  name: string,
  { base, ...changes }: Partial<Layout> & { base?: Base },
) =>
  backend.db.write(company.id, async (sql) => {
    const profile = await getProfile(sql, company.id);
    const stored = requireLayout(profile, name);
    const layout = parseInput(layoutSchema, { ...stored, ...takeEdit(stored, changes, base) });
    const renamed = (format: string) => (format === name ? layout.name : format);
    const others = profile.layouts.filter((own) => own.name !== name);
    if (layout.name !== name) requireFreeName(others, layout.name);
    if (layout.kind !== stored.kind) throw invalid({ code: 'layout_keeps_kind' });
    await saveProfile(sql, company.id, {
      ...profile,
      format: renamed(profile.format),
      paymentFormat: profile.paymentFormat && renamed(profile.paymentFormat),
      codes: profile.codes.map((codes) => ({ ...codes, format: renamed(codes.format) })),
      layouts: profile.layouts.map((own) => (own.name === name ? layout : own)),
    });
    return layout;
  });

export const removeLayout = async (backend: Backend, company: OfficeCompany, name: string) => {
  await updateProfile(backend, company, (profile) => {
    requireLayout(profile, name);
    if (profile.format === name || profile.paymentFormat === name) {
      throw conflict('layout_in_use', { code: 'layout_in_use', params: { name } });
    }
    return {
      ...profile,
      codes: profile.codes.filter(({ format }) => format !== name),
      layouts: profile.layouts.filter((layout) => layout.name !== name),
    };
  });
};
