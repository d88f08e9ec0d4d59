import { UnsentElsewhere } from '../../components';
import { useT } from '../../hooks';

import { SignInForm } from './components/SignInForm';
import { WelcomePage } from './components/WelcomePage';
import { signInWords } from './words';

export const SignInScreen = () => {
  const t = useT();
  return (
    <WelcomePage title={t(signInWords.product)} text={t(signInWords.welcome)}>
      <SignInForm />
      <UnsentElsewhere />
    </WelcomePage>
  );
};
