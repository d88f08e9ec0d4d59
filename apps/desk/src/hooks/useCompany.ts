import type { DeskCompany } from '@sfr/contract';
import { type Day, dayInZone } from '@sfr/domain';
import { createContext, use, useState } from 'react';

export const CompanyContext = createContext<DeskCompany | null>(null);

export const useCompany = (): DeskCompany => {
  const company = use(CompanyContext);
  if (!company) throw new Error('This page needs a company');
  return company;
};

/** The company's day when the page opened, wherever the reader is. */
export const useToday = (): Day => {
  const [openedAt] = useState(() => new Date());
  return dayInZone(openedAt, useCompany().timeZone);
};
