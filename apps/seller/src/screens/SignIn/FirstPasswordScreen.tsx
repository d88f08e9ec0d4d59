import { useT } from '../../hooks';

import { PasswordForm } from './components/PasswordForm';
import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';
import { signInWords } from './words';

export const FirstPasswordScreen = () => {
  const t = useT();
  return (
    <WelcomePage title={t(signInWords.choosePassword)} text={t(signInWords.whyPassword)}>
      <PasswordForm asksCurrent={false} />
      <SignOutButton />
    </WelcomePage>
  );
};
