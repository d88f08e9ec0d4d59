import { sessionApi } from '@sfr/contract';

import { useOfficeQuery } from '../api';
import { Loaded } from '../components/Loaded';
import { ChoosePasswordPage, SignInPage } from '../pages/SignIn';

import { Shell } from './Shell';

export const SessionGate = () => {
  const query = useOfficeQuery(sessionApi.current);
  // Once known, the session outlives a failed refresh: a dropped connection must not take a half-filled form away.
  return (
    <Loaded query={query.data ? { ...query, failure: undefined } : query}>
      {({ session }) => {
        if (!session) return <SignInPage />;
        return session.mustSetPassword ? <ChoosePasswordPage /> : <Shell session={session} />;
      }}
    </Loaded>
  );
};
