import { useEffect, useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

const LAST_COMPANY_KEY = 'sfr.desk.company';

/**
 * Picking a company is a navigation, so that a form with unsaved changes can ask first, and so that the filters in
 * the address, which name the other company's sellers and orders, are left behind.
 */
export const usePickedCompany = <Company extends { id: string }>(companies: Company[]) => {
  const navigate = useNavigate();
  const { pathname, state } = useLocation();
  const [companyId, setCompanyId] = useState(() => localStorage.getItem(LAST_COMPANY_KEY));

  const pickedId: string | undefined = state?.companyId;
  if (pickedId !== undefined && pickedId !== companyId) setCompanyId(pickedId);
  useEffect(() => {
    if (pickedId !== undefined) localStorage.setItem(LAST_COMPANY_KEY, pickedId);
  }, [pickedId]);

  // The first company stays picked when renaming it moves it down the list.
  const company = companies.find(({ id }) => id === companyId) ?? companies[0];
  if (company && pickedId === undefined && company.id !== companyId) setCompanyId(company.id);

  const pick = (id: string) => void navigate(pathname, { replace: true, state: { companyId: id } });
  return [company, pick] as const;
};
