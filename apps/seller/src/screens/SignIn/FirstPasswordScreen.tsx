import { PasswordForm } from './components/PasswordForm';
import { SignOutButton } from './components/SignOutButton';
import { WelcomePage } from './components/WelcomePage';

export const FirstPasswordScreen = () => (
  <WelcomePage title="Choose a password" text="Your code worked once. A password also lets you in with no signal.">
    <PasswordForm asksCurrent={false} />
    <SignOutButton />
  </WelcomePage>
);
