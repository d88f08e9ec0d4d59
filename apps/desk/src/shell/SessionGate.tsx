import { Dialog } from '@mui/material';
import { type DeskSession, sessionApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeQuery } from '../api';
import { Loaded } from '../components/Loaded';
import { useT } from '../hooks';
import { ChoosePasswordPage, SignInPage } from '../pages/SignIn';

import { Shell } from './Shell';
import { shellWords } from './words';

/** Neither a dropped connection nor an expired sign-in takes a half-filled form away. */
export const SessionGate = () => {
  const t = useT();
  const query = useOfficeQuery(sessionApi.current);
  const [lastSession, setLastSession] = useState<DeskSession | null>(null);
  if (!query.data) return <Loaded query={query}>{() => null}</Loaded>;

  const { session } = query.data;
  if (session && session !== lastSession) setLastSession(session);
  const shown = session ?? lastSession;
  if (!shown) return <SignInPage />;
  if (shown.mustSetPassword) return session ? <ChoosePasswordPage /> : <SignInPage />;

  return (
    <>
      <Shell key={shown.email} session={shown} />
      {!session && (
        <Dialog open fullScreen aria-label={t(shellWords.signInAgain)} transitionDuration={0}>
          <SignInPage hasExpired />
        </Dialog>
      )}
    </>
  );
};
