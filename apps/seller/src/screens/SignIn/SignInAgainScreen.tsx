import { Column, Notice, Screen } from '../../components';
import { useAppNavigation, useT } from '../../hooks';

import { SignInForm } from './components/SignInForm';
import { signInWords } from './words';

export const SignInAgainScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <Screen title={t(signInWords.signInAgain)} scroll>
      <Column padded>
        <Notice text={t(signInWords.allIsKept)} />
        <SignInForm onSignedIn={() => navigation.isFocused() && navigation.goBack()} />
      </Column>
    </Screen>
  );
};
