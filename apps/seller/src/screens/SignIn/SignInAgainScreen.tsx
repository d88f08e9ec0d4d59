import { Column, Notice, Screen } from '../../components';
import { useAppNavigation } from '../../hooks';

import { SignInForm } from './components/SignInForm';

export const SignInAgainScreen = () => {
  const navigation = useAppNavigation();

  return (
    <Screen title="Sign in again" scroll>
      <Column padded>
        <Notice text="Everything on this phone is kept, and you can go on taking orders. Only sync needs a sign-in." />
        <SignInForm onSignedIn={() => navigation.isFocused() && navigation.goBack()} />
      </Column>
    </Screen>
  );
};
