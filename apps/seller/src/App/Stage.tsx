import { selectActiveCompanyId, selectStage } from '@sfr/offline';

import { Loading } from '../components';
import { useAppSelector, useT } from '../hooks';
import { AppNavigator } from '../navigation/AppNavigator';
import { StorageFailureScreen } from '../screens/Failure';
import { CompanyPickScreen, FirstPasswordScreen, LockedScreen, SignInScreen } from '../screens/SignIn';

import { appWords } from './words';

/** The steps before the working day have no history to go back through, so they stand outside the navigators. */
export const Stage = () => {
  const t = useT();
  const stage = useAppSelector(selectStage);
  const companyId = useAppSelector(selectActiveCompanyId);

  switch (stage) {
    case 'starting':
      return <Loading label={t(appWords.opening)} />;
    case 'failed':
      return <StorageFailureScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'choosingPassword':
      return <FirstPasswordScreen />;
    case 'choosingCompany':
      return <CompanyPickScreen />;
    case 'locked':
      return <LockedScreen />;
    case 'ready':
      return <AppNavigator key={companyId} />;
  }
};
