import { type Endpoint, holdsAny, permissionsOf } from '@sfr/contract';

import { useCompany } from './useCompany';

/** Whether the user's role may call an endpoint, so that a page offers only what the server will allow. */
export const useCan = () => {
  const { role } = useCompany();
  return (endpoint: Endpoint, params?: { kind?: string }): boolean =>
    holdsAny({ role }, permissionsOf(endpoint, params));
};
