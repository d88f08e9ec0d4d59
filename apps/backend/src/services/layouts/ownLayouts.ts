import {
  type ExportProfile,
  isBuiltInFormat,
  type Layout,
  layoutSchema,
  type OfficeCompany,
  TABLE_FORMATS,
} from '@sfr/contract';
import { type Base } from '@sfr/domain';
import { builtInLayout } from '@sfr/exchange';

import type { Backend } from '../../backend';
import { conflict, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';
import { getProfile, saveProfile, updateProfile } from '../profile/profile';

const requireLayout = ({ layouts }: ExportProfile, name: string) => {
  const layout = layouts.find((own) => own.name === name);
  if (!layout) throw notFound(`There is no layout "${name}"`);
  return layout;
};

const requireFreeName = (others: readonly Layout[], name: string) => {
  const folded = name.toLowerCase();
  if (isBuiltInFormat(folded) || others.some((layout) => layout.name.toLowerCase() === folded)) {
    throw conflict('name_taken', `There is already a format called "${name}". Choose another name`);
  }
};

export const listLayouts = async (backend: Backend, company: OfficeCompany) => {
  const { layouts, dateOrder } = await backend.db.read((sql) => getProfile(sql, company.id));
  return { own: layouts, builtIn: TABLE_FORMATS.map((format) => builtInLayout(format, dateOrder)) };
};

/** A new layout starts with the codes that were confirmed for the format that it is based on. */
export const withLayoutAdded = (profile: ExportProfile, layout: Layout): ExportProfile => {
  const inherited = profile.codes.filter(({ format }) => format === layout.basedOn);
  return {
    ...profile,
    layouts: [...profile.layouts, layout],
    codes: [
      ...profile.codes.filter(({ format }) => format !== layout.name),
      ...inherited.map((codes) => ({ ...codes, format: layout.name })),
    ],
  };
};

export const addLayout = async (backend: Backend, company: OfficeCompany, layout: Layout) => {
  await updateProfile(backend, company, (profile) => {
    requireFreeName(profile.layouts, layout.name);
    return withLayoutAdded(profile, layout);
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
    requireFreeName(others, layout.name);
    await saveProfile(sql, company.id, {
      ...profile,
      format: renamed(profile.format),
      codes: profile.codes.map((codes) => ({ ...codes, format: renamed(codes.format) })),
      layouts: profile.layouts.map((own) => (own.name === name ? layout : own)),
    });
    return layout;
  });

export const removeLayout = async (backend: Backend, company: OfficeCompany, name: string) => {
  await updateProfile(backend, company, (profile) => {
    requireLayout(profile, name);
    if (profile.format === name) {
      throw conflict('layout_in_use', `The export profile uses "${name}". Choose another format there first`);
    }
    return {
      ...profile,
      codes: profile.codes.filter(({ format }) => format !== name),
      layouts: profile.layouts.filter((layout) => layout.name !== name),
    };
  });
};
