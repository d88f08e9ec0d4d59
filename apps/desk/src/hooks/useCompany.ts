import type { OfficeCompany } from '@sfr/contract';
import { createFormats, type Day, dayInZone, type Formats } from '@sfr/domain';
import { createContext, use, useMemo, useState } from 'react';

export const CompanyContext = createContext<OfficeCompany | null>(null);

export const useCompany = (): OfficeCompany => {
  const company = use(CompanyContext);
  if (!company) throw new Error('This page needs a company');
  return company;
};

export const useFormats = (): Formats => {
  const { currency } = useCompany();
  return useMemo(() => createFormats(currency), [currency]);
};

/** The company's day when the page opened, wherever the reader is. */
export const useToday = (): Day => {
  const [openedAt] = useState(() => new Date());
  return dayInZone(openedAt, useCompany().timeZone);
};
