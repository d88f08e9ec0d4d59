import { selectActiveCompanyId, selectStage } from '@sfr/offline';

import { Loading } from '../components';
import { useAppSelector } from '../hooks';
import { AppNavigator } from '../navigation/AppNavigator';
import { StorageFailureScreen } from '../screens/Failure';
import { CompanyPickScreen, FirstPasswordScreen, SignInScreen } from '../screens/SignIn';

/** The steps before the working day have no history to go back through, so they stand outside the navigators. */
export const Stage = () => {
  const stage = useAppSelector(selectStage);
  const companyId = useAppSelector(selectActiveCompanyId);

  switch (stage) {
    case 'starting':
      return <Loading label="Opening your data" />;
    case 'failed':
      return <StorageFailureScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'choosingPassword':
      return <FirstPasswordScreen />;
    case 'choosingCompany':
      return <CompanyPickScreen />;
    case 'ready':
      return <AppNavigator key={companyId} />;
  }
};
