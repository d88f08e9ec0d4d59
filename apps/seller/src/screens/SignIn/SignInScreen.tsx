import { SignInForm } from './components/SignInForm';
import { WelcomePage } from './components/WelcomePage';

export const SignInScreen = () => (
  <WelcomePage title="Sales Force Route" text="Sign in with the access code that your company gave you.">
    <SignInForm />
  </WelcomePage>
);
